/** What the app and the portal show of a photo's facing markers. */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy, indexBy } from './collections';
import {
  countMarkers,
  isCountSharedWithOtherPhotos,
  listCategoryProducts,
  listManualChanges,
  listPhotoMarkers,
} from './facingMarkers';
import { formatCount, formatNumber, formatPercent } from './formatting';
import { getCategoryShare } from './shelf';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const THUMBNAIL_RADIUS_DIVISOR = 45;
const MAXIMUM_NAMED_COUNTS = 5;

export const OTHER_BRANDS = {
  productId: null,
  name: 'Other brands',
  letter: '',
  isOwnBrand: false,
};

/** Returns A to Z, then AA, AB and so on. A number would read as a count. */
export function formatLetter(index) {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatLetter(prefixIndex);
  return prefix + LETTERS[index % LETTERS.length];
}

/** Returns the kinds of marker for the products of `category`, in the form of OTHER_BRANDS. */
export const listProductKinds = weakMapMemoize((configSnapshot, category) =>
  listCategoryProducts(configSnapshot, category).map(
    ({ id, name, isOwnBrand }, index) => ({
      productId: id,
      name,
      letter: formatLetter(index),
      isOwnBrand,
    }),
  ),
);

export function describeBrand({ productId, isOwnBrand }) {
  if (productId === null) {
    return 'Not listed';
  }
  return isOwnBrand ? 'Own' : 'Competitor';
}

/** Returns "10 own of 40 facings" for the result of `getCategoryShare`. */
export function describeShare({ ownFacings, totalFacings }) {
  return totalFacings === null
    ? 'No total entered'
    : `${formatNumber(ownFacings)} own of ${formatCount(totalFacings, 'facing')}`;
}

export function describeLegendItem({ kind, count }) {
  return `${kind.name}, ${describeBrand(kind)}, ${formatCount(count, 'facing')}`;
}

/** Adds the number of a photo's markers, if it has any, to its `label`. */
export function describeMarkedPhoto(label, markerCount) {
  return markerCount
    ? `${label}, ${formatCount(markerCount, 'facing')} marked`
    : label;
}

export function describeChangeCount(changeCount) {
  return `${formatCount(changeCount, 'count')} changed by hand`;
}

const createWarningChip = label => ({
  label,
  tone: 'warning',
  icon: 'pencil-outline',
});

/** Returns the Chip props of a count that differs from its `markedCount`. */
export function createOverrideChip(markedCount) {
  return createWarningChip(
    `Changed by hand · ${formatNumber(markedCount)} marked`,
  );
}

function createChangeChip({ name, enteredCount, markedCount }) {
  return createWarningChip(
    `${name} changed by hand from ${formatNumber(markedCount)} to ${formatNumber(enteredCount)}`,
  );
}

/** Says which `counts` of `listDifferingCounts` the markers would replace. */
export function describeReplacement(counts) {
  const lines = counts
    .slice(0, MAXIMUM_NAMED_COUNTS)
    .map(({ name, enteredCount }) => `${name}: ${formatNumber(enteredCount)}`);
  if (counts.length > lines.length) {
    lines.push(`and ${formatNumber(counts.length - lines.length)} more`);
  }
  return `The markers will replace what you entered by hand:\n\n${lines.join('\n')}`;
}

/** Says what `removePhotoAndRecount` does to the counts, or returns '' for an unmarked photo. */
export function describeMarkerRemoval(visitDocument, photo) {
  const markerCount = listPhotoMarkers(visitDocument, photo.id).length;
  if (markerCount === 0) {
    return '';
  }
  const removal = `You lose its ${formatCount(markerCount, 'marker')}.`;
  if (!isCountSharedWithOtherPhotos(visitDocument, photo.id)) {
    return `${removal} The counts stay as they are.`;
  }
  return listManualChanges(visitDocument, photo.ownerKey).length > 0
    ? `${removal} The markers on the other photos become the counts, and replace your changes by hand.`
    : `${removal} The markers on the other photos become the counts.`;
}

/**
 * Returns null for a photo without markers, or `{ markers, legend, title, details, changes }`.
 * A marker is `{ x, y, kind }`, and `legend` has the photo's `{ kind, count }`, own brands first.
 * The rest is about its category, and `changes` are chips.
 */
export const getMarkerOverlay = weakMapMemoize((visitDocument, photo) => {
  const photoMarkers = listPhotoMarkers(visitDocument, photo.id);
  if (photoMarkers.length === 0) {
    return null;
  }
  const category = photo.ownerKey;
  const kinds = [
    ...listProductKinds(visitDocument.configSnapshot, category),
    OTHER_BRANDS,
  ];
  const kindsById = indexBy(kinds, 'productId');
  // The server checks a marker's product at submit, and stores a check-out as it is.
  const markers = photoMarkers
    .map(({ x, y, productId }) => ({ x, y, kind: kindsById.get(productId) }))
    .filter(marker => marker.kind);
  const markersByKind = groupBy(markers, 'kind');
  const legend = kinds
    .filter(kind => markersByKind.has(kind))
    .map(kind => ({ kind, count: markersByKind.get(kind).length }));
  const share = getCategoryShare(visitDocument, category);
  const isOnlyPhoto =
    countMarkers(visitDocument, category).totalCount === markers.length;
  return {
    markers,
    legend: [
      ...legend.filter(({ kind }) => kind.isOwnBrand),
      ...legend.filter(({ kind }) => !kind.isOwnBrand),
    ],
    title: `${formatPercent(share.sharePct)} share of shelf`,
    details: isOnlyPhoto
      ? describeShare(share)
      : `${describeShare(share)}, ${formatNumber(markers.length)} on this photo`,
    changes: listManualChanges(visitDocument, category).map(createChangeChip),
  };
});

/** Returns the SVG attributes that draw `markers` as circles and squares over an image of a size. */
export function buildThumbnailMarkers(markers, { width, height }) {
  const radius = Math.ceil(Math.min(width, height) / THUMBNAIL_RADIUS_DIVISOR);
  const side = 2 * radius;
  const arc = `a${radius} ${radius} 0 1 0`;
  const buildPath = (isOwnBrand, outline) =>
    markers
      .filter(({ kind }) => kind.isOwnBrand === isOwnBrand)
      .map(
        ({ x, y }) =>
          `M${Math.round(x * width) - radius} ${Math.round(y * height)}${outline}`,
      )
      .join('');
  return {
    viewBox: `0 0 ${width} ${height}`,
    strokeWidth: radius / 4,
    ownPath: buildPath(true, `${arc} ${side} 0${arc} ${-side} 0z`),
    otherPath: buildPath(false, `v${-radius}h${side}v${side}h${-side}z`),
  };
}
