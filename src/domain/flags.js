import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

export const MINIMUM_VISIT_DURATION_S = 180;

/** Returns the seconds from check-in to `endTime`, never negative. */
export function getVisitDurationS(checkIn, endTime) {
  return Math.max(0, differenceInMilliseconds(endTime, checkIn.at) / 1000);
}

/**
 * Returns the flags that the phone can derive offline. The server derives them again from the
 * same document, adds those about the clock and lost photos, and keeps the record.
 */
export function getDocumentFlags({ checkIn, checkOutAt, configSnapshot }) {
  const conditions = {
    outside_geofence: checkIn.distanceM > configSnapshot.geofenceM,
    short_visit:
      checkOutAt !== null &&
      getVisitDurationS(checkIn, checkOutAt) < MINIMUM_VISIT_DURATION_S,
    location_unverified:
      checkIn.distanceM === null ||
      checkIn.accuracyM > configSnapshot.geofenceM,
    mock_location: checkIn.isMocked,
  };
  return Object.keys(conditions).filter(flag => conditions[flag]);
}
