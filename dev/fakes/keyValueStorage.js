export function createKeyValueStorage(state) {
  const getItems = () => state.getValues().storedItems;

  return {
    getItem: async key => getItems()[key] ?? null,
    async setItem(key, text) {
      if (typeof text !== 'string') {
        throw new TypeError(`text must be a string, got ${typeof text}.`);
      }
      state.update({ storedItems: { ...getItems(), [key]: text } });
    },
    async removeItem(key) {
      const storedItems = { ...getItems() };
      delete storedItems[key];
      state.update({ storedItems });
    },
  };
}
