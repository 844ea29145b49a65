import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { defineScene } from './scene';
import {
	downloadSharedFile,
	pickBackupFile,
	unlockLibraryExport,
} from '../support/preview-transfer';

const BACKUP = readFileSync(join(__dirname, '../fixtures/backup-v1.foretold'));

/** Longer than the print timeout of the sample library. */
const PRINT_TIMEOUT_MS = 60_000;

function editBackup(statement) {
	return new Database(BACKUP).exec(statement).serialize();
}

function waitForFailure(app, reason) {
	return app.find(app.t(`export.failures.${reason}.title`), 'heading').waitFor();
}

async function exportLibraryAs(app, format) {
	await app.press(app.t('export.library'));
	await app.press(app.t(`export.formats.${format}`));
}

defineScene('library export', async (app, capture) => {
	const { t, page } = app;
	await page.clock.install();
	await app.selectTab('settings');
	await unlockLibraryExport(app);
	await page.clock.fastForward(10_000);
	await app.press(t('export.library'));
	await capture('export-empty-library');
	await app.press(t('common.done'));

	await app.addSampleScripts();
	await app.setOutcome('File fault: print-timeout');
	await app.press(t('export.library'));
	await capture('export-format');
	await app.press(t('export.formats.pdf'));
	await page.getByText(t('export.progress.printing')).waitFor();
	await capture('export-printing');
	await page.clock.fastForward(PRINT_TIMEOUT_MS);
	await waitForFailure(app, 'print-timeout');
	await capture('export-print-timeout');
	await app.press(t('common.cancel'));

	for (const [fault, reason] of [
		['disk-full', 'disk-full'],
		['share-error', 'unknown'],
	]) {
		await app.setOutcome(`File fault: ${fault}`);
		await exportLibraryAs(app, 'txt');
		await waitForFailure(app, reason);
		await capture(`export-${fault}`);
		await app.press(t('common.cancel'));
	}
});

defineScene('large library export', async (app, capture) => {
	const { t, page } = app;
	await app.selectTab('settings');
	await unlockLibraryExport(app);
	const largeBackup = editBackup(`
		with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < 3000)
		insert into scripts (id, title, body, created_at, updated_at)
		select 'script-' || n, '', 'Done.', instant, instant
		from (select n, strftime('%Y-%m-%dT%H:%M:%fZ', '2026-01-01', n || ' minutes') as instant from numbers)`);
	await pickBackupFile(app, t('backup.restore'), largeBackup);
	await app.press(t('common.done'));
	await app.setOutcome('File speed: slow');

	await exportLibraryAs(app, 'pdf');
	await waitForFailure(app, 'pdf-too-large');
	await capture('export-pdf-too-large');
	await app.press(t('export.exportAsText'));
	await page
		.getByText(t('export.progress.copying', { completedCount: 100, totalCount: 3003 }))
		.waitFor();
	await capture('export-progress');
});

defineScene('script export', async (app, capture) => {
	const { t, page } = app;
	await page.clock.install();
	await app.selectTab('settings');
	await unlockLibraryExport(app);
	await pickBackupFile(app, t('backup.restore'), BACKUP);
	await app.press(t('common.done'));
	await app.selectTab('library');
	await page.clock.fastForward(10_000);

	await app.setOutcome('File fault: disk-full');
	await app.longPress(/Promotion/);
	await app.press(t('scriptActions.exportText'));
	await capture('script-export-disk-full');
	await page.clock.fastForward(10_000);

	await app.setOutcome('File fault: print-timeout');
	await app.longPress(/Promotion/);
	await app.press(t('scriptActions.exportPdf'));
	await page.getByText(t('export.preparingPdf')).waitFor();
	await capture('script-export-preparing');
	await app.longPress(/Promotion/);
	await app.press(t('scriptActions.exportText'));
	await capture('script-export-busy');
	await page.clock.fastForward(PRINT_TIMEOUT_MS);
	await capture('script-export-print-timeout');
});

defineScene('backup and restore', async (app, capture) => {
	const { t } = app;
	await app.selectTab('settings');
	for (const [stateName, buffer] of [
		['restore-added', BACKUP],
		['restore-unchanged', BACKUP],
		['restore-conflict', editBackup("update scripts set body = '' where title = 'Promotion'")],
	]) {
		await pickBackupFile(app, t('backup.restore'), buffer);
		await app.find(t('common.done')).waitFor();
		await capture(stateName);
		await app.press(t('common.done'));
	}

	await app.press(t('backup.create'));
	await downloadSharedFile(app);
	await app.page.getByText(t('export.sectionNote')).scrollIntoViewIfNeeded();
	await capture('backup-made');

	await app.setOutcome('File speed: slow');
	await pickBackupFile(app, t('backup.restore'), BACKUP);
	await app.find(t('export.progress.restore'), 'heading').waitFor();
	await capture('restore-progress');
	await app.press(t('common.cancel'));
	await app.page.getByText(t('backup.restoreStopped')).waitFor();
	await capture('restore-stopped');
});

defineScene('refused backups', async (app, capture) => {
	await app.selectTab('settings');
	let buttonName = app.t('backup.restore');
	for (const [reason, buffer] of [
		['backup-empty', Buffer.alloc(0)],
		['backup-foreign', Buffer.from('A shopping list')],
		['backup-damaged', BACKUP.subarray(0, -100)],
		['backup-invalid-rows', editBackup("update tags set name = ''")],
		['backup-newer-version', editBackup('pragma user_version = 2')],
	]) {
		await pickBackupFile(app, buttonName, buffer);
		await waitForFailure(app, reason);
		await capture(reason);
		buttonName = app.t('backup.chooseAnother');
	}
});
