const PUSH_BATCH_SIZE = 200;
export const STORE = {
  code: 'S1',
  name: 'Northgate Market',
  address: '214 Alder Street',
  contactName: null,
  contactPhone: null,
  lat: 45.5231,
  lng: -122.6765,
  geofenceM: 150,
};
export const PRODUCT = {
  brand: 'Fizz',
  category: 'Soft drinks',
  isOwnBrand: true,
  suggestedPrice: null,
  priceTolerancePct: 5,
  minStock: 0,
};

/** Returns today's calendar date in UTC, the time zone of the browser and of new organizations. */
export function getToday() {
  return new Date().toISOString().slice(0, 10);
}

export async function pushInBatches(supervisor, items) {
  for (let index = 0; index < items.length; index += PUSH_BATCH_SIZE) {
    await supervisor.push(items.slice(index, index + PUSH_BATCH_SIZE));
  }
}

/**
 * Plans today's visit of `rep` to a new store in a new group, and returns `{ group, store, visit }`.
 * `products` are overrides with a `name`; `planogramItems` and `popMaterials` are names.
 */
export async function seedVisit(
  { supervisor, rep },
  {
    store: storeFields,
    products = [],
    planogramItems = [],
    popMaterials = [],
  } = {},
) {
  const group = await supervisor.createRecord('storeGroups', {
    name: 'Supermarkets',
  });
  const groupId = group.id;
  const store = await supervisor.createRecord('stores', {
    ...STORE,
    groupId,
    ...storeFields,
  });
  const createChecklistItems = (table, fieldName, names) =>
    names.map((name, sortIndex) => ({
      table,
      data: { groupId, [fieldName]: name, refImageKey: null, sortIndex },
    }));
  const items = [
    ...products.map(product => ({
      table: 'products',
      data: { ...PRODUCT, sku: product.name, ...product },
    })),
    ...createChecklistItems('planogramItems', 'text', planogramItems),
    ...createChecklistItems('popMaterials', 'name', popMaterials),
  ];
  await pushInBatches(supervisor, items);
  const visit = await supervisor.createRecord('visits', {
    storeId: store.id,
    repId: rep.id,
    date: getToday(),
  });
  return { group, store, visit };
}
