import { formatLongDate } from '@/i18n/date-format';
import { getTranslator } from '@/i18n/translation';
import type { Language } from '@/types/settings';
import type { ExportedScript } from '@/types/transfer';
import { parseCalendarDate } from '@/utils/calendar-date';

/** Goes between two scripts of a library export. */
export const SCRIPT_SEPARATOR = `\n${'-'.repeat(40)}\n\n`;

function formatTagsLine(script: ExportedScript, language: Language): string {
	const t = getTranslator(language);
	if (script.tags.length === 0) return t('export.document.noTagsLine');
	const tags = script.tags.map((tag) => tag.name).join(t('export.document.tagSeparator'));
	return t('export.document.tagsLine', { tags });
}

function formatRealizedLine(script: ExportedScript, language: Language): string {
	const t = getTranslator(language);
	if (script.realizedAt === null) return t('export.document.notRealizedLine');
	const date = formatLongDate(parseCalendarDate(script.realizedAt), language);
	const line = t('export.document.realizedLine', { date });
	return script.realizedNote ? `${line} — ${script.realizedNote}` : line;
}

/** Returns the title, the body, and the tags, realized and written lines, ending in a newline. */
export function formatScriptText(script: ExportedScript, language: Language): string {
	const t = getTranslator(language);
	const writtenDate = formatLongDate(new Date(script.createdAt), language);
	return [
		script.title.trim() || t('common.untitled'),
		'',
		script.body,
		'',
		formatTagsLine(script, language),
		formatRealizedLine(script, language),
		t('export.document.writtenLine', { date: writtenDate }),
		'',
	].join('\n');
}
