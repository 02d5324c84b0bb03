export function createLinks(state) {
  const listeners = new Set();
  const externalUrls = [];

  return {
    async getInitialUrl() {
      const { pendingUrl } = state.getValues();
      state.update({ pendingUrl: null });
      return pendingUrl;
    },
    async openExternalUrl(url) {
      externalUrls.push(url);
    },
    externalUrls,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Delivers `url` to the running app, or keeps it as the initial URL of the next launch. */
    open(url) {
      if (listeners.size === 0) {
        state.update({ pendingUrl: url });
      }
      listeners.forEach(listener => listener(url));
    },
  };
}
