/** The live totals of Shelf, Stock and Price Check. */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getIndex } from './collections';
import { listCategories, listMustStockProducts } from './configSnapshot';
import { formatCategory } from './labels';
import { scorePrices, scoreStock } from './scoring';
import { describeRemainder, listProductsWithoutPrice } from './tasks';
import { findEntry, hasPhoto } from './visitDocument';

/** Returns a Map from each category to its `{ countedCount, listedCount }` of products. */
export const countCategoryProducts = weakMapMemoize(
  ({ configSnapshot, shelfEntries }) => {
    const entries = getIndex(shelfEntries, 'productId');
    const counts = new Map();
    for (const { id, category } of configSnapshot.products) {
      const count = counts.get(category) ?? { countedCount: 0, listedCount: 0 };
      count.listedCount += 1;
      if ((entries.get(id)?.facings ?? null) !== null) {
        count.countedCount += 1;
      }
      counts.set(category, count);
    }
    return counts;
  },
);

function describeBlankFields(visitDocument, category) {
  const { countedCount, listedCount } =
    countCategoryProducts(visitDocument).get(category);
  return findEntry(visitDocument, 'shelfTotals', category)
    ? describeRemainder(listedCount - countedCount, 'product', 'count')
    : 'Enter the total facings';
}

/** One shelf photo serves all categories. */
function describeCategoryRemainder(visitDocument, category) {
  return (
    describeBlankFields(visitDocument, category) ??
    (hasPhoto(visitDocument, { ownerType: 'shelf' })
      ? null
      : 'Take a shelf photo')
  );
}

/** Returns the category to continue with once nothing is left in `category`, or undefined. */
export function findNextOpenCategory(visitDocument, category) {
  return describeCategoryRemainder(visitDocument, category) === null
    ? findOpenCategory(visitDocument)
    : undefined;
}

/** Returns what is left to do, in `category` first, or null when the whole task is done. */
export function describeShelfRemainder(visitDocument, category) {
  const openCategory = findNextOpenCategory(visitDocument, category);
  return openCategory === undefined
    ? describeCategoryRemainder(visitDocument, category)
    : `Finish ${formatCategory(openCategory)}`;
}

/** Returns the first category that has a blank field, or undefined. */
export function findOpenCategory(visitDocument) {
  return listCategories(visitDocument.configSnapshot).find(
    category => describeBlankFields(visitDocument, category) !== null,
  );
}

/** `compliancePct` is null until a product is counted. */
export function summarizeStock({ configSnapshot, stockEntries }) {
  const { products } = configSnapshot;
  return {
    answeredCount: stockEntries.length,
    expectedCount: listMustStockProducts(configSnapshot).length,
    compliancePct:
      stockEntries.length === 0 ? null : scoreStock({ products, stockEntries }),
  };
}

/** `expectedCount` leaves out the unavailable products that have no price. */
export function summarizePrices(visitDocument) {
  const { configSnapshot, priceEntries } = visitDocument;
  return {
    answeredCount: priceEntries.length,
    expectedCount:
      priceEntries.length + listProductsWithoutPrice(visitDocument).length,
    compliancePct: scorePrices({
      products: configSnapshot.products,
      priceEntries,
    }),
  };
}
