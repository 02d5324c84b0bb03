import { createSelector } from '@reduxjs/toolkit';
import { indexBy } from '../domain/collections';
import { listChecklistItems } from '../domain/configSnapshot';
import { selectRecords, selectSortedRecords } from './recordSelectors';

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

export const selectGroupStores = createSelector(
  [selectStores, selectGroupId],
  (stores, groupId) => stores.filter(store => store.groupId === groupId),
);

/** Returns a group's assortment items, each with its `product`, by product name. */
export const selectAssortment = createSelector(
  [
    state => selectRecords(state, 'assortmentItems'),
    selectProducts,
    selectGroupId,
  ],
  (items, products, groupId) => {
    const itemsByProductId = indexBy(
      items.filter(item => item.groupId === groupId),
      'productId',
    );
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

/** Returns how many stores, listed products and checklist items a group has. */
export function selectGroupCounts(state, groupId) {
  return {
    storeCount: selectGroupStores(state, groupId).length,
    productCount: selectAssortment(state, groupId).length,
    planogramItemCount: selectChecklist(state, groupId, 'planogramItems')
      .length,
    popMaterialCount: selectChecklist(state, groupId, 'popMaterials').length,
  };
}
