import { normalizeSearchText } from '../search';

/** Returns a slug for a new catalog entry. The prefix of `id` keeps entries with the same name distinct. */
export function createSlug(name: string, id: string): string {
  const words = normalizeSearchText(name).match(/[a-z0-9]+/g) ?? [];
  return [...words, id.slice(0, 8)].join('-');
}
