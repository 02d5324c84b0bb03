import { createSelector } from '@reduxjs/toolkit';
import { countWhere, getIndex, groupBy, indexBy } from '../domain/collections';
import { listChecklistItems } from '../domain/configSnapshot';
import { selectRecords, selectSortedRecords } from './recordSelectors';

const NO_RECORDS = [];

export const selectStores = state =>
  selectSortedRecords(state, 'stores', 'name');
export const selectProducts = state =>
  selectSortedRecords(state, 'products', 'name');
export const selectGroups = state =>
  selectSortedRecords(state, 'storeGroups', 'name');

const selectGroupId = (_state, groupId) => groupId;

/** Returns the groups as select options, followed by "No group" with the value null. */
export const selectGroupOptions = createSelector([selectGroups], groups => [
  ...groups.map(({ id, name }) => ({ value: id, label: name })),
  { value: null, label: 'No group' },
]);

const selectRecordsByGroupId = createSelector([selectRecords], records =>
  groupBy(records, 'groupId'),
);

/** Returns a group's records of `table`, in no particular order. */
const selectGroupRecords = (state, groupId, table) =>
  selectRecordsByGroupId(state, table).get(groupId) ?? NO_RECORDS;

export const selectGroupStores = createSelector(
  [selectStores, selectGroupId],
  (stores, groupId) => stores.filter(store => store.groupId === groupId),
);

/** Returns a group's assortment items, each with its `product`, by product name. */
export const selectAssortment = createSelector(
  [
    (state, groupId) => selectGroupRecords(state, groupId, 'assortmentItems'),
    selectProducts,
  ],
  (items, products) => {
    const itemsByProductId = indexBy(items, 'productId');
    return products
      .filter(product => itemsByProductId.has(product.id))
      .map(product => ({ ...itemsByProductId.get(product.id), product }));
  },
);

/** Returns a group's items of `table`, 'planogramItems' or 'popMaterials', in order. */
export const selectChecklist = createSelector(
  [selectGroupId, (state, _groupId, table) => selectRecords(state, table)],
  listChecklistItems,
);

const selectListedProductCount = createSelector(
  [
    (state, groupId) => selectGroupRecords(state, groupId, 'assortmentItems'),
    state => selectRecords(state, 'products'),
  ],
  (items, products) =>
    countWhere([...indexBy(items, 'productId').keys()], productId =>
      getIndex(products, 'id').has(productId),
    ),
);

/** Returns how many stores, listed products and checklist items a group has. */
export function selectGroupCounts(state, groupId) {
  const countRecords = table =>
    selectGroupRecords(state, groupId, table).length;
  return {
    storeCount: countRecords('stores'),
    productCount: selectListedProductCount(state, groupId),
    planogramItemCount: countRecords('planogramItems'),
    popMaterialCount: countRecords('popMaterials'),
  };
}
