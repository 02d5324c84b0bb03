import { hasPhoto } from './visitDocument';

export function listPlacementProducts({ configSnapshot }, { productIds }) {
  return configSnapshot.products.filter(({ id }) => productIds.includes(id));
}

/** Returns which of 'type', 'products', 'facings' and 'photo' the placement lacks, in that order. */
export function listMissingParts(visitDocument, placement) {
  const hasListedProducts = visitDocument.configSnapshot.products.length > 0;
  return [
    placement.type === null && 'type',
    hasListedProducts && placement.productIds.length === 0 && 'products',
    placement.facings === null && 'facings',
    !hasPhoto(visitDocument, { ownerId: placement.id }) && 'photo',
  ].filter(Boolean);
}

/** Returns "Needs facings and photo", or null for a complete placement. */
export function describeMissingParts(visitDocument, placement) {
  const parts = listMissingParts(visitDocument, placement);
  if (parts.length === 0) {
    return null;
  }
  const leadingText = parts.slice(0, -1).join(', ');
  return `Needs ${leadingText && `${leadingText} and `}${parts.at(-1)}`;
}
