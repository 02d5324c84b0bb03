import { fileURLToPath } from 'node:url';
import { getRow, openSetup } from './support/catalogSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  chooseColumn,
  chooseFile,
  createCsvFile,
  expectCounts,
  getImportButton,
  openImport,
  openPhoneOnImport,
  runImport,
} from './support/importSteps.mjs';
import { downloadCsv } from './support/reportSteps.mjs';
import { getButton, goBack, openTab } from './support/visitSteps.mjs';

const STORES = createCsvFile('stores.csv', [
  'code,name,lat,lng',
  'N-01,Northgate Market,45.5231,-122.6765',
  'H-02,Harbor Foods,45.5312,-122.6601',
  'C-03,Corner Pantry,45.5102,-122.6412',
]);

const getFilePath = name =>
  fileURLToPath(new URL(`files/${name}`, import.meta.url));

async function importCatalog(organization) {
  await organization.importFile('stores', getFilePath('stores.csv'));
  await organization.importFile('products', getFilePath('products.csv'));
}

async function listValues(supervisor, table, fieldName) {
  const records = (await supervisor.pull())[table];
  return records.map(record => record[fieldName]).sort();
}

test('acceptance 1: a new supervisor imports three stores', async ({
  openPhone,
  supervisor,
}) => {
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Stores');
  await getButton(page, 'Import from a file').click();
  await chooseFile(page, STORES);
  await expectCounts(page, { New: 3, Updated: 0, Skipped: 0 });
  expect((await supervisor.pull()).stores).toEqual([]);

  await runImport(page);
  await getButton(page, 'View stores').click();
  await expect(
    page.getByText('3 stores', { exact: true }).last(),
  ).toBeVisible();
  for (const name of ['Northgate Market', 'Harbor Foods', 'Corner Pantry']) {
    await expect(getRow(page, name)).toBeVisible();
  }
});

test('acceptance 9: a row without stock suggests one mission, and a re-import adds none', async ({
  openPhone,
  organization,
  supervisor,
}) => {
  await importCatalog(organization);
  const sales = createCsvFile('week-02.csv', [
    'storeCode,sku,periodEnd,unitsSold,stockOnHand',
    '1,2,2026-09-30,12,0',
  ]);
  const { page } = await openPhone(supervisor);
  await openTab(page, 'Missions');

  for (const [missionCount, summary] of [
    [1, '1 row · 1 new mission'],
    [0, '1 row · no new missions'],
  ]) {
    await getButton(page, 'Import sales').first().click();
    await chooseFile(page, sales);
    await runImport(page);
    await expectCounts(page, { 'Out of stock': missionCount });
    await getButton(page, 'Review missions').click();
    await expect(page.getByText('week-02.csv imported')).toBeVisible();
    await expect(page.getByText(summary)).toBeVisible();
    await expect(page.getByRole('tab', { name: /^Suggested/ })).toHaveText(
      /Suggested\s*1$/,
    );
    await expect(page.getByText('Restock Paper Kite')).toHaveCount(1);
  }
});

test('asks which of two price columns is the price', async ({
  openPhone,
  supervisor,
}) => {
  const { page } = await openPhoneOnImport(openPhone, supervisor, 'Products');
  await chooseFile(
    page,
    createCsvFile('prices.csv', ['SKU,Name,Price,Price', 'A1,Cola,1.10,1.85']),
  );
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Answer this to continue.')).toBeVisible();

  await page.getByRole('radio', { name: '1.85' }).click();
  await getButton(page, 'Continue').click();
  await runImport(page);
  expect(await listValues(supervisor, 'products', 'suggestedPrice')).toEqual([
    '1.85',
  ]);
});

test('asks what an ambiguous date means, and lets the answer be changed', async ({
  openPhone,
  organization,
  supervisor,
  rep,
}) => {
  await importCatalog(organization);
  const { page } = await openPhone(supervisor);
  await openTab(page, 'Plan');
  await getButton(page, 'Import visits').click();
  await chooseFile(
    page,
    createCsvFile('plan.csv', [
      'Rep email,Store code,Date',
      `${rep.email},1,03/04/2027`,
    ]),
  );
  await expect(page.getByText('Which date is “03/04/2027”?')).toBeVisible();
  await page.getByRole('radio', { name: '4 March 2027' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Mar 4, 2027')).toBeVisible();

  await page.getByRole('button', { name: 'columns used' }).click();
  await page.getByRole('radio', { name: '3 April 2027' }).click();
  await getButton(page, 'Continue').click();
  await runImport(page);
  expect(await listValues(supervisor, 'visits', 'date')).toEqual([
    '2027-04-03',
  ]);
  await getButton(page, 'View the plan').click();
  await expect(page.getByRole('radio', { name: /April 3, 1 v/ })).toBeChecked();
});

test('remembers the columns of a file with the same headers', async ({
  openPhone,
  supervisor,
}) => {
  const createFile = row => createCsvFile('doors.csv', ['Ship-to,Door', row]);
  const { page } = await openPhoneOnImport(openPhone, supervisor, 'Stores');
  await chooseFile(page, createFile('004551,Northgate Market'));
  await chooseColumn(page, 'Store code', 'Ship-to');
  await chooseColumn(page, 'Name', 'Door');
  await getButton(page, 'Continue').click();
  await runImport(page);
  await goBack(page);

  await openImport(page, 'Stores');
  await chooseFile(page, createFile('10-1-1,Harbor Foods'));
  await expect(page.getByText('Remembered from your last file')).toBeVisible();
  await runImport(page);
  expect(await listValues(supervisor, 'stores', 'code')).toEqual([
    '004551',
    '10-1-1',
  ]);
});

test('lists skipped rows, and downloads all of them from the history', async ({
  openPhone,
  supervisor,
}) => {
  const badRows = Array.from({ length: 25 }, (_, n) => `B${n},Tea,free`);
  const { page } = await openPhoneOnImport(openPhone, supervisor, 'Products');
  await chooseFile(
    page,
    createCsvFile('list.csv', ['SKU,Name,Price', 'A1,Cola,1.85', ...badRows]),
  );
  await expect(page.getByText('Row 3 · Price: “free”')).toBeVisible();
  await expect(page.getByText('is not a number').first()).toBeVisible();
  await runImport(page);
  await goBack(page);

  const historyRow = getRow(page, 'list.csv');
  await expect(historyRow).toContainText(supervisor.displayName);
  await expect(historyRow).toContainText('Products · 1 new');
  await expect(historyRow).toContainText('25 skipped');
  await historyRow.click();
  const { text } = await downloadCsv(page, 'Download all skipped rows');
  const lines = text.trim().split(/\r?\n/);
  expect(lines).toHaveLength(26);
  expect(lines.at(-1)).toMatch(/^27,Price,free,.*is not a number/);
});

test('imports a workbook with a title row and Spanish headers', async ({
  openPhone,
  supervisor,
}) => {
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Products');
  await getButton(page, 'Import products').click();
  await chooseFile(page, getFilePath('catalog.xlsx'));
  await expect(page.getByText('Not used: Costo')).toBeVisible();
  await runImport(page);
  await getButton(page, 'View products').click();

  const productRow = getRow(page, 'Té de limón 500 ml');
  await expect(productRow).toContainText('004551');
  await expect(productRow).toContainText('$1.75');
});

test('imports an assortment from its group, and returns to it', async ({
  openPhone,
  organization,
  supervisor,
}) => {
  await importCatalog(organization);
  await supervisor.createRecord('storeGroups', { name: 'Airports' });
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Store groups', 'Airports', 'Assortment');
  await getButton(page, 'Import assortments').click();
  await chooseFile(
    page,
    createCsvFile('range.csv', ['Store group,SKU', 'Airports,2']),
  );
  await runImport(page);
  await getButton(page, 'View assortments').click();
  await expect(getRow(page, 'Paper Kite')).toBeVisible();
});

test('says why a file is refused, and takes another', async ({
  openPhone,
  supervisor,
}) => {
  const { page } = await openPhoneOnImport(openPhone, supervisor, 'Stores');
  await chooseFile(page, createCsvFile('notes.txt', ['Call the buyer']));
  await expect(page.getByText('The file is not a table.')).toBeVisible();
  await chooseFile(page, STORES);
  await expect(getImportButton(page)).toHaveText('Import 3 stores');
});

test('shows the result when the connection drops as the import starts', async ({
  openPhone,
  supervisor,
}) => {
  const { page, device } = await openPhoneOnImport(
    openPhone,
    supervisor,
    'Stores',
  );
  await chooseFile(page, STORES);
  await page.route('**/imports/*/run', async route => {
    await route.fetch();
    await device.setAirplaneMode(true);
  });
  await getImportButton(page).click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await device.setAirplaneMode(false);
  await expect(page.getByText('3 stores imported')).toBeVisible();
});

test('each template has the columns that its screen explains', async ({
  openPhone,
  supervisor,
}) => {
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Imports');
  for (const kind of ['Stores', 'Products', 'Assortments', 'Visits', 'Sales']) {
    await openImport(page, kind);
    const { name, text } = await downloadCsv(page, 'Get the template');
    expect(name).toBe(`aislemark-${kind.toLowerCase()}-template.csv`);
    for (const header of text.trim().split(',')) {
      await expect(page.getByText(header, { exact: true })).toBeVisible();
    }
    await goBack(page);
  }
});
