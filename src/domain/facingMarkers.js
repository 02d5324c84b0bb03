/**
 * Facings counted on shelf photos. A marker is `{ photoId, productId, x, y }`: `productId` is null
 * for other brands, and `x` and `y` are fractions of the photo's width and height.
 *
 * Each edit of a category's markers sets all of its counts to theirs. A count that differs from
 * the markers was therefore entered by hand, and the document needs no flag for that.
 */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from './collections';
import { setFacings, setShelfTotal } from './shelf';
import {
  findEntry,
  listMarkers,
  removePhoto,
  setMarkers,
} from './visitDocument';

const COORDINATE_STEPS = 10_000;

const roundCoordinate = value =>
  Math.round(value * COORDINATE_STEPS) / COORDINATE_STEPS;

const getCategory = (visitDocument, photoId) =>
  findEntry(visitDocument, 'photos', photoId).ownerKey;

export const listCategoryProducts = weakMapMemoize((configSnapshot, category) =>
  configSnapshot.products.filter(product => product.category === category),
);

const groupByPhoto = weakMapMemoize(markers => groupBy(markers, 'photoId'));

export function listPhotoMarkers(visitDocument, photoId) {
  return groupByPhoto(listMarkers(visitDocument)).get(photoId) ?? [];
}

const countByProduct = weakMapMemoize((markers, photos, category) => {
  const categoryMarkers = photos
    .filter(photo => photo.ownerKey === category)
    .flatMap(photo => groupByPhoto(markers).get(photo.id) ?? []);
  const markersByProduct = groupBy(categoryMarkers, 'productId');
  return {
    totalCount: categoryMarkers.length,
    getCount: productId => markersByProduct.get(productId)?.length ?? 0,
  };
});

/** Returns `{ totalCount, getCount(productId) }` of the markers on all photos of `category`. */
export function countMarkers(visitDocument, category) {
  const markers = listMarkers(visitDocument);
  return countByProduct(markers, visitDocument.photos, category);
}

/**
 * Returns `{ productId, name, enteredCount, markedCount }` for each count of `category` that
 * differs from its markers. The total is last and has no `productId`. A blank counts as 0.
 */
export function listDifferingCounts(visitDocument, category) {
  const { totalCount, getCount } = countMarkers(visitDocument, category);
  const products = listCategoryProducts(visitDocument.configSnapshot, category);
  const total = findEntry(visitDocument, 'shelfTotals', category);
  return [
    ...products.map(({ id, name }) => ({
      productId: id,
      name,
      enteredCount: findEntry(visitDocument, 'shelfEntries', id)?.facings ?? 0,
      markedCount: getCount(id),
    })),
    {
      name: 'Total facings',
      enteredCount: total?.totalFacings ?? 0,
      markedCount: totalCount,
    },
  ].filter(count => count.enteredCount !== count.markedCount);
}

/** Like `listDifferingCounts`, but a category without markers has no changes. */
export const listManualChanges = weakMapMemoize((visitDocument, category) =>
  countMarkers(visitDocument, category).totalCount === 0
    ? []
    : listDifferingCounts(visitDocument, category),
);

/** Returns the markers of a count that was changed by hand, or null. No `productId` is the total. */
export function findOverriddenCount(visitDocument, category, productId) {
  return (
    listManualChanges(visitDocument, category).find(
      change => change.productId === productId,
    )?.markedCount ?? null
  );
}

/** Sets the counts of `category` to its markers. One without markers becomes blank, unless it is 0. */
function fillCounts(visitDocument, category) {
  return listDifferingCounts(visitDocument, category).reduce(
    (editedDocument, { productId, markedCount }) =>
      productId
        ? setFacings(editedDocument, productId, markedCount || null)
        : setShelfTotal(editedDocument, category, markedCount || null),
    visitDocument,
  );
}

export function addMarker(visitDocument, { photoId, productId, x, y }) {
  const markers = [
    ...listMarkers(visitDocument),
    { photoId, productId, x: roundCoordinate(x), y: roundCoordinate(y) },
  ];
  return fillCounts(
    setMarkers(visitDocument, markers),
    getCategory(visitDocument, photoId),
  );
}

/** `marker` is one of the document's own objects. */
export function removeMarker(visitDocument, marker) {
  const markers = listMarkers(visitDocument).filter(other => other !== marker);
  return fillCounts(
    setMarkers(visitDocument, markers),
    getCategory(visitDocument, marker.photoId),
  );
}

/** Returns the marker nearest to `position` on a photo of `size`, if within `maximumDistance`. */
export function findNearestMarker(markers, position, size, maximumDistance) {
  const distances = markers.map(({ x, y }) =>
    Math.hypot((x - position.x) * size.width, (y - position.y) * size.height),
  );
  return markers[distances.indexOf(Math.min(maximumDistance, ...distances))];
}

/** Undoes edits of markers: takes the markers and the shelf's counts from `earlierDocument`. */
export function restoreMarkers(visitDocument, earlierDocument) {
  const { shelfEntries, shelfTotals } = earlierDocument;
  return setMarkers(
    { ...visitDocument, shelfEntries, shelfTotals },
    listMarkers(earlierDocument),
  );
}

/** Returns whether the photo has markers, and so has another photo of its category. */
export function isCountSharedWithOtherPhotos(visitDocument, photoId) {
  const markerCount = listPhotoMarkers(visitDocument, photoId).length;
  return (
    markerCount > 0 &&
    countMarkers(visitDocument, getCategory(visitDocument, photoId))
      .totalCount > markerCount
  );
}

/** Removes a photo. The markers on the category's other photos, if any, become its counts. */
export function removePhotoAndRecount(visitDocument, photoId) {
  const editedDocument = removePhoto(visitDocument, photoId);
  return isCountSharedWithOtherPhotos(visitDocument, photoId)
    ? fillCounts(editedDocument, getCategory(visitDocument, photoId))
    : editedDocument;
}
