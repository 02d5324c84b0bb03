import { randomUUID } from 'node:crypto';
import { closeScreens, getRow } from './support/catalogSteps.mjs';
import { enterNumber, SHELF_TITLE } from './support/countSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  chooseFile,
  createCsvFile,
  runImport,
} from './support/importSteps.mjs';
import { planVisit } from './support/planSteps.mjs';
import { openStoreReport } from './support/reportSteps.mjs';
import { finishTask, takePhoto } from './support/taskSteps.mjs';
import { inviteRep } from './support/teamSteps.mjs';
import {
  checkIn,
  checkOut,
  getButton,
  openTab,
  openTask,
  submitVisit,
} from './support/visitSteps.mjs';

const STORE = { name: 'Northgate Market', lat: 45.5231, lng: -122.6765 };
const STORE_LINES = [
  'Store code,Name,Latitude,Longitude',
  `N-01,${STORE.name},${STORE.lat},${STORE.lng}`,
];
const PRODUCT_LINES = [
  'SKU,Name,Category,Price',
  'COLA,Cola,Drinks,2.00',
  'WATER,Still Water,Drinks,1.00',
];

/** Imports `lines` through the Dashboard's set-up step for `kind`, and returns to the Dashboard. */
async function importFromDashboard(page, kind, lines) {
  await getRow(page, `Add your ${kind}`).click();
  await getButton(page, 'Import from a file').click();
  await chooseFile(page, createCsvFile(`${kind}.csv`, lines));
  await runImport(page);
  await closeScreens(page, 2);
}

async function auditStore(phone) {
  const { page } = phone;
  await checkIn(phone, STORE);
  await openTask(page, SHELF_TITLE);
  await enterNumber(page, 'Cola facings', '6');
  await enterNumber(page, 'Still Water facings', '4');
  await enterNumber(page, 'Drinks total facings', '40');
  await takePhoto(page, 'Shelf');
  await finishTask(page);
  await openTask(page, 'Price Check');
  await enterNumber(page, 'Cola price', '2.00');
  await enterNumber(page, 'Still Water price', '1.50');
  await finishTask(page);
  await checkOut(phone);
  await submitVisit(page);
}

test('an empty organization reaches its first synced visit through the screens alone', async ({
  openPhone,
  supervisor,
}) => {
  test.slow();
  const rep = { email: `${randomUUID()}@example.com`, displayName: 'Ana Ruiz' };
  const { page } = await openPhone(supervisor);
  await importFromDashboard(page, 'stores', STORE_LINES);
  await importFromDashboard(page, 'products', PRODUCT_LINES);
  await getRow(page, 'Invite a rep').click();
  await inviteRep(page, rep);
  await closeScreens(page, 1);
  await planVisit(page, { repName: rep.displayName, storeName: STORE.name });
  await openTab(page, 'Dashboard');
  await expect(page.getByText('4 of 4 done')).toBeVisible();

  const repPhone = await openPhone(rep);
  await auditStore(repPhone);
  await expect(repPhone.page.getByText('Synced.')).toBeVisible();

  for (const name of [
    'Share of shelf: 25%',
    'Availability: 100%',
    'Price: 50%',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await openStoreReport(page, STORE);
  await expect(
    page.getByRole('button', { name: rep.displayName }).last(),
  ).toContainText('Synced');
});
