/** Text by key, kept in `entries`. */
export function createPreferences(entries = new Map()) {
  return {
    get: async (key) => entries.get(key) ?? null,
    async set(key, text) {
      if (typeof text !== 'string') {
        throw new TypeError(`Preference ${key} must be text`);
      }
      await entries.set(key, text);
    },

    // The phone does not have this.
    keys: () => [...entries.keys()],
  };
}
