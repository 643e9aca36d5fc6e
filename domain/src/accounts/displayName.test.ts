import { displayNameField, getInitialDisplayName, getInitials } from './displayName';

test.each([
  ['  Aroha   Ngata ', 'Aroha Ngata'],
  ['Ma\u0304ui', 'Māui'],
  ['Seán\u00a0O’Brien\n', 'Seán O’Brien'],
  ['\u202eBen\u200b', 'Ben'],
  ['👩‍🚀 李', '👩‍🚀 李'],
  ['a'.repeat(40), 'a'.repeat(40)],
])('normalizes the name %j to %j', (text, expectedName) => {
  expect(displayNameField.validateSync(text)).toBe(expectedName);
});

test.each([
  [' A ', 'Use at least 2 characters'],
  ['\u200b\u200b', 'Use at least 2 characters'],
  ['a'.repeat(41), 'Keep your name to 40 characters'],
])('refuses the name %j', (text, expectedMessage) => {
  expect(() => displayNameField.validateSync(text)).toThrow(expectedMessage);
});

test.each([
  ['Aroha Ngata', 'Aroha Ngata'],
  [null, 'Traveller'],
  ['A', 'Traveller'],
  ['aroha@fantail.example', 'Traveller'],
  ['a'.repeat(60), 'a'.repeat(40)],
  [`${'a'.repeat(39)}🥝`, 'a'.repeat(39)],
])('converts the provider name %j to %j', (providerName, expectedName) => {
  expect(getInitialDisplayName(providerName)).toBe(expectedName);
});

test.each([
  ['aroha', 'A'],
  ['Āwhina te Kani', 'ĀK'],
  ['🥝 Kid', '🥝K'],
])('gives %j the initials %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
