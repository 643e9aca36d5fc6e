/** Returns the entries that have a rank, lowest rank first. Entries of equal rank keep their order. */
export function rankEntries<Entry>(entries: Entry[], getRank: (entry: Entry) => number | null): Entry[] {
  const entriesByRank: Entry[][] = [];
  for (const entry of entries) {
    const rank = getRank(entry);
    if (rank === null) continue;
    entriesByRank[rank] ??= [];
    entriesByRank[rank].push(entry);
  }
  // A rank without entries leaves a hole in the array, which `flat` skips.
  return entriesByRank.flat();
}
