/** Truncation saves too little to justify a tap when fewer characters than this would be hidden. */
const MIN_HIDDEN_LENGTH = 40;

/** Returns the start of `text`, cut at a word boundary within `maxLength`, or null when it needs no truncation. */
export function createExcerpt(text: string, maxLength: number): string | null {
  const characters = Array.from(text);
  if (characters.length < maxLength + MIN_HIDDEN_LENGTH) return null;
  const prefix = characters.slice(0, maxLength).join('');
  return `${prefix.replace(/[\s.,;:!?]*\s\S*$/, '')}…`;
}
