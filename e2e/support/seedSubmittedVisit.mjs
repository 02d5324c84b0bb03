import { randomUUID } from 'node:crypto';
import { getToday, PRODUCT, pushInBatches } from './seedVisit.mjs';

const DAY_MS = 86_400_000;
const VISIT_DURATION_MS = 20 * 60_000;

const EMPTY_SNAPSHOT = {
  products: [],
  planogramItems: [],
  popMaterials: [],
  forms: [],
  missions: [],
};
const EMPTY_ANSWERS = {
  shelfEntries: [],
  shelfTotals: [],
  stockEntries: [],
  priceEntries: [],
  planogramAnswers: [],
  popAnswers: [],
  placements: [],
  formResponses: [],
  missionAnswers: [],
  photos: [],
};

export function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Creates products from the overrides in `products`, and returns them as a snapshot lists them. */
export async function seedProducts(supervisor, products) {
  const listedProducts = products.map(product => ({
    ...PRODUCT,
    id: randomUUID(),
    sku: product.name,
    ...product,
  }));
  const items = listedProducts.map(({ id, ...data }) => ({
    table: 'products',
    recordId: id,
    data,
  }));
  await pushInBatches(supervisor, items);
  return listedProducts;
}

/**
 * Plans a visit of `rep` to `store` and submits it through the API, with the lists in `snapshot`
 * and the entries in `answers`. Returns the server's record.
 */
export async function seedSubmittedVisit(
  { supervisor, rep, store },
  { date = getToday(), distanceM = 40, snapshot, answers },
) {
  const visit = await supervisor.createRecord('visits', {
    storeId: store.id,
    repId: rep.id,
    date,
  });
  const { organization } = await rep.request('GET', '/auth/profile');
  const { lat, lng, geofenceM } = store;
  const now = Date.now();
  const at = new Date(now - VISIT_DURATION_MS).toISOString();
  return rep.request('POST', `/visits/${visit.id}/submit`, {
    sentAt: new Date(now).toISOString(),
    submissionRevision: 0,
    date,
    document: {
      ...EMPTY_ANSWERS,
      ...answers,
      configSnapshot: {
        ...EMPTY_SNAPSHOT,
        ...snapshot,
        geofenceM,
        scoreTargets: organization.scoreTargets,
      },
      checkIn: { at, lat, lng, accuracyM: 8, distanceM, isMocked: false },
      checkOutAt: new Date(now).toISOString(),
    },
  });
}
