/** Pure edits of a visit document. Each returns a new document and keeps unchanged entries. */
import { getIndex } from './collections';

export function createVisitDocument(configSnapshot, checkIn) {
  return {
    configSnapshot,
    checkIn,
    checkOutAt: null,
    shelfEntries: [],
    shelfTotals: [],
    stockEntries: [],
    priceEntries: [],
    planogramAnswers: [],
    popAnswers: [],
    placements: [],
    formResponses: [],
    missionAnswers: [],
    photos: [],
  };
}

const KEY_NAMES = {
  shelfEntries: 'productId',
  shelfTotals: 'category',
  stockEntries: 'productId',
  priceEntries: 'productId',
  planogramAnswers: 'itemId',
  popAnswers: 'materialId',
  placements: 'id',
  formResponses: 'formId',
  missionAnswers: 'missionId',
  photos: 'id',
};

/** Returns the entry of `listName` whose product, item or other key is `key`, or undefined. */
export function findEntry(visitDocument, listName, key) {
  return getIndex(visitDocument[listName], KEY_NAMES[listName]).get(key);
}

/** Sets the entry with `key` to `values`, or removes it when `values` is null. */
export function setEntry(visitDocument, listName, key, values) {
  const keyName = KEY_NAMES[listName];
  const entries = [...visitDocument[listName]];
  const index = entries.findIndex(entry => entry[keyName] === key);
  const replacements = values === null ? [] : [{ [keyName]: key, ...values }];
  entries.splice(index === -1 ? entries.length : index, 1, ...replacements);
  return { ...visitDocument, [listName]: entries };
}

/** A null `units` clears the entry, because blank is not zero. */
export function setStockUnits(visitDocument, productId, units) {
  const values = units === null ? null : { units };
  return setEntry(visitDocument, 'stockEntries', productId, values);
}

/** `price` is a decimal string that getPriceRefusal accepts, or null to clear the entry. */
export function setPrice(visitDocument, productId, price) {
  const values = price === null ? null : { price };
  return setEntry(visitDocument, 'priceEntries', productId, values);
}

export function setPlanogramAnswer(visitDocument, itemId, compliant) {
  return setEntry(visitDocument, 'planogramAnswers', itemId, { compliant });
}

/** Absent material cannot be correct. Present material needs its own answer to that. */
export function setPopPresent(visitDocument, materialId, present) {
  const answer = findEntry(visitDocument, 'popAnswers', materialId);
  if (answer?.present === present) {
    return visitDocument;
  }
  return setEntry(visitDocument, 'popAnswers', materialId, {
    present,
    correct: present ? null : false,
  });
}

export function setPopCorrect(visitDocument, materialId, correct) {
  return setEntry(visitDocument, 'popAnswers', materialId, {
    present: true,
    correct,
  });
}

export const BLANK_PLACEMENT = { type: null, productIds: [], facings: null };

/** Creates the placement or applies `changes` to it. */
export function updatePlacement(visitDocument, placementId, changes) {
  return setEntry(visitDocument, 'placements', placementId, {
    ...BLANK_PLACEMENT,
    ...findEntry(visitDocument, 'placements', placementId),
    ...changes,
  });
}

export function removePlacement(visitDocument, placementId) {
  return {
    ...setEntry(visitDocument, 'placements', placementId, null),
    photos: visitDocument.photos.filter(photo => photo.ownerId !== placementId),
  };
}

export function updateMissionAnswer(visitDocument, missionId, changes) {
  return setEntry(visitDocument, 'missionAnswers', missionId, {
    done: false,
    note: '',
    ...findEntry(visitDocument, 'missionAnswers', missionId),
    ...changes,
  });
}

/** The photo of a new placement creates it, so that no photo lacks its owner. */
export function addPhoto(visitDocument, photoId, photo) {
  const editedDocument = setEntry(visitDocument, 'photos', photoId, photo);
  return photo.ownerType === 'placement'
    ? updatePlacement(editedDocument, photo.ownerId, {})
    : editedDocument;
}

const NO_MARKERS = [];

export function listMarkers(visitDocument) {
  return visitDocument.facingMarkers ?? NO_MARKERS;
}

/** A document without markers omits the list, as the server's copy does. */
export function setMarkers(visitDocument, markers) {
  const editedDocument = { ...visitDocument, facingMarkers: markers };
  if (markers.length === 0) {
    delete editedDocument.facingMarkers;
  }
  return editedDocument;
}

/** Removes a photo with its facing markers, and keeps the counts. */
export function removePhoto(visitDocument, photoId) {
  return setMarkers(
    setEntry(visitDocument, 'photos', photoId, null),
    listMarkers(visitDocument).filter(marker => marker.photoId !== photoId),
  );
}

/** Returns the photos that match each given field of `{ ownerType, ownerId, ownerKey }`. */
export function listPhotos(visitDocument, owner) {
  const conditions = Object.entries(owner);
  return visitDocument.photos.filter(photo =>
    conditions.every(([name, value]) => photo[name] === value),
  );
}

export function hasPhoto(visitDocument, owner) {
  return listPhotos(visitDocument, owner).length > 0;
}
