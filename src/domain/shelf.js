import { calculatePercentage, sumOwnFacings } from './scoring';
import { findEntry, setEntry } from './visitDocument';

/** Returns a category's own facings, its total (null while blank) and its share of shelf. */
export function getCategoryShare(visitDocument, category) {
  const { configSnapshot, shelfEntries } = visitDocument;
  const ownFacings = sumOwnFacings(
    configSnapshot.products,
    shelfEntries,
    category,
  );
  const totalFacings =
    findEntry(visitDocument, 'shelfTotals', category)?.totalFacings ?? null;
  return {
    ownFacings,
    totalFacings,
    sharePct: calculatePercentage(ownFacings, totalFacings ?? 0),
  };
}

/** Returns why the category's counts must not be saved, or null. Call it on the edited document. */
export function getShelfTotalError(visitDocument, category) {
  const { ownFacings, totalFacings } = getCategoryShare(
    visitDocument,
    category,
  );
  return totalFacings !== null && ownFacings > totalFacings
    ? `Own facings (${ownFacings}) can’t be more than the total (${totalFacings}).`
    : null;
}

/** A null `totalFacings` clears the total. */
export function setShelfTotal(visitDocument, category, totalFacings) {
  const values = totalFacings === null ? null : { totalFacings };
  return setEntry(visitDocument, 'shelfTotals', category, values);
}

/** Facings above 0 switch "available" on, and removing the last facing switches it off. */
export function setFacings(visitDocument, productId, facings) {
  const entry = findEntry(visitDocument, 'shelfEntries', productId);
  const isAvailableWithoutFacings = Boolean(entry?.available && !entry.facings);
  const available = facings > 0 || isAvailableWithoutFacings;
  const isBlank = facings === null && !available;
  const values = isBlank ? null : { facings, available };
  return setEntry(visitDocument, 'shelfEntries', productId, values);
}

/** An unavailable product has no facings, so switching it off answers them with 0. */
export function setAvailability(visitDocument, productId, available) {
  const entry = findEntry(visitDocument, 'shelfEntries', productId);
  return setEntry(visitDocument, 'shelfEntries', productId, {
    facings: available ? (entry?.facings ?? null) : 0,
    available,
  });
}
