import { formatScriptText } from '@/services/transfer/text-document';

import { buildScript } from '../support/transfer';

const realizedScript = buildScript({
	tags: [{ name: 'money' }, { name: 'work' }],
	realizedAt: '2027-03-01',
	realizedNote: 'Signed today',
});

test('a script is its title, body, tags, realized date with note, and written date', () => {
	expect(formatScriptText(realizedScript, 'en')).toBe(
		'Promotion\n\nThey called me in after lunch.\n\n' +
			'Tags: money, work\nRealized: 1 March 2027 — Signed today\nWritten: 7 October 2026\n',
	);
});

test('in Chinese the labels and dates are translated and the text is not', () => {
	expect(formatScriptText(realizedScript, 'zh')).toBe(
		'Promotion\n\nThey called me in after lunch.\n\n' +
			'标签：money、work\n实现于：2027年3月1日 — Signed today\n写于：2026年10月7日\n',
	);
});

test('an open script without tags says so', () => {
	expect(formatScriptText(buildScript(), 'en')).toContain('Tags: none\nRealized: not yet\n');
});

test('a script without a title is headed "Untitled"', () => {
	expect(formatScriptText(buildScript({ title: ' ' }), 'en')).toMatch(/^Untitled\n\n/);
});

test.each(['{{tags}}', '$t(common.today)', '$&', '<b>&'])('the tag %s is literal', (name) => {
	expect(formatScriptText(buildScript({ tags: [{ name }] }), 'en')).toContain(`Tags: ${name}\n`);
});
