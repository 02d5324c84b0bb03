const DEFAULT_VALUES = {
  isOnline: true,
  position: null,
  permissions: { location: 'granted', camera: 'granted' },
  clockOffsetMs: 0,
  pendingUrl: null,
  storedItems: {},
  isCameraAvailable: true,
  photoCount: 0,
  authorization: null,
};

/**
 * Holds what belongs to the simulated phone and outlives the app. The values are
 * JSON-serializable, so a subscriber can persist them and pass them back as `savedValues`.
 */
export function createDeviceState(savedValues) {
  let values = { ...DEFAULT_VALUES, ...savedValues };
  const listeners = new Set();

  return {
    getValues: () => values,
    update(changes) {
      values = { ...values, ...changes };
      [...listeners].forEach(listener => listener(changes));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
