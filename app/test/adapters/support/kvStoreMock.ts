const values = new Map<string, string>();

/** Replaces the default export of `expo-sqlite/kv-store`. */
export default {
  getItemAsync: async (key: string) => values.get(key) ?? null,
  async setItemAsync(key: string, value: string) {
    values.set(key, value);
  },
  clearSync: () => values.clear(),
};
