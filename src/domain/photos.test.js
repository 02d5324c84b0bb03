import { listPhotoReferenceKeys } from './photos';

const configSnapshot = {
  planogramItems: ['eye-level', null, 'eye-level', 'bottom'].map(
    refImageKey => ({ refImageKey }),
  ),
  popMaterials: [
    { id: 'strip', refImageKey: 'strip-image' },
    { id: 'card', refImageKey: 'card-image' },
  ],
};

test.each([
  [{ ownerType: 'planogram' }, ['eye-level', 'bottom']],
  [{ ownerType: 'pop', ownerId: 'card' }, ['card-image']],
  [{ ownerType: 'shelf' }, []],
])('the reference images of %p are %p', (photo, expected) => {
  expect(listPhotoReferenceKeys(photo, { configSnapshot })).toEqual(expected);
});
