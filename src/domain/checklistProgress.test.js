import {
  buildPhoto,
  buildPlanogramItem,
  buildPopMaterial,
  buildVisitDocument,
} from '../../dev/testing/records';
import {
  findOpenMaterial,
  findSharedImageKey,
  summarizePop,
} from './checklistProgress';
import { setPopPresent } from './visitDocument';

const popMaterials = [buildPopMaterial(), buildPopMaterial()];
const [{ id: materialId }] = popMaterials;

test('POP has no score while its only answer is half given', () => {
  const visitDocument = buildVisitDocument({ popMaterials });

  expect(summarizePop(setPopPresent(visitDocument, materialId, true))).toEqual({
    answeredCount: 0,
    expectedCount: 2,
    compliancePct: null,
  });
});

test('an absent material stays open until it has a photo', () => {
  const visitDocument = setPopPresent(
    buildVisitDocument({ popMaterials }),
    materialId,
    false,
  );
  const photos = [buildPhoto({ ownerType: 'pop', ownerId: materialId })];

  expect(findOpenMaterial(visitDocument)).toBe(popMaterials[0]);
  expect(findOpenMaterial({ ...visitDocument, photos })).toBe(popMaterials[1]);
});

test.each([
  [['a', null, 'a'], 'a'],
  [['a', 'b'], null],
  [[null], null],
])('items with the images %j share %j', (imageKeys, expectedKey) => {
  const items = imageKeys.map(refImageKey =>
    buildPlanogramItem({ refImageKey }),
  );

  expect(findSharedImageKey(items)).toBe(expectedKey);
});
