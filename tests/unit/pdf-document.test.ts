import { renderScriptPages, renderTitlePage } from '@/services/transfer/pdf-document';

import { buildScript } from '../support/transfer';

const MARKUP = `<img src="x" onerror='y'>&`;

test.each([
	['title', { title: MARKUP }],
	['body', { body: MARKUP }],
	['tag', { tags: [{ name: MARKUP }] }],
	['note', { realizedAt: '2027-03-01', realizedNote: MARKUP }],
])('markup in the %s is encoded', (_, overrides) => {
	expect(renderScriptPages(buildScript(overrides), 'en')).toContain(
		'&lt;img src=&quot;x&quot; onerror=&#39;y&#39;&gt;&amp;',
	);
});

test('each line is a paragraph, and blank lines widen the gap', () => {
	expect(renderScriptPages(buildScript({ body: 'One\r\nTwo\n\n\nThree\n' }), 'en')).toContain(
		'<p>One</p><p>Two</p><p class="after-blank-line">Three</p>',
	);
});

test('an open script has no stamp', () => {
	expect(renderScriptPages(buildScript(), 'en')).not.toContain('Realized');
});

test('a Chinese body is typeset as Chinese under the English interface', () => {
	expect(renderScriptPages(buildScript({ body: '我升职了' }), 'en')).toContain(
		'<div class="body" lang="zh-Hans">',
	);
});

test('the title page of a library written in one day has one date', () => {
	const { createdAt } = buildScript();
	const summary = {
		scriptCount: 1,
		realizedCount: 0,
		firstCreatedAt: createdAt,
		lastCreatedAt: createdAt,
	};

	expect(renderTitlePage(summary, 'en')).toContain('>7 October 2026<');
});
