import { getNumberInput, SHELF_TITLE } from './support/countSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  createTouchscreen,
  getMarkers,
  locateMarkers,
  openMarkers,
  openShelf,
  pickProduct,
  startMarking,
  tapPhoto,
  waitForPhoto,
} from './support/markerSteps.mjs';
import { expectAccessible } from './support/portal.mjs';
import {
  openStoreReport,
  openVisitReport,
  showAnswers,
} from './support/reportSteps.mjs';
import {
  capturePhoto,
  finishTask,
  getThumbnails,
} from './support/taskSteps.mjs';
import {
  checkOut,
  getButton,
  openTab,
  openTask,
  openVisit,
  submitVisit,
} from './support/visitSteps.mjs';

const PRODUCTS = [{ name: 'Cola' }, { name: 'Rival', isOwnBrand: false }];
// The camera stand-in takes photos of 1,200 × 1,600 pixels.
const PHOTO_ASPECT_RATIO = 0.75;
const EXPECTED_POSITIONS = [
  [10, 20],
  [20, 20],
  [45, 55],
  [80, 90],
  [90, 90],
];
const CHANGE = 'Cola changed by hand from 2 to 3';

/** Returns the box of the photo that `object-fit: contain` centers in the wider `element`. */
async function measurePhoto(element) {
  const box = await element.boundingBox();
  const width = box.height * PHOTO_ASPECT_RATIO;
  return { ...box, x: box.x + (box.width - width) / 2, width };
}

const closeMarkers = page => getButton(page, 'Close').click();

async function expectMarkersInViewer(page) {
  await getThumbnails(page).last().click();
  await expect(getMarkers(page)).toHaveCount(EXPECTED_POSITIONS.length);
  const photoBox = await page.getByTestId('facing-markers').boundingBox();
  expect(await locateMarkers(page, photoBox)).toEqual(EXPECTED_POSITIONS);
  await expect(page.getByText('60% share of shelf')).toBeVisible();
  await expect(page.getByText(CHANGE)).toBeVisible();
  await expect(getButton(page, 'Edit markers')).toHaveCount(0);
}

test('facing markers: counted offline, then checked by a supervisor on phone and portal', async ({
  supervisor,
  rep,
  openPhone,
  openPortal,
}) => {
  test.slow();
  const { phone, store, visit } = await openShelf(
    { supervisor, rep, openPhone },
    PRODUCTS,
  );
  const { page, device } = phone;
  await device.setAirplaneMode(true);

  await test.step('mark, zoom, undo and erase', async () => {
    await startMarking(page);
    await tapPhoto(page, [
      [0.1, 0.2],
      [0.2, 0.2],
      [0.3, 0.2],
      [0.6, 0.2],
    ]);
    await getButton(page, 'Undo').click();
    await page.getByRole('switch', { name: 'Erase' }).click();
    await tapPhoto(page, [[0.31, 0.21]]);
    await expect(getMarkers(page)).toHaveCount(2);

    await pickProduct(page, 'Rival');
    await getButton(page, 'Zoom in').click();
    await page.mouse.move(200, 300);
    await page.mouse.down();
    await page.mouse.move(260, 240, { steps: 5 });
    await page.mouse.up();
    await tapPhoto(page, [[0.45, 0.55]]);
    await getButton(page, 'Zoom out').click();
    await pickProduct(page, 'Other brands');
    await tapPhoto(page, [
      [0.8, 0.9],
      [0.9, 0.9],
    ]);
    await expect(page.getByText('2 own of 5 facings')).toBeVisible();
    await closeMarkers(page);
  });

  await test.step('the counts survive a restart, and one is changed by hand', async () => {
    await device.restartApp();
    await openVisit(page, store);
    await openTask(page, SHELF_TITLE);
    await expect(getNumberInput(page, 'Rival facings')).toHaveValue('1');
    await expect(getNumberInput(page, 'Soft drinks total facings')).toHaveValue(
      '5',
    );
    await getButton(page, 'Increase Cola facings').click();
    await expect(page.getByText('Changed by hand · 2 marked')).toBeVisible();
    await finishTask(page);
    await checkOut(phone);
    await submitVisit(page);
    await device.setAirplaneMode(false);
    await expect(page.getByText('Everything is uploaded.')).toBeVisible();
  });

  await test.step('History shows them read-only', async () => {
    await getButton(page, 'Back to route').click();
    await openTab(page, 'History');
    await page.getByRole('button', { name: store.name }).last().click();
    await expectMarkersInViewer(page);
  });

  await test.step('the supervisor’s phone', async () => {
    const { page: reportPage } = await openPhone(supervisor);
    await openStoreReport(reportPage, store);
    await openVisitReport(reportPage, rep.displayName);
    await showAnswers(reportPage, SHELF_TITLE);
    await expect(
      reportPage.getByText('Changed by hand · 2 marked'),
    ).toBeVisible();
    await expectMarkersInViewer(reportPage);
  });

  await test.step('the portal', async () => {
    const portal = await openPortal(supervisor, `/visits/${visit.id}`);
    await expect(portal.getByText('Changed by hand · 2 marked')).toBeVisible();
    await portal.goto('/portal/photos');
    await portal.getByRole('button', { name: '5 marked' }).click();
    await expect(getMarkers(portal)).toHaveCount(EXPECTED_POSITIONS.length);
    const photoBox = await measurePhoto(
      portal.getByAltText('Shelf: Soft drinks'),
    );
    expect(await locateMarkers(portal, photoBox)).toEqual(EXPECTED_POSITIONS);
    await expect(portal.getByRole('dialog').getByRole('listitem')).toHaveText([
      /Cola Own2$/,
      /Rival Competitor1$/,
      /Other brands Not listed2$/,
    ]);
    await expect(portal.getByText(CHANGE)).toBeVisible();
    await expectAccessible(portal);
  });

  await test.step('a rejection reopens them', async () => {
    await supervisor.request('POST', `/visits/${visit.id}/reject`, {
      submissionRevision: 0,
      note: 'Mark the third Cola.',
    });
    await device.restartApp();
    await page.getByRole('button', { name: 'Continue visit' }).click();
    await openTask(page, SHELF_TITLE);
    await openMarkers(page);
    await waitForPhoto(page);
    await tapPhoto(page, [[0.3, 0.2]]);
    await getButton(page, 'Count from markers').click();
    await expect(page.getByText('3 own of 6 facings')).toBeVisible();
  });
});

test('facing markers: two photos add up, and deleting one takes its facings', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { phone } = await openShelf({ supervisor, rep, openPhone }, PRODUCTS);
  const { page } = phone;
  await startMarking(page);
  await tapPhoto(page, [
    [0.1, 0.2],
    [0.2, 0.2],
  ]);
  await getButton(page, 'Add a photo').click();
  await capturePhoto(page);
  await waitForPhoto(page);
  await tapPhoto(page, [[0.5, 0.5]]);
  await closeMarkers(page);
  await expect(getNumberInput(page, 'Cola facings')).toHaveValue('3');

  await getThumbnails(page).first().click();
  await getButton(page, 'Delete photo').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'You lose its 2 markers.',
  );
  await getButton(page, 'Delete').click();
  await getButton(page, 'Edit markers').click();
  await expect(page.getByText('1 own, no other brands yet')).toBeVisible();
  await closeMarkers(page);

  await expect(getNumberInput(page, 'Cola facings')).toHaveValue('1');
});

test('facing markers: after a pinch and a pan, only a one-finger tap marks the point under it', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { phone } = await openShelf({ supervisor, rep, openPhone }, PRODUCTS);
  const { page } = phone;
  await startMarking(page);
  const photo = page.getByTestId('facing-markers');
  const unzoomedBox = await photo.boundingBox();
  const touch = await createTouchscreen(page);
  const closeFingers = [
    [160, 350],
    [240, 350],
  ];
  const spreadFingers = [
    [80, 350],
    [320, 350],
  ];

  await touch(closeFingers);
  await touch(closeFingers, spreadFingers);
  await touch([[200, 350]], [[260, 300]]);
  const box = await photo.boundingBox();
  await touch([[box.x + 0.45 * box.width, box.y + 0.55 * box.height]]);

  expect(box.width).toBeGreaterThan(1.5 * unzoomedBox.width);
  await expect.poll(() => locateMarkers(page, box)).toEqual([[45, 55]]);
});
