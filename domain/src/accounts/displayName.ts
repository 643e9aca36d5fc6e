import { string } from 'yup';

const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const DEFAULT_DISPLAY_NAME = 'Traveller';

/** Control characters, zero-width spaces and bidirectional overrides. Emoji joiners are kept. */
const INVISIBLE_CHARACTER_PATTERN = /[^ -~\u00a0-\uffff]|[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

function normalizeDisplayName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}

export const displayNameField = string()
  .defined()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeDisplayName(value) : value))
  .min(MIN_DISPLAY_NAME_LENGTH, `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters`)
  .max(MAX_DISPLAY_NAME_LENGTH, `Keep your name to ${MAX_DISPLAY_NAME_LENGTH} characters`);

/** The rules check a name's length before normalization, so a stored name can be invalid after it. */
export const storedDisplayNameField = displayNameField.transform((value: unknown) =>
  typeof value === 'string' && !displayNameField.isValidSync(value) ? DEFAULT_DISPLAY_NAME : value,
);

/** Converts an identity provider's name to a valid display name. The name is public, so an address is not used. */
export function getInitialDisplayName(providerName: string | null | undefined): string {
  const displayName = normalizeDisplayName(providerName ?? '')
    .slice(0, MAX_DISPLAY_NAME_LENGTH)
    // Truncation can split a surrogate pair.
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
  const isUsable = displayName.length >= MIN_DISPLAY_NAME_LENGTH && !providerName?.includes('@');
  return isUsable ? displayName : DEFAULT_DISPLAY_NAME;
}

/** Returns the first character of the first and the last word, in upper case. */
export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.split(' ');
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
