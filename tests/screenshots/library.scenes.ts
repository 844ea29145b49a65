import { TOAST_DURATION_MS } from '@/constants/timing';

import { defineScene } from './scene';

const TEXT = {
	en: { first: 'The flat by the river', query: 'calm', tag: 'work', absent: 'lighthouse' },
	zh: { first: '河边的新家', query: '平静', tag: '工作', absent: '灯塔' },
};

defineScene('library', async (app, capture) => {
	const { t } = app;
	const text = TEXT[app.language];
	const search = app.find(t('library.search'), 'searchbox');
	await capture('library-empty');
	await app.addSampleScripts();
	await capture('library');
	await app.press(t('library.newScript'));
	await capture('library-new-script');
	await app.dismissOverlay();

	await app.press(text.tag, 'checkbox');
	await search.fill(text.query);
	await capture('library-search');
	await app.press(t('library.clearFilters'));

	await app.longPress(text.first);
	await capture('library-long-press');
	await app.press(t('scriptActions.delete'));
	await app.page.getByText(t('scriptActions.deleteTitle')).waitFor();
	await capture('library-delete-dialog');
	await app.press(t('common.delete'));
	await search.fill(text.absent);
	await capture('library-no-match-undo');
});

defineScene('failed undo', async (app, capture) => {
	const { t } = app;
	await app.addSampleScripts();
	// Keeps the toast, because filling the disk through the control panel can outlast it.
	await app.page.evaluate((toastDurationMs) => {
		const { setTimeout } = window;
		window.setTimeout = (handler, delayMs) =>
			delayMs === toastDurationMs ? 0 : setTimeout(handler, delayMs);
	}, TOAST_DURATION_MS);
	await app.longPress(TEXT[app.language].first);
	await app.press(t('scriptActions.delete'));
	await app.find(t('common.cancel')).waitFor();
	await app.press(t('common.delete'));
	await app.setOutcome('Database disk: full');
	await app.press(t('common.undo'));
	await capture('library-undo-failed');
});

defineScene('library at the limits', async (app, capture) => {
	await app.addSampleScripts('Long text and 500 tags');
	await capture('library-limits');
	await app.press(app.t('library.allTags'));
	await capture('library-all-tags');
	await app.dismissOverlay();
	await app.page.getByText(app.t('library.status.realized')).last().click();
	await capture('editor-limits');
});

defineScene('not found', async (app, capture) => {
	await app.launch('/missing');
	await capture('not-found');
	await app.launch('/script/deleted');
	await capture('not-found-script');
});
