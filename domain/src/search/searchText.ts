export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

function normalizeSymbols(text: string): string {
  return text.replace(/[\u0300-\u036f]|['’‘ʻʼ`´]/g, '').replace(/[^\p{L}\p{N}]+/gu, ' ');
}

/** Lowercases `text`, removes diacritics and apostrophes, and replaces other punctuation with single spaces. */
export function normalizeSearchText(text: string): string {
  // Unicode property classes are slow, so only the characters outside plain ASCII words are tested against them.
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9 ]+/g, normalizeSymbols)
    .replace(/ {2,}/g, ' ')
    .trim();
}

function expandAbbreviations(normalizedText: string): string {
  return normalizedText.replace(/\bmt\b/g, 'mount').replace(/\bst\b/g, 'saint');
}

/** Returns the normalized text, followed on a second line by its expansion when it has an abbreviation. */
export function createIndexedText(text: string): string {
  const normalizedText = normalizeSearchText(text);
  const expandedText = expandAbbreviations(normalizedText);
  return expandedText === normalizedText ? normalizedText : `${normalizedText}\n${expandedText}`;
}

/**
 * Returns the normalized forms of `query`, or an empty array when it is shorter than `MIN_QUERY_LENGTH`.
 * One form leaves the last word unexpanded, because a trailing "st" can be the start of "Stewart".
 */
export function createQueryVariants(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery.length < MIN_QUERY_LENGTH) return [];
  const lastWordIndex = normalizedQuery.lastIndexOf(' ') + 1;
  const partlyExpandedQuery =
    expandAbbreviations(normalizedQuery.slice(0, lastWordIndex)) + normalizedQuery.slice(lastWordIndex);
  return [...new Set([normalizedQuery, partlyExpandedQuery, expandAbbreviations(normalizedQuery)])];
}

export function containsQuery(indexedText: string, queryVariants: string[]): boolean {
  return queryVariants.some((variant) => indexedText.includes(variant));
}
