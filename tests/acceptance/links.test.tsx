import { screen } from 'expo-router/testing-library';

import { getMountedText } from '../support/input-text';
import { renderApp } from '../support/render-app';
import { renderLibrary } from '../support/script-fixtures';
import { press } from '../support/user-actions';

const SCRIPT = { id: '5d0c5bb4-7f43-4a4e-9a53-0c6f5a1f0a11', title: 'Lease' };

test('a link to a script opens it', async () => {
	await renderLibrary([SCRIPT], { initialUrl: `/script/${SCRIPT.id}` });
	expect(getMountedText('Title')).toBe('Lease');
});

test('Back from a linked script goes to the library', async () => {
	await renderLibrary([SCRIPT], { initialUrl: `/script/${SCRIPT.id}` });
	await press('Back');
	expect(screen).toHavePathname('/');
});

test('a link to a deleted script says so', async () => {
	await renderApp({ initialUrl: `/script/${SCRIPT.id}` });
	expect(screen.getByRole('heading', { name: 'Script not found' })).toBeOnTheScreen();
});

test('an unknown link offers the way to the library', async () => {
	await renderApp({ initialUrl: '/missing' });
	await press('Go to Library');
	expect(screen).toHavePathname('/');
});

test('a link to the editor route shows the library', async () => {
	await renderApp({ initialUrl: '/editor' });
	expect(screen).toHavePathname('/');
});
