import { formatCategory, PLACEMENT_TYPE_LABELS } from './labels';
import { getMarkerOverlay } from './markerOverlay';

export const OWNER_TYPE_LABELS = {
  shelf: 'Shelf',
  planogram: 'Planogram',
  pop: 'POP',
  placement: 'Placement',
  mission: 'Mission',
  form: 'Form',
};

const COORDINATE_DECIMALS = 5;

function getOwnerName({ ownerType, ownerId, ownerKey = null }, visitDocument) {
  const snapshot = visitDocument?.configSnapshot;
  const findOwner = items => items?.find(item => item.id === ownerId);
  switch (ownerType) {
    case 'shelf':
      return ownerKey;
    case 'pop':
      return findOwner(snapshot?.popMaterials)?.name;
    case 'placement':
      return PLACEMENT_TYPE_LABELS[findOwner(visitDocument?.placements)?.type];
    case 'mission':
      return findOwner(snapshot?.missions)?.title;
    case 'form':
      return findOwner(snapshot?.forms)?.fields.find(
        field => field.id === ownerKey,
      )?.label;
    default:
      return undefined;
  }
}

/** Joins a task and its optional `ownerName`, which for a shelf is the category. */
export function formatPhotoLabel(ownerType, ownerName = null) {
  const isCategory = ownerType === 'shelf' && ownerName !== null;
  return [
    OWNER_TYPE_LABELS[ownerType],
    isCategory ? formatCategory(ownerName) : ownerName,
  ]
    .filter(Boolean)
    .join(': ');
}

/** Says what the photos of `owner` show: "POP: Shelf strip", or "POP" without `visitDocument`. */
export function describePhotoOwner(owner, visitDocument) {
  return formatPhotoLabel(owner.ownerType, getOwnerName(owner, visitDocument));
}

/** Returns `photos`, each with the `label` and marker `overlay` that thumbnails and the viewer show. */
export function labelPhotos(photos, visitDocument) {
  return photos.map(photo => ({
    ...photo,
    label: describePhotoOwner(photo, visitDocument),
    overlay: visitDocument ? getMarkerOverlay(visitDocument, photo) : null,
  }));
}

/** Formats a photo's GPS stamp: "45.52310, -122.67650". */
export function formatPhotoPosition({ lat, lng }) {
  return lat === null
    ? 'No location recorded'
    : [lat, lng].map(value => value.toFixed(COORDINATE_DECIMALS)).join(', ');
}

/** Returns the keys of the reference images that a planogram or POP photo is compared with. */
export function listPhotoReferenceKeys(
  { ownerType, ownerId },
  { configSnapshot },
) {
  const itemsByOwnerType = {
    planogram: configSnapshot.planogramItems,
    pop: configSnapshot.popMaterials.filter(({ id }) => id === ownerId),
  };
  const imageKeys = itemsByOwnerType[ownerType]?.map(item => item.refImageKey);
  return [...new Set(imageKeys)].filter(Boolean);
}
