import {
  buildPhoto,
  buildProduct,
  buildVisitDocument,
} from '../../dev/testing/records';
import { describeMissingParts } from './placements';
import { addPhoto, BLANK_PLACEMENT } from './visitDocument';

const placement = { ...BLANK_PLACEMENT, id: 'placement-1' };
const photo = buildPhoto({ ownerType: 'placement', ownerId: placement.id });

test('a blank placement lacks all four parts', () => {
  const visitDocument = buildVisitDocument({ products: [buildProduct()] });

  expect(describeMissingParts(visitDocument, placement)).toBe(
    'Needs type, products, facings and photo',
  );
});

test('a placement needs no product when the visit lists none', () => {
  const visitDocument = buildVisitDocument({}, { photos: [photo] });
  const answers = { type: 'island', facings: 0 };

  expect(
    describeMissingParts(visitDocument, { ...placement, ...answers }),
  ).toBeNull();
});

test('the first photo of a new placement creates it', () => {
  expect(addPhoto(buildVisitDocument(), photo.id, photo)).toMatchObject({
    placements: [placement],
    photos: [photo],
  });
});
