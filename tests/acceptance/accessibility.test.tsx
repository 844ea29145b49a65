import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

import { getTranslator } from '@/i18n/translation';

import { TABLET_WIDTH } from '../support/device-events';
import { renderLibrary } from '../support/script-fixtures';
import { enterText, longPress, press, selectTab } from '../support/user-actions';

/** Digits only, so that any letter in a label comes from the interface. */
const SCRIPTS = [{ title: '1', body: '2', tagNames: ['3'] }];

function isControl({ type, props }) {
	return typeof type === 'string' && (type === 'TextInput' || props.onClick !== undefined);
}

/** Returns the controls that a screen reader can reach. */
function findControls() {
	return screen.root.findAll(
		(element) => isControl(element) && !isHiddenFromAccessibility(element),
	);
}

function getLabel({ props }) {
	return props['aria-label'] ?? props.accessibilityLabel ?? '';
}

function hasRole({ type, props }) {
	return type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
}

/** Each entry leads from the library to one screen, sheet or dialog. */
function listDestinations(t) {
	const pressAll =
		(...keys) =>
		async () => {
			for (const key of keys) await press(t(key));
		};
	const inEditor =
		(...keys) =>
		async () => {
			await press('1');
			await pressAll(...keys)();
		};
	const inTab =
		(tab, ...keys) =>
		async () => {
			await selectTab(t(`tabs.${tab}`));
			await pressAll(...keys)();
		};
	return {
		library: pressAll(),
		search: () => enterText(t('library.search'), '9'),
		'new script sheet': pressAll('library.newScript'),
		'long-press sheet': () => longPress('1'),
		editor: inEditor(),
		'tag sheet': inEditor('tagSheet.title'),
		'realized sheet': inEditor('scriptActions.markRealized'),
		'editor menu': inEditor('scriptActions.title'),
		'delete dialog': inEditor('scriptActions.title', 'common.delete'),
		'undo toast': inEditor('scriptActions.title', 'common.delete', 'common.delete'),
		prompts: inTab('prompts'),
		category: inTab('prompts', 'categories.money'),
		settings: inTab('settings'),
		'language sheet': inTab('settings', 'settings.language'),
		'appearance sheet': inTab('settings', 'settings.appearance'),
		'tag settings': inTab('settings', 'tagSettings.title'),
		terms: inTab('settings', 'terms.title'),
		pro: inTab('settings', 'pro.title'),
		'restore form': inTab('settings', 'pro.title', 'restorePurchase.title'),
	};
}

// Chinese shows a label that was left in English, including a library's default label.
const UNTRANSLATED_TEXT = /[a-z]{2}/i;
const PROPER_NAMES = /Pro|PDF|English/g;

function expectLabelledControls() {
	const controls = findControls();
	const faultyControls = controls.filter((control) => {
		const label = getLabel(control);
		return (
			label === '' ||
			UNTRANSLATED_TEXT.test(label.replace(PROPER_NAMES, '')) ||
			!hasRole(control)
		);
	});
	expect(controls.length).toBeGreaterThan(0);
	expect(faultyControls.map(getLabel)).toEqual([]);
}

describe('every control has a role and a translated label', () => {
	test.each(Object.entries(listDestinations(getTranslator('zh'))))(
		'%s',
		async (_name, navigate) => {
			await renderLibrary(SCRIPTS, { systemLanguage: 'zh' });
			await navigate();
			expectLabelledControls();
		},
	);

	test('two panes', async () => {
		await renderLibrary(SCRIPTS, { systemLanguage: 'zh', width: TABLET_WIDTH });
		await press('1');
		expectLabelledControls();
	});

	test('not found', async () => {
		await renderLibrary(SCRIPTS, { systemLanguage: 'zh', initialUrl: '/missing' });
		expectLabelledControls();
	});
});
