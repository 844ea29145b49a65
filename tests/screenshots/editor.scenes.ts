import { defineScene } from './scene';

const TEXT = {
	en: {
		realized: 'Promotion',
		sentence: 'I signed the lease on a bright Tuesday.',
		tag: 'garden',
	},
	zh: { realized: '升职了', sentence: '那个晴朗的周二，我签下了租约。', tag: '花园' },
};

defineScene('editor', async (app, capture) => {
	const { t } = app;
	await app.addSampleScripts();
	await app.press(TEXT[app.language].realized);
	await capture('editor-realized');
	await app.press(t('tagSheet.title'));
	await capture('editor-tags');
	await app.find(t('tagSheet.findOrAdd'), 'textbox').fill(TEXT[app.language].tag);
	await capture('editor-new-tag');
	await app.dismissOverlay();
	await app.press(t('scriptActions.title'));
	await capture('editor-menu');
	await app.dismissOverlay();

	await app.find(t('editor.body'), 'textbox').fill(TEXT[app.language].sentence);
	await capture('editor-typing');
	await app.find(t('editor.body'), 'textbox').blur();
	await app.press(t('scriptActions.title'));
	await app.press(t('scriptActions.revert'));
	await app.page.getByText(t('scriptActions.revertTitle')).waitFor();
	await capture('editor-revert-dialog');
	await app.press(t('scriptActions.revertConfirm'));
	await capture('editor-reverted');

	await app.press(t('scriptActions.unmarkRealized'));
	await capture('editor-unmark-dialog');
	await app.press(t('scriptActions.unmarkRealized'));
	await app.press(t('scriptActions.markRealized'));
	await capture('editor-realized-sheet');
	await app.press(t('realized.date'));
	await app.find(t('realized.note'), 'textbox').fill('x'.repeat(201));
	await capture('editor-realized-note-too-long');
});

defineScene('new script', async (app, capture) => {
	const { t } = app;
	const { sentence } = TEXT[app.language];
	await app.setOutcome('Database disk: full');
	await app.press(t('library.blankPage'));
	await capture('editor-blank');
	await app.page.keyboard.insertText(sentence);
	await app.page.getByText(t('common.diskFull')).waitFor();
	await capture('editor-typing-save-failed');

	await app.find(t('editor.body'), 'textbox').blur();

	await app.setOutcome('Database disk: free');
	await app.press(t('common.retry'));
	await app.find(t('editor.title'), 'textbox').fill(sentence.repeat(14));
	await capture('editor-title-too-long');
});

defineScene('unsaved script', async (app, capture) => {
	await app.setOutcome('Database disk: full');
	await app.press(app.t('library.blankPage'));
	await app.find(app.t('editor.body'), 'textbox').fill(TEXT[app.language].sentence);
	await app.leaveEditor();
	await capture('library-unsaved');
	await app.selectTab('settings');
	await app.press(app.t('backup.create'));
	await capture('backup-unsaved-dialog');
});

defineScene('startup failure', async (app, capture) => {
	// Only one tab can hold the preview's database, so a second tab cannot open it.
	const secondPage = await app.page.context().newPage();
	await secondPage.goto('/');
	await secondPage.getByText(app.t('startup.title')).waitFor();
	await capture('startup-failure', secondPage);
});
