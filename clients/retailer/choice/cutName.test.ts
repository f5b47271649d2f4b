import cutName from './cutName';

it('keeps 80 characters', () => {
  expect(cutName('a'.repeat(80))).toBe('a'.repeat(80));
  expect(cutName('a'.repeat(81))).toBe('a'.repeat(80));
});

it.each([
  ['an emoji', 79, '😀'],
  ['an accent', 79, 'q\u0301'],
  ['a skin tone', 78, '👍🏽'],
  ['a flag', 78, '🇫🇷'],
  ['a family', 74, '👨‍👩‍👧'],
])('does not split %s', (_what, length, character) => {
  expect(cutName(`${'a'.repeat(length)}${character} and more`)).toBe(
    'a'.repeat(length),
  );
});
