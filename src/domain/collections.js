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

const MAXIMUM_INSERTION_COUNT = 200;
const collator = new Intl.Collator(undefined, { numeric: true });

/** Returns a sorted copy of `items`, in the locale's order of the text in `keyName`. */
export function sortByText(items, keyName) {
  return [...items].sort((a, b) => collator.compare(a[keyName], b[keyName]));
}

function findInsertionIndex(sortedTexts, text) {
  let low = 0;
  let high = sortedTexts.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (collator.compare(sortedTexts[middle], text) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns a `sortByText` for successive versions of one list. It keeps the order of the last
 * call's texts and inserts the new ones, because each comparison is a native call on Hermes.
 */
export function createTextSorter() {
  let sortedTexts = [];
  return (items, keyName) => {
    const itemsByText = groupBy(items, keyName);
    const knownTexts = new Set(sortedTexts);
    const newTexts = [...itemsByText.keys()].filter(
      text => !knownTexts.has(text),
    );
    if (newTexts.length > MAXIMUM_INSERTION_COUNT) {
      sortedTexts = [...itemsByText.keys()].sort(collator.compare);
    } else {
      sortedTexts = sortedTexts.filter(text => itemsByText.has(text));
      for (const text of newTexts) {
        sortedTexts.splice(findInsertionIndex(sortedTexts, text), 0, text);
      }
    }
    return sortedTexts.flatMap(text => itemsByText.get(text));
  };
}
