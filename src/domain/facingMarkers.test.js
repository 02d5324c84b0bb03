import {
  buildPhoto,
  buildProduct,
  buildVisitDocument,
} from '../../dev/testing/records';
import { listShelfRows } from './answerRows';
import { listAnswerSections } from './answerSections';
import {
  addMarker,
  findNearestMarker,
  listDifferingCounts,
  listManualChanges,
  removeMarker,
  removePhotoAndRecount,
  restoreMarkers,
} from './facingMarkers';
import {
  buildThumbnailMarkers,
  formatLetter,
  getMarkerOverlay,
} from './markerOverlay';
import {
  getCategoryShare,
  setAvailability,
  setFacings,
  setShelfTotal,
} from './shelf';
import { findEntry, removePhoto } from './visitDocument';

const CATEGORY = 'Soft drinks';
const RIVAL = buildProduct({ sku: 'R', name: 'Rival', isOwnBrand: false });
const COLA = buildProduct({ sku: 'C', name: 'Cola' });
const LIME = buildProduct({ sku: 'L', name: 'Lime' });
const WATER = buildProduct({ sku: 'W', name: 'Water', category: 'Water' });
const buildShelfPhoto = ownerKey =>
  buildPhoto({ ownerType: 'shelf', ownerKey });
const LEFT_PHOTO = buildShelfPhoto(CATEGORY);
const RIGHT_PHOTO = buildShelfPhoto(CATEGORY);
const WATER_PHOTO = buildShelfPhoto('Water');
const BLANK = buildVisitDocument(
  { products: [RIVAL, COLA, LIME, WATER] },
  { photos: [LEFT_PHOTO, RIGHT_PHOTO, WATER_PHOTO] },
);

/** Adds one marker for each of `products`, where null is other brands. */
const addMarkers = (visitDocument, products, photo = LEFT_PHOTO) =>
  products.reduce(
    (editedDocument, product) =>
      addMarker(editedDocument, {
        photoId: photo.id,
        productId: product?.id ?? null,
        x: 0.25,
        y: 0.5,
      }),
    visitDocument,
  );
const getEntry = (visitDocument, product) =>
  findEntry(visitDocument, 'shelfEntries', product.id);

const MARKED = addMarkers(BLANK, [
  COLA,
  COLA,
  COLA,
  RIVAL,
  RIVAL,
  null,
  null,
  null,
]);
const MARKED_TWICE = addMarkers(MARKED, [COLA, null], RIGHT_PHOTO);

describe('counting', () => {
  test('3 own, 2 competitor and 3 other markers give 3 of 8', () => {
    expect(getCategoryShare(MARKED, CATEGORY)).toEqual({
      ownFacings: 3,
      totalFacings: 8,
      sharePct: 37.5,
    });
  });

  test('a marked product is available, and an unmarked one stays blank', () => {
    expect(MARKED.shelfEntries).toEqual([
      { productId: COLA.id, facings: 3, available: true },
      { productId: RIVAL.id, facings: 2, available: true },
    ]);
  });

  test('the photos of a category add up', () => {
    expect(getCategoryShare(MARKED_TWICE, CATEGORY).sharePct).toBe(40);
  });

  test('each category counts only its own photos', () => {
    const visitDocument = addMarkers(MARKED, [WATER, null], WATER_PHOTO);

    expect(visitDocument.shelfTotals).toEqual([
      { category: CATEGORY, totalFacings: 8 },
      { category: 'Water', totalFacings: 2 },
    ]);
  });

  test('a position is stored to four decimals', () => {
    const marker = { photoId: LEFT_PHOTO.id, productId: null, x: 1 / 3, y: 1 };

    expect(addMarker(BLANK, marker).facingMarkers).toEqual([
      { ...marker, x: 0.3333 },
    ]);
  });

  test('removing the last marker leaves blanks, not zeros', () => {
    const visitDocument = addMarkers(BLANK, [COLA]);

    expect(
      removeMarker(visitDocument, visitDocument.facingMarkers[0]),
    ).toStrictEqual(BLANK);
  });

  test('a product that is marked absent stays so', () => {
    const visitDocument = addMarkers(setAvailability(BLANK, LIME.id, false), [
      COLA,
    ]);

    expect(getEntry(visitDocument, LIME)).toMatchObject({
      facings: 0,
      available: false,
    });
  });
});

describe('finding a marker', () => {
  const MARKERS = [
    { x: 0.5, y: 0.54 },
    { x: 0.53, y: 0.5 },
  ];
  const CENTER = { x: 0.5, y: 0.5 };

  test('distances are in points: 4% of 200 is nearer than 3% of 400', () => {
    expect(
      findNearestMarker(MARKERS, CENTER, { width: 400, height: 200 }, 22),
    ).toBe(MARKERS[0]);
  });

  test('zoomed three times, both are out of reach', () => {
    expect(
      findNearestMarker(MARKERS, CENTER, { width: 1200, height: 600 }, 22),
    ).toBeUndefined();
  });
});

describe('typed counts', () => {
  const TYPED = setShelfTotal(setFacings(BLANK, LIME.id, 6), CATEGORY, 40);

  test('they are listed before markers replace them', () => {
    expect(listDifferingCounts(TYPED, CATEGORY)).toEqual([
      { productId: LIME.id, name: 'Lime', enteredCount: 6, markedCount: 0 },
      { name: 'Total facings', enteredCount: 40, markedCount: 0 },
    ]);
  });

  test('they are no change by hand while the category has no marker', () => {
    expect(listManualChanges(TYPED, CATEGORY)).toEqual([]);
  });

  test('own facings do not exceed the total of the first marker', () => {
    expect(getCategoryShare(addMarkers(TYPED, [null]), CATEGORY)).toMatchObject(
      { ownFacings: 0, totalFacings: 1 },
    );
  });

  test('undo restores them', () => {
    expect(restoreMarkers(addMarkers(TYPED, [COLA]), TYPED)).toStrictEqual(
      TYPED,
    );
  });
});

describe('changes by hand', () => {
  const listChipLabels = visitDocument =>
    listShelfRows(visitDocument)
      .filter(row => row.overrideChip)
      .map(row => [row.title, row.overrideChip.label]);

  test('counts that equal the markers have no chip', () => {
    expect(listChipLabels(MARKED)).toEqual([]);
  });

  test.each([
    ['Cola', 3, setFacings(MARKED, COLA.id, 4)],
    ['Cola', 3, setFacings(MARKED, COLA.id, null)],
    ['Lime', 0, setFacings(MARKED, LIME.id, 2)],
    ['Rival', 2, setAvailability(MARKED, RIVAL.id, false)],
    [CATEGORY, 8, setShelfTotal(MARKED, CATEGORY, 5)],
  ])('%s says that %d were marked', (title, markedCount, visitDocument) => {
    expect(listChipLabels(visitDocument)).toEqual([
      [title, `Changed by hand · ${markedCount} marked`],
    ]);
  });

  test('the summary of the task counts them', () => {
    const [section] = listAnswerSections(setShelfTotal(MARKED, CATEGORY, 5));

    expect(section.summary).toMatch(/ · 1 count changed by hand$/);
  });
});

describe('removing a photo', () => {
  test('the other marked photos become the count', () => {
    const visitDocument = removePhotoAndRecount(MARKED_TWICE, LEFT_PHOTO.id);

    expect(getCategoryShare(visitDocument, CATEGORY).sharePct).toBe(50);
    expect(getEntry(visitDocument, RIVAL)).toBeUndefined();
  });

  test('the counts of the only marked photo stay', () => {
    const visitDocument = removePhotoAndRecount(MARKED, LEFT_PHOTO.id);

    expect(visitDocument).not.toHaveProperty('facingMarkers');
    expect(getCategoryShare(visitDocument, CATEGORY).sharePct).toBe(37.5);
  });

  test('an unmarked photo leaves a change by hand alone', () => {
    const changedDocument = setFacings(MARKED, COLA.id, 4);

    const visitDocument = removePhotoAndRecount(
      changedDocument,
      RIGHT_PHOTO.id,
    );

    expect(getEntry(visitDocument, COLA).facings).toBe(4);
  });

  test('without a recount, only its markers leave', () => {
    const visitDocument = removePhoto(MARKED_TWICE, LEFT_PHOTO.id);

    expect(visitDocument.facingMarkers).toHaveLength(2);
    expect(getCategoryShare(visitDocument, CATEGORY).sharePct).toBe(40);
  });
});

describe('the overlay', () => {
  test('a photo without markers has none', () => {
    expect(getMarkerOverlay(MARKED, RIGHT_PHOTO)).toBeNull();
  });

  test('the legend counts this photo, own brands first', () => {
    const { legend } = getMarkerOverlay(MARKED_TWICE, LEFT_PHOTO);

    expect(
      legend.map(({ kind, count }) => [kind.letter, kind.name, count]),
    ).toEqual([
      ['B', 'Cola', 3],
      ['A', 'Rival', 2],
      ['', 'Other brands', 3],
    ]);
  });

  test('the share is the one that the visit reports', () => {
    const visitDocument = setFacings(MARKED_TWICE, COLA.id, 5);

    expect(getMarkerOverlay(visitDocument, RIGHT_PHOTO)).toMatchObject({
      title: '50% share of shelf',
      details: '5 own of 10 facings, 2 on this photo',
      changes: [{ label: 'Cola changed by hand from 4 to 5' }],
    });
  });

  test('letters continue after Z', () => {
    expect([0, 25, 26, 27, 701, 702].map(formatLetter)).toEqual(
      'A Z AA AB ZZ AAA'.split(' '),
    );
  });

  test('a thumbnail draws own brands as circles and the rest as squares', () => {
    const visitDocument = addMarkers(BLANK, [COLA, RIVAL]);
    const { markers } = getMarkerOverlay(visitDocument, LEFT_PHOTO);

    expect(buildThumbnailMarkers(markers, { width: 400, height: 180 })).toEqual(
      {
        viewBox: '0 0 400 180',
        strokeWidth: 1,
        ownPath: 'M96 90a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z',
        otherPath: 'M96 90v-4h8v8h-8z',
      },
    );
  });
});
