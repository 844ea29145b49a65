import { isEmailAddress } from '@/utils/email-address';

test.each([
	['writer@example.com', true],
	[' first.last+pro@mail.example.org ', true],
	['writer', false],
	['writer@', false],
	['writer@example', false],
	['two words@example.com', false],
	['writer@example..com', false],
])('isEmailAddress(%j) is %s', (text, expected) => {
	expect(isEmailAddress(text)).toBe(expected);
});
