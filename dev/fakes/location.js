import { computeDestinationPoint } from 'geolib';

const DEFAULT_ACCURACY_M = 8;
const NORTH_BEARING = 0;

export function createLocation(state) {
  /** `position` is `{ lat, lng, accuracyM?, isMocked? }`, or null for no fix. */
  function setPosition(position) {
    state.update({
      position: position && {
        lat: position.lat,
        lng: position.lng,
        accuracyM: position.accuracyM ?? DEFAULT_ACCURACY_M,
        isMocked: position.isMocked ?? false,
      },
    });
  }

  return {
    async getCurrentPosition() {
      const { position, permissions } = state.getValues();
      return permissions.location === 'granted' ? position : null;
    },

    setPosition,
    /** Sets the position to `distanceM` meters north of `{ lat, lng }`. */
    setPositionNear({ lat, lng }, distanceM) {
      const { latitude, longitude } = computeDestinationPoint(
        { lat, lng },
        distanceM,
        NORTH_BEARING,
      );
      setPosition({ lat: latitude, lng: longitude });
    },
  };
}
