import { defineScene } from './scene';

defineScene('prompts', async (app, capture) => {
	await app.selectTab('prompts');
	await capture('prompts');
	await app.press(app.t('categories.money'));
	await capture('prompts-category');
	await app.find(app.t('promptLines.money-8')).scrollIntoViewIfNeeded();
	await capture('prompts-category-scrolled');

	await app.launch('/prompts/evening');
	await capture('prompts-category-locked');
	await app.operateControlPanel(() => app.press('Complete the payment'));
	await capture('prompts-category-unlocked');
});
