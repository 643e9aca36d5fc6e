/** An AsyncStorage stand-in. Writes fail while the stored text would exceed `capacity` characters. */
export function createInMemoryStorage() {
  const values = new Map<string, string>();

  const storage = {
    values,
    capacity: Infinity,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string): Promise<void> => storage.multiSet([[key, value]]),
    removeItem: async (key: string) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries: [string, string][]) {
      const characterCount = [...new Map([...values, ...entries]).values()].reduce(
        (sum, text) => sum + text.length,
        0,
      );
      if (characterCount > storage.capacity)
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      entries.forEach(([key, value]) => values.set(key, value));
    },
  };
  return storage;
}
