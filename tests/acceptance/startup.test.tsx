import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import { selectTab } from '../support/user-actions';

test('the tab bar switches screens', async () => {
	await renderApp();
	await selectTab('Settings');
	expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
