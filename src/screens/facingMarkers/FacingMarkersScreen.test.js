import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  openCountScreen,
  pressButton,
} from '../../../dev/testing/openCountScreen';
import { buildPhoto, buildProduct } from '../../../dev/testing/records';
import { MAXIMUM_MARKER_COUNT } from '../../api/limits';
import { listDrafts } from '../../database/visitDrafts';
import { getPhotoPath } from '../../domain/filePaths';

const COLA = buildProduct({ name: 'Cola' });
const CATEGORY = COLA.category;
const PHOTO = buildPhoto({ ownerType: 'shelf', ownerKey: CATEGORY });
const OTHER_PHOTO = buildPhoto({ ownerType: 'shelf', ownerKey: CATEGORY });

const buildCounts = (facings, totalFacings) => ({
  shelfEntries: [{ productId: COLA.id, facings, available: true }],
  shelfTotals: [{ category: CATEGORY, totalFacings }],
});
const buildMarkedAnswers = (count, photo = PHOTO) => ({
  ...buildCounts(count, count),
  facingMarkers: Array.from({ length: count }, () => ({
    photoId: photo.id,
    productId: COLA.id,
    x: 0.5,
    y: 0.5,
  })),
});

/**
 * Opens a 4:3 photo in a view of 400 × 500, where it spans y = 100 to 400. Returns a function that
 * reads the stored draft's document, which is undefined until the first edit.
 */
async function openMarkers(answers) {
  const { services, user, visitId } = await openCountScreen(
    'Shelf Share & Availability',
    {
      products: [COLA],
      answers: { photos: [OTHER_PHOTO, PHOTO], ...answers },
    },
  );
  await services.files.writeText(getPhotoPath(user.id, PHOTO.id), 'JPEG');
  await pressButton(/^Count on a photo/);
  await fireEvent(await screen.findByTestId('zoom-view'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 500 } },
  });
  await fireEvent(await screen.findByLabelText('Shelf: Soft drinks'), 'load', {
    nativeEvent: { source: { width: 1600, height: 1200 } },
  });
  const database = await services.openDatabase(`aislemark-${user.id}.sqlite`);
  return async () => (await listDrafts(database))[visitId]?.document;
}

const tapView = (x, y) =>
  act(() =>
    fireGestureHandler(getByGestureTestId('photo-tap'), [
      { state: State.ACTIVE, x, y },
    ]),
  );

test('a tap saves a marker at its position on the photo', async () => {
  const readDraft = await openMarkers();

  await tapView(100, 325);

  expect(await readDraft()).toMatchObject({
    ...buildCounts(1, 1),
    facingMarkers: [
      { photoId: PHOTO.id, productId: COLA.id, x: 0.25, y: 0.75 },
    ],
  });
});

test('a tap beside the photo marks nothing', async () => {
  const readDraft = await openMarkers();

  await tapView(100, 90);

  expect(await readDraft()).toBeUndefined();
});

test('typed counts stay unless the rep agrees to replace them', async () => {
  const readDraft = await openMarkers(buildCounts(6, 40));

  await tapView(100, 325);
  expect(screen.getByText(/Cola: 6\s+Total facings: 40/)).toBeOnTheScreen();
  await pressButton('Keep my counts');

  expect(await readDraft()).toBeUndefined();
});

test('undo brings back the typed counts that a marker replaced', async () => {
  const readDraft = await openMarkers(buildCounts(6, 40));
  await tapView(100, 325);
  await pressButton('Count from markers');
  expect(await readDraft()).toMatchObject(buildCounts(1, 1));

  await pressButton('Undo');

  expect(await readDraft()).toMatchObject(buildCounts(6, 40));
});

test('undo continues into earlier markers, down to blank counts', async () => {
  const readDraft = await openMarkers(buildMarkedAnswers(1));

  await pressButton('Undo');

  expect(await readDraft()).toMatchObject({
    shelfEntries: [],
    shelfTotals: [],
  });
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a marker past the limit of a visit is refused', async () => {
  const readDraft = await openMarkers(
    buildMarkedAnswers(MAXIMUM_MARKER_COUNT - 1, OTHER_PHOTO),
  );

  await tapView(100, 325);
  await tapView(150, 325);

  expect((await readDraft()).facingMarkers).toHaveLength(2000);
  expect(screen.getByText('No more markers fit')).toBeOnTheScreen();
});

test('a tap renders one marker, however many the photo has', async () => {
  await openMarkers(buildMarkedAnswers(200));
  await tapView(100, 325);
  const renderSpy = jest.spyOn(Text.prototype, 'render');

  await tapView(150, 325);

  const letters = renderSpy.mock.contexts.filter(
    ({ props }) => props.children === 'A',
  );
  renderSpy.mockRestore();
  // The new marker, and the symbol in its product's chip.
  expect(letters).toHaveLength(2);
});
