import { fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { getMountedText } from '../support/input-text';
import { advanceTime, renderApp } from '../support/render-app';
import { readScripts, renderLibrary } from '../support/script-fixtures';
import { enterText, press, selectTab } from '../support/user-actions';

const FIRST_MONEY_LINE = 'I opened my account this morning and smiled, because';

test('without Pro, five categories are locked', async () => {
	await renderApp({ initialUrl: '/prompts' });

	expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(5);
});

test('check 4: a locked category opens the Pro screen', async () => {
	await renderApp();
	await selectTab('Prompts');

	await press('Career, locked');

	expect(screen.getByRole('heading', { name: 'Foretold Pro' })).toBeOnTheScreen();
});

test('check 4: a free prompt opens the editor with its line', async () => {
	await renderApp({ initialUrl: '/prompts' });

	await press('Money');
	await press(FIRST_MONEY_LINE);

	expect(getMountedText('Script')).toBe(`${FIRST_MONEY_LINE} `);
});

test('the cursor is at the end of the line', async () => {
	await renderApp({ initialUrl: '/prompts/money' });

	await press(FIRST_MONEY_LINE);

	expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(53, 53);
});

test('the script records its category and prompt', async () => {
	const device = await renderApp({ initialUrl: '/prompts/money' });

	await press(FIRST_MONEY_LINE);

	expect(await readScripts(device)).toMatchObject([{ categoryId: 'money', promptId: 'money-1' }]);
});

test('a double tap on a line starts one script', async () => {
	const device = await renderApp({ initialUrl: '/prompts/money' });
	const line = screen.getByRole('button', { name: FIRST_MONEY_LINE });

	fireEvent.press(line);
	fireEvent.press(line);
	await advanceTime(1000);

	expect(await readScripts(device)).toHaveLength(1);
});

test('a Chinese line has no trailing space', async () => {
	await renderApp({ initialUrl: '/prompts/money', systemLanguage: 'zh' });

	await press('今早点开账户余额，我忍不住笑了，因为');

	expect(getMountedText('正文')).toMatch(/因为$/);
});

test('a link to a locked category shows no prompt', async () => {
	await renderApp({ initialUrl: '/prompts/career' });

	expect(screen.getByText('Part of Pro')).toBeOnTheScreen();
	expect(screen.queryByText(/The offer arrived/)).toBeNull();
});

test('a link to an unknown category shows the categories', async () => {
	await renderApp({ initialUrl: '/prompts/unknown' });

	expect(screen.getByRole('button', { name: 'Money' })).toBeOnTheScreen();
});

test('a script from a Pro prompt can be edited without Pro', async () => {
	const device = await renderLibrary([
		{ title: 'The offer', categoryId: 'career', promptId: 'career-1' },
	]);

	await press(/The offer/);
	await enterText('Script', 'I said yes');
	await press('Back');

	expect(await readScripts(device)).toMatchObject([{ body: 'I said yes' }]);
});
