import { pullRecords } from '../../apiRequests.mjs';
import { API_PATH } from '../proxyPaths.mjs';

const OPEN_STATUSES = ['planned', 'in_progress'];

/** Returns the user's stores that have coordinates; those with an open visit on `date` come first. */
export async function fetchStores(authorization, date) {
  const { stores, visits } = await pullRecords(API_PATH, authorization);
  const routeStoreIds = new Set(
    visits
      .filter(visit => !visit.deletedAt && visit.date === date)
      .filter(visit => OPEN_STATUSES.includes(visit.status))
      .map(visit => visit.storeId),
  );

  return stores
    .filter(store => !store.deletedAt && store.lat !== null)
    .map(store => ({ ...store, isOnRoute: routeStoreIds.has(store.id) }))
    .sort((a, b) => b.isOnRoute - a.isOnRoute || a.name.localeCompare(b.name));
}
