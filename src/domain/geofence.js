import { getDistance } from 'geolib';

/** Returns whole meters from `position` to `store`, or null when either has no coordinates. */
export function getStoreDistanceM(store, position) {
  if (!position || store.lat === null) {
    return null;
  }
  return getDistance(
    { latitude: position.lat, longitude: position.lng },
    { latitude: store.lat, longitude: store.lng },
  );
}

/** Returns the check-in of a visit document. `position` is null when there was no fix. */
export function createCheckIn(store, position, time) {
  return {
    at: time.toISOString(),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    accuracyM: position?.accuracyM ?? null,
    distanceM: getStoreDistanceM(store, position),
    isMocked: position?.isMocked ?? false,
  };
}
