import { createExcerpt } from './createExcerpt';

const LONG_TEXT =
  'Cliffs rise from dark water, and after rain every one of them carries a waterfall of its own.';

test.each([
  ['cuts before a partial word', LONG_TEXT, 19, 'Cliffs rise from…'],
  ['removes punctuation before the ellipsis', LONG_TEXT, 30, 'Cliffs rise from dark water…'],
  ['does not split a surrogate pair', '🥝'.repeat(50), 3, '🥝🥝🥝…'],
  ['returns null when little text would be hidden', LONG_TEXT, 70, null],
])('%s', (_description, text, maxLength, expectedExcerpt) => {
  expect(createExcerpt(text, maxLength)).toBe(expectedExcerpt);
});
