import { defineScene } from './scene';

defineScene('settings', async (app, capture) => {
	const { t } = app;
	await app.selectTab('settings');
	await capture('settings');

	await app.setOutcome('Notification permission: denied');
	await app.press(t('reminder.title'), 'switch');
	await capture('settings-reminder-denied');
	await app.setOutcome('Notification permission: granted');
	await app.press(t('reminder.title'), 'switch');
	await app.press(t('reminder.time'));
	await capture('settings-reminder-time');
	await app.press(t('reminder.time'));

	for (const setting of ['language', 'appearance'] as const) {
		await app.press(t(`settings.${setting}`));
		await capture(`settings-${setting}`);
		await app.press(t('settings.system'), 'radio');
	}

	await app.page.getByText(t('settings.version'), { exact: true }).scrollIntoViewIfNeeded();
	await capture('settings-about');
	await app.press(t('terms.title'));
	await capture('terms');
	await app.press(t('common.back'));

	await app.setOutcome('Scheduling: fails');
	await app.press(t('reminder.title'), 'switch');
	await app.press(t('reminder.title'), 'switch');
	await capture('settings-reminder-failed');
});

defineScene('tag-settings', async (app, capture) => {
	const { t, page } = app;
	const findRowButtons = (key) =>
		page.getByRole('button', { name: new RegExp(`^${t(key, { name: '.+' })}$`) });
	const nameField = app.find(t('tagSettings.name'), 'textbox');

	await app.selectTab('settings');
	await app.press(t('tagSettings.title'));
	await capture('tags-empty');
	await app.addSampleScripts();
	await capture('tags');

	await findRowButtons('tagSettings.renameLabel').nth(0).click();
	await capture('tags-rename');
	await nameField.fill('');
	await app.press(t('tagSettings.save'));
	await capture('tags-rename-error');
	await nameField.fill('dreams');
	await app.press(t('tagSettings.save'));

	await findRowButtons('tagSettings.renameLabel').nth(2).click();
	await nameField.fill('Dreams');
	await app.press(t('tagSettings.save'));
	await capture('tags-merge');
	await app.press(t('tagSettings.merge'));
	await capture('tags-merged');

	await findRowButtons('tagSettings.deleteLabel').first().click();
	await capture('tags-delete');
	await app.press(t('common.delete'));

	await app.addSampleScripts('Long text and 500 tags');
	await page.mouse.wheel(0, 300);
	await capture('tags-many');
});

defineScene('feedback', async (app, capture) => {
	// A browser never reports a missing mail app, so the URL is made to fail as it does on a phone.
	await app.page.evaluate(() => {
		window.URL = class extends URL {
			constructor(url, base) {
				if (String(url).startsWith('mailto:')) throw new Error('No mail app');
				super(url, base);
			}
		};
	});
	await app.selectTab('settings');
	await app.press(app.t('feedback.title'));
	await capture('feedback-no-mail-app');
	await app.press(app.t('feedback.copyAddress'));
	await capture('feedback-address-copied');
});
