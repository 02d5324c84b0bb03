/**
 * The number fields of Shelf, Stock and Price Check. A field is
 * `{ id, label, listName, key, valueName, setValue, validate, hasWarning }`:
 * - `listName`, `key` and `valueName` locate its value in a visit document;
 * - `setValue(visitDocument, value)` returns the edited document;
 * - `validate(editedDocument, value)` returns null, or `{ message, isFinal, related? }` for a value
 *   that must not be saved. `isFinal` means that no further digit can make the value valid, and
 *   `related` is the `{ fieldId, message }` to show on a second field;
 * - `hasWarning(value)` tells whether a valid value is flagged.
 */
import { formatCategory } from './labels';
import { comparePrice, convertToCents, getPriceRefusal } from './prices';
import { getShelfTotalError, setFacings, setShelfTotal } from './shelf';
import { findEntry, setPrice, setStockUnits } from './visitDocument';

/** Returns the field's value in `visitDocument`, or null while it is blank. */
export function getFieldValue(visitDocument, { listName, key, valueName }) {
  return findEntry(visitDocument, listName, key)?.[valueName] ?? null;
}

export function createTotalField(category) {
  return {
    id: `total:${category}`,
    label: `${formatCategory(category)} total facings`,
    listName: 'shelfTotals',
    valueName: 'totalFacings',
    key: category,
    setValue: (visitDocument, totalFacings) =>
      setShelfTotal(visitDocument, category, totalFacings),
    validate(editedDocument) {
      const message = getShelfTotalError(editedDocument, category);
      return message && { message, isFinal: false };
    },
    hasWarning: () => false,
  };
}

export function createFacingsField({ id, name, category }) {
  return {
    id: `facings:${id}`,
    label: `${name} facings`,
    listName: 'shelfEntries',
    valueName: 'facings',
    key: id,
    setValue: (visitDocument, facings) =>
      setFacings(visitDocument, id, facings),
    validate(editedDocument) {
      const message = getShelfTotalError(editedDocument, category);
      return (
        message && {
          message: 'It would exceed the total facings.',
          isFinal: true,
          related: { fieldId: createTotalField(category).id, message },
        }
      );
    },
    hasWarning: () => false,
  };
}

export function createUnitsField({ id, name, minStock }) {
  return {
    id: `units:${id}`,
    label: `${name} units`,
    listName: 'stockEntries',
    valueName: 'units',
    key: id,
    setValue: (visitDocument, units) => setStockUnits(visitDocument, id, units),
    validate: () => null,
    hasWarning: units => units < minStock,
  };
}

export function createPriceField(product) {
  return {
    id: `price:${product.id}`,
    label: `${product.name} price`,
    listName: 'priceEntries',
    valueName: 'price',
    key: product.id,
    setValue: (visitDocument, price) =>
      setPrice(visitDocument, product.id, price),
    validate(_editedDocument, price) {
      const message = getPriceRefusal(price, product);
      return message && { message, isFinal: convertToCents(price) > 0 };
    },
    hasWarning: price => !comparePrice(price, product).isInRange,
  };
}
