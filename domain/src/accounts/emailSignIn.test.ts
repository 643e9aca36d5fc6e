import { emailField, getResendDelaySeconds, parseSignInInput } from './emailSignIn';

const LINK = 'https://fantail.example/__/auth/action?apiKey=key&mode=signIn&oobCode=Ab-1_cD&lang=en';

test.each([
  ' Aroha@Example.NZ ',
  'aroha@example. nz',
  'aroha@example.nz.',
  'mailto:aroha@example.nz',
  'Aroha Ngata <aroha@example.nz>',
  'aroha＠example.nz',
])('normalizes the address %j', (text) => {
  expect(emailField.validateSync(text)).toBe('aroha@example.nz');
});

test('converts a curly apostrophe in an address', () => {
  expect(emailField.validateSync('o’brien@example.nz')).toBe("o'brien@example.nz");
});

test.each([
  [' ', 'Enter your email address'],
  ['aroha', 'Enter an address like name@example.com'],
  ['aroha@example', 'Enter an address like name@example.com'],
  ['aroha@example,nz', 'Enter an address like name@example.com'],
])('refuses the address %j', (text, expectedMessage) => {
  expect(() => emailField.validateSync(text)).toThrow(expectedMessage);
});

test('names the length limit of an address', () => {
  expect(() => emailField.validateSync(`${'a'.repeat(300)}@example.nz`)).toThrow('at most 254 characters');
});

test.each([
  ['as sent', LINK],
  ['within a sentence', `Sign in: <${LINK}>. Thanks!`],
  ['with a line break in its code', LINK.replace('Ab-1', 'Ab\r\n-1')],
  ['with HTML entities', LINK.replaceAll('&', '&amp;')],
  ['wrapped by a mail scanner', `https://scanner.example/?url=${encodeURIComponent(LINK)}&data=1`],
  ['wrapped twice', `https://scanner.example/?url=${encodeURIComponent(encodeURIComponent(LINK))}`],
])('parses a link %s', (_description, text) => {
  expect(parseSignInInput(text)).toEqual({ type: 'link', oobCode: 'Ab-1_cD' });
});

test.each(['01234567', ' 0123 4567\n', '0123-4567', '0123–4567.', '０１２３４５６７'])(
  'parses the code %j',
  (text) => {
    expect(parseSignInInput(text)).toEqual({ type: 'code', code: '01234567' });
  },
);

test.each(['', '0123 456', '012345678', 'https://fantail.example/'])(
  'finds no link or code in %j',
  (text) => {
    expect(parseSignInInput(text)).toBeNull();
  },
);

test.each([
  ['2027-01-09T00:00:00.000Z', 60],
  ['2027-01-09T00:00:59.900Z', 1],
  ['2027-01-09T00:01:00.000Z', 0],
  ['2027-01-08T00:00:00.000Z', 0],
])('at %s the resend delay is %d seconds', (now, expectedSeconds) => {
  expect(getResendDelaySeconds('2027-01-09T00:00:00.000Z', new Date(now))).toBe(expectedSeconds);
});
