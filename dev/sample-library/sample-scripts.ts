import { subDays } from 'date-fns/subDays';

import {
	MAX_BODY_LENGTH,
	MAX_REALIZED_NOTE_LENGTH,
	MAX_TAG_NAME_LENGTH,
	MAX_TITLE_LENGTH,
} from '@/constants/limits';
import type { ImportedScript } from '@/services/script-service';
import type { Language } from '@/types/settings';
import { formatCalendarDate } from '@/utils/calendar-date';

import en from './en.json';
import zh from './zh.json';

interface Sample {
	readonly title: string;
	readonly body: string;
	readonly tagNames: readonly string[];
	/** Null for an open script, and empty for a realized script without a note. */
	readonly realizedNote: string | null;
}

const SAMPLES: Record<Language, readonly Sample[]> = { en, zh };
const DAYS_UNTIL_REALIZED = 94;

/** Dates the sample at `index` of a library, newest first. */
function buildScript(sample: Sample, index: number, id: string): ImportedScript {
	const isRealized = sample.realizedNote !== null;
	const updatedAt = subDays(new Date(), index);
	const createdAt = isRealized ? subDays(updatedAt, DAYS_UNTIL_REALIZED) : updatedAt;
	return {
		...sample,
		id,
		categoryId: null,
		promptId: null,
		realizedAt: isRealized ? formatCalendarDate(updatedAt) : null,
		realizedNote: sample.realizedNote || null,
		createdAt: createdAt.toISOString(),
		updatedAt: updatedAt.toISOString(),
	};
}

/** Returns one script a day, back from today. After the written samples come recombined ones. */
export function createSampleScripts(
	scriptCount: number,
	language: Language,
	generateUuid: () => string,
): ImportedScript[] {
	const samples = SAMPLES[language];
	const scripts: ImportedScript[] = [];
	for (let round = 0; scripts.length < scriptCount; round += 1) {
		for (const [index, sample] of samples.entries()) {
			const extraBody = samples[(index + round) % samples.length]?.body;
			const variant =
				round === 0
					? sample
					: {
							...sample,
							title: sample.title && `${sample.title} ${round + 1}`,
							body: `${sample.body}\n\n${extraBody}`,
						};
			scripts.push(buildScript(variant, scripts.length, generateUuid()));
		}
	}
	return scripts.slice(0, scriptCount);
}

/** Returns scripts at the length limits, and enough others to hold 500 tags. */
export function createExtremeScripts(
	language: Language,
	generateUuid: () => string,
): ImportedScript[] {
	const text = SAMPLES[language].map(({ body }) => body).join('\n\n');
	const line = text.replace(/\s+/g, ' ');
	const tagNames = Array.from({ length: 500 }, (_, index) =>
		`${index} ${line.slice(index)}`.slice(0, index < 2 ? MAX_TAG_NAME_LENGTH : 12),
	);
	const samples: Sample[] = [
		{
			title: line.slice(0, MAX_TITLE_LENGTH),
			body: text,
			tagNames: tagNames.slice(0, 12),
			realizedNote: line.slice(0, MAX_REALIZED_NOTE_LENGTH),
		},
		{
			title: '',
			body: text.padEnd(MAX_BODY_LENGTH - 1000, text),
			tagNames: tagNames.slice(0, 2),
			realizedNote: null,
		},
		{ title: '500', body: text, tagNames, realizedNote: null },
	];
	return samples.map((sample, index) => buildScript(sample, index, generateUuid()));
}
