/** The rules for editing stores, products and store groups. Lists hold no deleted record. */
import { sortByText } from './collections';
import { formatCount } from './formatting';

const COORDINATE_DECIMAL_COUNT = 6;

/** Returns the record other than `id` whose `keyName` text equals `text`, ignoring case. */
function findDuplicate(records, id, keyName, text) {
  const lowercaseText = text.toLowerCase();
  return records.find(
    record =>
      record.id !== id && record[keyName].toLowerCase() === lowercaseText,
  );
}

/** Returns messages by field name, as do the other `find…Errors`. A falsy message is no error. */
export function findStoreErrors(
  { code, lat, lng, groupId },
  id,
  { stores, groups },
) {
  const duplicate = findDuplicate(stores, id, 'code', code);
  return {
    code:
      duplicate &&
      `“${duplicate.name}” already has the code ${duplicate.code}.`,
    lat: lat === null && lng !== null && 'Enter the latitude too.',
    lng: lng === null && lat !== null && 'Enter the longitude too.',
    groupId:
      groupId !== null &&
      !groups.some(group => group.id === groupId) &&
      'This store’s group was deleted. Choose again.',
  };
}

export function findPriceErrors({ suggestedPrice }) {
  return {
    suggestedPrice:
      suggestedPrice !== null &&
      Number(suggestedPrice) === 0 &&
      'Enter a price above 0, or leave this blank.',
  };
}

export function findProductErrors(values, id, products) {
  const duplicate = findDuplicate(products, id, 'sku', values.sku);
  return {
    ...findPriceErrors(values),
    sku:
      duplicate && `“${duplicate.name}” already has the SKU ${duplicate.sku}.`,
  };
}

export function findGroupErrors({ name }, id, groups) {
  const duplicate = findDuplicate(groups, id, 'name', name);
  return {
    name: duplicate && `There is already a group called “${duplicate.name}”.`,
  };
}

/** Rounds `degrees` to about 10 cm. */
export function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** Returns the distinct non-blank texts in the `keyName` field of `records`, sorted. */
export function listDistinctTexts(records, keyName) {
  const recordsByText = new Map(
    records.map(record => [record[keyName], record]),
  );
  recordsByText.delete('');
  return sortByText([...recordsByText.values()], keyName).map(
    record => record[keyName],
  );
}

/** Returns the `sortIndex` that puts a new item after `items`. */
export function getNextSortIndex(items) {
  return Math.max(-1, ...items.map(item => item.sortIndex)) + 1;
}

/** Returns the `{ id, sortIndex }` changes that move `items[index]` by `offset` positions. */
export function moveChecklistItem(items, index, offset) {
  const reorderedItems = items.filter(item => item !== items[index]);
  reorderedItems.splice(index + offset, 0, items[index]);
  return reorderedItems.flatMap(({ id, sortIndex }, newIndex) =>
    sortIndex === newIndex ? [] : [{ id, sortIndex: newIndex }],
  );
}

const joinSentences = sentences => sentences.filter(Boolean).join(' ');

export function describeStoreDeletion(plannedVisitCount) {
  return joinSentences([
    plannedVisitCount > 0 &&
      `Its ${formatCount(plannedVisitCount, 'planned visit')} will be deleted too.`,
    'Any open missions there are deleted. Past visits stay in your reports.',
  ]);
}

/** `assortments` are the `{ groupName, productCount }` of the assortments that list the product. */
export function describeProductDeletion(assortments) {
  return joinSentences([
    assortments.length > 0
      ? `It leaves ${formatCount(assortments.length, 'assortment')}, and reps won’t see it on new visits.`
      : 'Reps won’t see it on new visits.',
    ...assortments
      .filter(({ productCount }) => productCount === 1)
      .map(({ groupName }) => `“${groupName}” will then list all products.`),
    'Any open missions for it are deleted. Past visits stay in your reports.',
  ]);
}

export function describeGroupDeletion({
  storeCount,
  productCount,
  planogramItemCount,
  popMaterialCount,
  formCount,
}) {
  const deletedParts = [
    productCount > 0 &&
      `an assortment of ${formatCount(productCount, 'product')}`,
    planogramItemCount > 0 && formatCount(planogramItemCount, 'planogram item'),
    popMaterialCount > 0 && formatCount(popMaterialCount, 'POP material'),
  ].filter(Boolean);
  return joinSentences([
    storeCount > 0
      ? `Its ${formatCount(storeCount, 'store')} will stay, without a group.`
      : 'It has no stores.',
    deletedParts.length > 0 && `Deleted with it: ${deletedParts.join(', ')}.`,
    formCount > 0 &&
      `${formatCount(formCount, 'form')} will no longer go to this group.`,
  ]);
}

export function describeAssortmentRemoval(remainingProductCount) {
  return joinSentences([
    remainingProductCount > 0
      ? `Reps will check the other ${formatCount(remainingProductCount, 'product')} in this group’s stores.`
      : 'The assortment will be empty, so reps will check all products in this group’s stores.',
    'Any group price or minimum is removed too. Your product list doesn’t change.',
  ]);
}
