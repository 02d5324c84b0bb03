const DEFAULT_ACCURACY_M = 8;

export function createLocation(state) {
  return {
    async getCurrentPosition() {
      const { position, permissions } = state.getValues();
      return permissions.location === 'granted' ? position : null;
    },

    /** `position` is `{ lat, lng, accuracyM?, isMocked? }`, or null for no fix. */
    setPosition(position) {
      state.update({
        position: position && {
          lat: position.lat,
          lng: position.lng,
          accuracyM: position.accuracyM ?? DEFAULT_ACCURACY_M,
          isMocked: position.isMocked ?? false,
        },
      });
    },
  };
}
