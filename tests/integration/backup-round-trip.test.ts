import * as fc from 'fast-check';

import { importScripts } from '@/services/script-service';
import { findOrCreateTag } from '@/services/tag-service';
import { createBackup } from '@/services/transfer/backup-service';
import { restoreBackup } from '@/services/transfer/restore-service';
import { validateTagName } from '@/utils/tag-name';

import { openTestDatabase } from '../support/test-database';
import { readLibrary } from '../support/transfer';
import { createTestFiles } from '../support/transfer-files';

const createText = (maxLength) => fc.string({ unit: 'binary', maxLength });
const createOptional = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const instant = fc
	.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
	.map((date) => date.toISOString());
const tagName = fc.oneof(
	fc.constantFrom('work', 'Work', 'été', '家'),
	createText(30).filter((name) => validateTagName(name).isValid),
);
const content = fc.record({
	title: fc.oneof(fc.constant(''), createText(200)),
	body: fc.oneof(fc.constant('007'), fc.string({ unit: 'binary', maxLength: 2000, size: 'max' })),
	categoryId: createOptional(fc.constant('money')),
	promptId: createOptional(fc.constant('money-1')),
	realizedAt: createOptional(instant.map((text) => text.slice(0, 10))),
	realizedNote: createOptional(createText(200)),
	createdAt: instant,
	updatedAt: instant,
	tagNames: fc.array(tagName, { maxLength: 4 }),
});

function createScripts(id) {
	const script = fc.tuple(id, content).map(([scriptId, fields]) => ({
		...fields,
		id: scriptId,
		realizedNote: fields.realizedAt && fields.realizedNote,
	}));
	return fc.array(script, { minLength: 1, maxLength: 8 });
}

const files = createTestFiles();

afterAll(() => files.deleteDirectory());

async function openLibrary(scripts) {
	const database = await openTestDatabase();
	await importScripts(database, scripts);
	return database;
}

test('a restore into an empty library reproduces every field of every script and tag', async () => {
	const property = fc.asyncProperty(
		createScripts(fc.uuid()),
		tagName,
		async (scripts, unusedTagName) => {
			const source = await openLibrary(scripts);
			const target = await openLibrary([]);
			await findOrCreateTag(source, unusedTagName);

			await restoreBackup(target, (await createBackup(source, files)).uri, files);

			expect(await readLibrary(target)).toEqual(await readLibrary(source));
		},
	);

	await fc.assert(property, { numRuns: 50 });
}, 60_000);

describe('between two libraries that share ids', () => {
	const overlappingScripts = createScripts(fc.constantFrom('a', 'b', 'c', 'd'));

	async function listTexts(database) {
		return (await readLibrary(database)).scripts.map(({ title, body }) => ({ title, body }));
	}

	function assertForAnyPair(check) {
		const property = fc.asyncProperty(
			overlappingScripts,
			overlappingScripts,
			async (first, second) => {
				const source = await openLibrary(first);
				const { uri } = await createBackup(source, files);
				await check({ source, target: await openLibrary(second), uri });
			},
		);
		return fc.assert(property, { numRuns: 30 });
	}

	test(
		'a restore keeps every text of both',
		() =>
			assertForAnyPair(async ({ source, target, uri }) => {
				const expected = [...(await listTexts(source)), ...(await listTexts(target))];

				await restoreBackup(target, uri, files);

				expect(await listTexts(target)).toEqual(expect.arrayContaining(expected));
			}),
		60_000,
	);

	test(
		'a second restore changes nothing',
		() =>
			assertForAnyPair(async ({ target, uri }) => {
				await restoreBackup(target, uri, files);
				const expected = await readLibrary(target);

				await restoreBackup(target, uri, files);

				expect(await readLibrary(target)).toEqual(expected);
			}),
		60_000,
	);
});
