import { screen } from 'expo-router/testing-library';

import * as appTextModule from '@/components/ui/app-text';
import * as libraryService from '@/services/library-service';

import { TABLET_WIDTH } from '../support/device-events';
import { advanceTime } from '../support/render-app';
import { renderLibrary } from '../support/script-fixtures';
import { enterText, press } from '../support/user-actions';

/** Types one word beside the list, so that the top bar has hidden before counting starts. */
async function startTyping() {
	await renderLibrary([{ title: 'A' }, { title: 'B' }, { title: 'C' }], { width: TABLET_WIDTH });
	await press('A');
	await enterText('Script', 'one');
	await advanceTime(1000);
	await advanceTime(1);
}

/** Every row and label draws its text through AppText, so this spy sees each of their renders. */
const appTextSpy = jest.spyOn(appTextModule, 'AppText');

function getRenderedTexts() {
	return appTextSpy.mock.calls.map(([props]) => [props.children].flat().join(''));
}

test('a keystroke renders the word count and no other text', async () => {
	await startTyping();
	appTextSpy.mockClear();
	await enterText('Script', 'one two');
	expect(getRenderedTexts()).toEqual(['2 words']);
});

test('an autosave renders the saved row and no other row', async () => {
	await startTyping();
	await enterText('Script', 'one two');
	appTextSpy.mockClear();
	await advanceTime(1000);
	await advanceTime(1);
	expect(getRenderedTexts().filter((text) => /^[ABC]$/.test(text))).toEqual(['A']);
});

test('an autosave updates its row without reading a page', async () => {
	await startTyping();
	const listPageSpy = jest.spyOn(libraryService, 'listLibraryPage');
	await enterText('Script', 'one two');
	await advanceTime(1000);
	await advanceTime(1);
	expect(screen.getByRole('button', { name: 'A' })).toHaveTextContent(/one two/);
	expect(listPageSpy).not.toHaveBeenCalled();
});
