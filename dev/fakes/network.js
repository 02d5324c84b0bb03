export function createNetwork(state) {
  return {
    subscribe(listener) {
      let isSubscribed = true;
      const notifyListener = () => {
        if (isSubscribed) {
          listener(state.getValues().isOnline);
        }
      };
      // NetInfo also reports the first state asynchronously.
      Promise.resolve().then(notifyListener);
      const unsubscribe = state.subscribe(changes => {
        if ('isOnline' in changes) {
          notifyListener();
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    setOnline: isOnline => state.update({ isOnline }),
  };
}
