import { weakMapMemoize } from '@reduxjs/toolkit';

/** Returns a Map from each item's `keyName` value to the item. */
export function indexBy(items, keyName) {
  const itemsByKey = new Map();
  items.forEach(item => itemsByKey.set(item[keyName], item));
  return itemsByKey;
}

/** Like `indexBy`, but builds one Map for each array. Neither may be mutated afterwards. */
export const getIndex = weakMapMemoize(indexBy);

/** Returns a Map from each `keyName` value to its items, in their order. */
export function groupBy(items, keyName) {
  const groups = new Map();
  for (const item of items) {
    const group = groups.get(item[keyName]);
    if (group) {
      group.push(item);
    } else {
      groups.set(item[keyName], [item]);
    }
  }
  return groups;
}

export function countWhere(items, predicate) {
  return items.filter(predicate).length;
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** Returns a sorted copy of `items`, in the locale's order of the text in `keyName`. */
export function sortByText(items, keyName) {
  return [...items].sort((a, b) => collator.compare(a[keyName], b[keyName]));
}
