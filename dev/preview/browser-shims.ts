import { AccessibilityInfo, TextInput } from 'react-native';

/** Makes the browser's text fields and screens behave like a phone's. */
const STYLESHEET = `
	input:focus, textarea:focus, [tabindex]:focus:not(:focus-visible) { outline: none; }
	textarea { resize: none; field-sizing: content; }
	input[type='date'], input[type='time'] {
		margin: 8px 0; padding: 12px 16px; border-radius: 16px;
		font: 16px GoogleSansFlex_400Regular; color: var(--foreground); background: var(--default);
	}
	/* A covered screen keeps its layout, and with it the list's scroll position. */
	[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
	html.dark { color-scheme: dark; }
	* { scrollbar-width: none; }
`;

/** Moves to the next text area on Enter, as `submitBehavior="submit"` does in the title field. */
function focusNextTextArea(event: KeyboardEvent): void {
	const { target } = event;
	if (event.key !== 'Enter' || event.isComposing) return;
	if (!(target instanceof HTMLTextAreaElement) || target.enterKeyHint !== 'next') return;
	event.preventDefault();
	const textAreas = [...document.querySelectorAll('textarea')];
	textAreas[textAreas.indexOf(target) + 1]?.focus();
}

/** Adds the parts of React Native that react-native-web lacks. */
export function installBrowserShims(): void {
	const style = document.createElement('style');
	style.textContent = STYLESHEET;
	document.head.append(style);
	document.addEventListener('keydown', focusNextTextArea, { capture: true });
	// react-native-web always reports a screen reader, and returns no subscription for this event.
	Object.assign(AccessibilityInfo, {
		isScreenReaderEnabled: async () => false,
		addEventListener: () => ({ remove: () => undefined }),
	});
	Object.assign(TextInput.State, {
		currentlyFocusedInput: TextInput.State.currentlyFocusedField,
	});
	// Focusing a field of a sheet that is still off screen would scroll the whole page.
	HTMLInputElement.prototype.focus = function focus() {
		HTMLElement.prototype.focus.call(this, { preventScroll: true });
	};
	Object.assign(HTMLTextAreaElement.prototype, {
		setSelection: HTMLTextAreaElement.prototype.setSelectionRange,
	});
}
