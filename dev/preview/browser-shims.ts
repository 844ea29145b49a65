import { TextInput } from 'react-native';

/** Makes the browser's text fields look and grow like a phone's. */
const STYLESHEET = `
	input:focus, textarea:focus, [tabindex]:focus:not(:focus-visible) { outline: none; }
	textarea { resize: none; field-sizing: content; }
	input[type='date'], input[type='time'] {
		margin: 8px 0; padding: 12px 16px; border-radius: 16px;
		font: 16px GoogleSansFlex_400Regular; color: var(--foreground); background: var(--default);
	}
	html.dark { color-scheme: dark; }
	* { scrollbar-width: none; }
`;

/** Adds the parts of React Native's TextInput that react-native-web lacks. */
export function installBrowserShims(): void {
	const style = document.createElement('style');
	style.textContent = STYLESHEET;
	document.head.append(style);
	Object.assign(TextInput.State, {
		currentlyFocusedInput: TextInput.State.currentlyFocusedField,
	});
	Object.assign(HTMLTextAreaElement.prototype, {
		setSelection: HTMLTextAreaElement.prototype.setSelectionRange,
	});
}
