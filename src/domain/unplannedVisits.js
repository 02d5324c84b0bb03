import { listRouteSections } from './route';

// Today's visits come first, so that an older one never hides them.
const SECTION_PRIORITY = [
  'current',
  'upcoming',
  'unfinished',
  'skipped',
  'done',
  'missed',
];
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns an unplanned visit before its check-in, which is stored nowhere. */
export function createUnsavedVisit({ id, storeId, repId, date }) {
  return {
    id,
    storeId,
    repId,
    date,
    status: 'planned',
    isUnplanned: true,
    submissionRevision: 0,
    rejectionNote: null,
    flags: [],
    missions: [],
    deletedAt: null,
  };
}

/** Returns a Map from the id of each store on the route to the visit that choosing it opens. */
export function indexRouteVisitsByStore(visits, today) {
  const sections = listRouteSections(visits, today);
  const rankedVisits = SECTION_PRIORITY.flatMap(
    key => sections.find(section => section.key === key)?.visits ?? [],
  );
  return new Map(rankedVisits.reverse().map(visit => [visit.storeId, visit]));
}

/** Grows with the distance, and costs a fraction of `getStoreDistanceM`. */
function calculateHaversine(a, b) {
  const sinSquared = degrees =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines =
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return sinSquared(a.lat - b.lat) + cosines * sinSquared(a.lng - b.lng);
}

/**
 * Returns `stores` nearest to `position` first, and then those without coordinates, in their order.
 * Without a position it returns `stores`.
 */
export function sortStoresByDistance(stores, position) {
  if (!position) {
    return stores;
  }
  const locatedStores = stores
    .filter(store => store.lat !== null)
    .map(store => ({ store, sortKey: calculateHaversine(position, store) }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ store }) => store);
  return locatedStores.concat(stores.filter(store => store.lat === null));
}
