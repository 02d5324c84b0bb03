import { createApiClient } from '../support/apiClient.mjs';
import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import { enterNumber, SHELF_TITLE } from '../support/countSteps.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  getMarkers,
  openMarkers,
  openShelf,
  pickProduct,
  tapPhoto,
  waitForPhoto,
} from '../support/markerSteps.mjs';
import { capturePortalPage } from '../support/portal.mjs';
import { openStoreReport, showAnswers } from '../support/reportSteps.mjs';
import { capturePhoto, getThumbnails } from '../support/taskSteps.mjs';
import { getButton } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };
const LONG_NAME = 'Cola Zero Caffeine Free Vanilla Limited Edition 12 × 330 ml';
const PRODUCTS = [
  { name: 'Cola 600 ml' },
  { name: LONG_NAME },
  { name: 'Orange 600 ml' },
  { name: 'Brisa Cola 2 L', isOwnBrand: false },
];

const listRow = (y, xs) => xs.map(x => [x, y]);

/** Returns the demo's newest marked photo whose visit has a count that was changed by hand. */
async function findMarkedPhoto(stack) {
  const supervisor = await createApiClient(stack, DEMO_SUPERVISOR.email);
  const { items } = await supervisor.request(
    'GET',
    '/reports/photos?task=shelf&limit=200',
  );
  return items.find(
    ({ markerCount, visit }) =>
      markerCount > 0 && visit.storeName === 'Harbor Foods',
  );
}

test('Counting facings on a photo', async ({ supervisor, rep, openPhone }) => {
  const { phone } = await openShelf({ supervisor, rep, openPhone }, PRODUCTS);
  const { page } = phone;
  await enterNumber(page, 'Cola 600 ml facings', '5');
  await openMarkers(page);
  await captureScreen(page, 'markers-no-photo');
  await getButton(page, 'Take photo').click();
  await capturePhoto(page);
  await waitForPhoto(page);
  await tapPhoto(page, [[0.03, 0.11]]);
  await captureScreen(page, 'markers-replace');
  await getButton(page, 'Count from markers').click();

  await tapPhoto(page, listRow(0.11, [0.113, 0.203]));
  await tapPhoto(page, listRow(0.31, [0.037, 0.121, 0.208]));
  await pickProduct(page, 'Brisa Cola 2 L');
  await tapPhoto(page, listRow(0.11, [0.29, 0.375]));
  await pickProduct(page, 'Other brands');
  await tapPhoto(
    page,
    listRow(0.11, [0.462, 0.549, 0.64, 0.724, 0.81, 0.885, 0.958]),
  );
  await pickProduct(page, LONG_NAME);
  await tapPhoto(page, listRow(0.33, [0.29, 0.36, 0.431, 0.501]));
  await captureScreen(page, 'markers');
  await captureNarrowScreen(page, 'markers');
  await getButton(page, 'Zoom in').click();
  await page.getByRole('switch', { name: 'Erase' }).click();
  await captureScreen(page, 'markers-erase');

  await getButton(page, 'Close').click();
  await getButton(page, 'Increase Cola 600 ml facings').click();
  await enterNumber(page, 'Soft drinks total facings', '24');
  await captureScreen(page, 'markers-shelf');
  await getThumbnails(page).click();
  await expect(getMarkers(page).first()).toBeVisible();
  await captureNarrowScreen(page, 'markers-viewer');
});

test('Markers in a Visit Report', async ({ stack, openPhone }) => {
  const { visit } = await findMarkedPhoto(stack);
  const { page } = await openPhone(DEMO_SUPERVISOR);
  await openStoreReport(page, { name: visit.storeName });
  await page.getByText('Past visits').scrollIntoViewIfNeeded();
  await page
    .getByRole('button', { name: /photos Synced/ })
    .first()
    .click();
  await showAnswers(page, SHELF_TITLE);
  await page.getByText(/^Changed by hand/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'markers-report');
  await page
    .getByRole('button', { name: /^Photo 1 of 1, Shelf: Soft drinks/ })
    .first()
    .click();
  await expect(getMarkers(page).first()).toBeVisible();
  await captureScreen(page, 'markers-report-viewer');
});

test('portal: markers', async ({ stack, openPortal }) => {
  const { visit } = await findMarkedPhoto(stack);
  const page = await openPortal(DEMO_SUPERVISOR, `/visits/${visit.id}`);
  const photo = page.getByRole('button', { name: /marked$/ }).first();
  await photo.scrollIntoViewIfNeeded();
  await capturePortalPage(page, 'markers-visit');
  await photo.click();
  await expect(getMarkers(page).first()).toBeVisible();
  await capturePortalPage(page, 'markers-viewer');
});
