import { defineScene } from './scene';

defineScene('library', async (app, capture) => {
	await capture('library-empty');
	await app.addSampleScripts();
	await capture('library');
	await app.press('Control panel');
	await capture('panel');
});
