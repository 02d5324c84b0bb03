import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import { openSetup } from '../support/catalogSteps.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  chooseColumn,
  chooseFile,
  choosePeriodEnd,
  createCsvFile,
  getImportButton,
  openImport,
  openPhoneOnImport,
  runImport,
} from '../support/importSteps.mjs';
import { changeAllMissions } from '../support/missionSteps.mjs';
import { getButton, goBack, openTab } from '../support/visitSteps.mjs';

const STORES = createCsvFile('stores-north.csv', [
  'Ship-to;Store name;Address;Latitude;Longitude;Opened',
  '004551;Northgate Market;214 Alder Street;45,5231;-122,6765;2011',
  '004552;Harbor Foods;88 Pier Avenue;45,5312;-122,6601;2014',
  '004553;Corner Pantry;5 Linden Road;north;-122,6412;2019',
  '004554;Valley Grocer;1200 Mill Lane;45,4987;-122,7004;2020',
  '004555;Summit Superstore;9 Ridge Way;45,5102;-122,7231;2022',
]);
const PRODUCTS = createCsvFile('price-list.csv', [
  'SKU,Name,Price,Price',
  'COLA-600,Cola 600 ml,1.10,1.85',
  'WATER-1L,Still Water 1 L,0.60,1.20',
]);
const SALES = createCsvFile('week-02.csv', [
  'Store code,SKU,Units sold,Stock on hand',
  '004551,COLA-600,"1,234",0',
  '004552,WATER-1L,71,0',
  '004552,COLA-600,22,40',
  '004553,COLA-600,58,12',
  '004552,MANGO-1L,9,3',
]);

const waitForText = (page, text) =>
  expect(page.getByText(text).last()).toBeVisible();

/** Answers each poll of an import with its real record and `changes`. */
async function overrideRecord(page, changes) {
  const pattern = /\/imports\/[\da-f-]{36}$/;
  await page.route(pattern, async route => {
    const record = await (await route.fetch()).json();
    await route.fulfill({ json: { ...record, result: null, ...changes } });
  });
}

test('the import flow', async ({ openPhone, supervisor }) => {
  test.slow();
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Imports');
  await waitForText(page, 'No imports yet');
  await captureScreen(page, 'imports-empty');
  await getButton(page, 'Import a file').click();
  await captureScreen(page, 'imports-kinds');
  await getButton(page, 'Close').click();

  await openImport(page, 'Stores');
  await captureScreen(page, 'import-file');
  await chooseFile(page, STORES);
  await waitForText(page, '1 question left');
  await captureScreen(page, 'import-missing-column');
  await chooseColumn(page, 'Store code', 'Ship-to');
  await captureNarrowScreen(page, 'import-columns');
  await getButton(page, 'Continue').click();
  await expect(getImportButton(page)).toBeVisible();
  await captureScreen(page, 'import-preview');
  await page.getByRole('button', { name: /^Show 1 more/ }).click();
  await captureScreen(page, 'import-preview-rows');
  await runImport(page);
  await goBack(page);

  await openImport(page, 'Products');
  await chooseFile(page, PRODUCTS);
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'import-ambiguous-column');
  await page.getByRole('radio', { name: '1.85' }).click();
  await getButton(page, 'Continue').click();
  await runImport(page);
  await goBack(page);

  await openImport(page, 'Sales');
  await captureNarrowScreen(page, 'import-file');
  await chooseFile(page, SALES);
  await choosePeriodEnd(page, '2026-09-30');
  await captureScreen(page, 'import-questions');
  await page.getByRole('radio', { name: 'like 1,234.56' }).click();
  await getButton(page, 'Continue').click();
  await getImportButton(page).waitFor();
  await page.getByText('Rows to import').scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 900);
  await captureScreen(page, 'import-preview-sales');
  await runImport(page);
  await captureScreen(page, 'import-result');
  await captureNarrowScreen(page, 'import-result');
  await goBack(page);
  await waitForText(page, '3 rows · 2 new missions');
  await captureScreen(page, 'imports');
  await captureNarrowScreen(page, 'imports');
  await goBack(page);
  await openTab(page, 'Missions');
  await waitForText(page, 'Restock Cola 600 ml');
  await captureScreen(page, 'missions-import-banner');
  await changeAllMissions(page, 'Accept');
  await waitForText(page, 'waiting for a visit');
  await captureScreen(page, 'missions-all-accepted');
  await getButton(page, 'Show accepted missions').click();
  await changeAllMissions(page, 'Assign');
  await page.getByRole('button', { name: 'Each store’s next visit' }).click();
  await waitForText(page, '2 stores need a visit');
  await captureScreen(page, 'missions-without-visit');
  await openTab(page, 'Plan');
  await captureNarrowScreen(page, 'plan-import-button');
});

test('upload states', async ({ openPhone, supervisor }) => {
  const { page, device } = await openPhoneOnImport(
    openPhone,
    supervisor,
    'Stores',
  );
  await chooseFile(page, createCsvFile('notes.txt', ['Call the buyer']));
  await waitForText(page, 'This file can’t be imported');
  await captureScreen(page, 'import-refused');
  await page.route('**/imports', () => {});
  await chooseFile(page, STORES);
  await waitForText(page, 'Cancel');
  await captureScreen(page, 'import-uploading');
  await device.setAirplaneMode(true);
  await waitForText(page, 'The upload didn’t finish');
  await captureScreen(page, 'import-offline');
});

test('run states', async ({ openPhone, supervisor }) => {
  const { page, device } = await openPhoneOnImport(
    openPhone,
    supervisor,
    'Stores',
  );
  await chooseFile(page, createCsvFile('stores.csv', ['Code,Name', '1,Mart']));
  await overrideRecord(page, { status: 'running', progressPct: 62 });
  await getImportButton(page).click();
  await waitForText(page, 'Importing…');
  await captureScreen(page, 'import-running');
  await device.setAirplaneMode(true);
  await waitForText(page, 'Waiting for a connection…');
  await captureScreen(page, 'import-running-offline');
  await overrideRecord(page, {
    status: 'failed',
    errorMessage:
      'The import was interrupted, and nothing was imported. Try again.',
  });
  await device.setAirplaneMode(false);
  await waitForText(page, 'Nothing was imported');
  await captureScreen(page, 'import-failed');
});

test('Imports while loading, failed and offline', async ({
  openPhone,
  supervisor,
}) => {
  const { page, device } = await openPhone(supervisor);
  const heldRoutes = [];
  await page.route(/\/imports\?/, route => heldRoutes.push(route));
  await openSetup(page, 'Imports');
  await captureScreen(page, 'imports-loading');
  await page.route(/\/imports\?/, route => route.fulfill({ status: 500 }));
  await Promise.all(heldRoutes.map(route => route.fulfill({ status: 500 })));
  await waitForText(page, 'This didn’t load');
  await captureScreen(page, 'imports-error');
  await device.setAirplaneMode(true);
  await waitForText(page, 'This needs a connection');
  await captureScreen(page, 'imports-offline');
});
