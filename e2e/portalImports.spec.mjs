import { expect, test } from './support/fixtures.mjs';
import {
  chooseFile,
  createCsvFile,
  runImport,
} from './support/importSteps.mjs';
import { expectAccessible, getTableRows } from './support/portal.mjs';
import { downloadLines } from './support/portalSteps.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import { getButton } from './support/visitSteps.mjs';

const STORES_FILE = createCsvFile('stores.csv', [
  'Store code,Name,Town',
  'S1,Northgate Market,Salem',
]);

async function dropFile(page, name, lines) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, text]) => {
      const transfer = new globalThis.DataTransfer();
      transfer.items.add(new File([text], fileName, { type: 'text/csv' }));
      return transfer;
    },
    [name, lines.join('\n')],
  );
  const dropZone = page.getByText(/^Drop a file of/);
  await dropZone.dispatchEvent('dragover', { dataTransfer });
  await dropZone.dispatchEvent('drop', { dataTransfer });
}

test('portal: a dropped sales file becomes missions', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  await seedVisit({ supervisor, rep }, { products: [{ name: 'Cola' }] });
  const page = await openPortal(supervisor, '/imports');
  await expect(page.getByText('No imports yet')).toBeVisible();

  await dropFile(page, 'inventory.csv', [
    'Store code,SKU,Stock on hand',
    'S1,Cola,0',
    'S9,Cola,4',
  ]);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Answer this to continue.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Last day of the period').fill('2026-03-01');
  await getButton(page, 'Continue').click();
  await expect(getTableRows(page, 'Rows to import')).toHaveText([
    /S1ColaMar 1, 2026/,
  ]);
  await expectAccessible(page);
  await runImport(page);

  await expect(page.getByText('1 new mission')).toBeVisible();
  await expectAccessible(page);
  expect(
    (await downloadLines(page, 'Download all skipped rows')).slice(1),
  ).toEqual([expect.stringMatching(/^3,Store code,S9,/)]);
  await page.getByRole('link', { name: 'Review missions' }).click();
  await expect(getTableRows(page, 'Missions')).toHaveText([/Out of stock/]);
  await page.getByRole('link', { name: 'Imports' }).click();
  await expect(getTableRows(page, 'Imports')).toHaveText([
    /inventory\.csv.*1 new mission 1 skipped/,
  ]);
  await expectAccessible(page);
});

test('portal: a chosen file is imported with the columns that the supervisor picks', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/imports');
  await getButton(page, 'Stores').click();
  expect(await downloadLines(page, 'Get the template')).toEqual([
    expect.stringContaining('Store code,Name'),
  ]);

  await chooseFile(page, STORES_FILE);
  await getButton(page, 'Change columns').click();
  await page.getByLabel('Store group').selectOption({ label: 'Town' });
  await getButton(page, 'Continue').click();
  await runImport(page);

  const { stores, storeGroups } = await supervisor.pull();
  expect(storeGroups).toMatchObject([{ name: 'Salem' }]);
  expect(stores).toMatchObject([{ code: 'S1', groupId: storeGroups[0].id }]);
});

test('portal: leaving a previewed import asks first', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/imports?kind=stores');
  await chooseFile(page, STORES_FILE);
  await expect(getButton(page, 'Import 1 store')).toBeVisible();

  await page.getByRole('link', { name: 'Photos' }).click();
  await getButton(page, 'Stay').click();
  await expect(getButton(page, 'Import 1 store')).toBeVisible();
  await page.getByRole('link', { name: 'Photos' }).click();
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('heading', { name: 'Photos' })).toBeVisible();
  expect((await supervisor.pull()).stores).toEqual([]);
});

test('portal: a file that cannot be imported says why', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/imports');

  await dropFile(page, 'empty.csv', []);

  await expect(page.getByRole('alert')).toContainText(
    /This file can’t be imported.*empty/,
  );
  await getButton(page, 'Choose another file').click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});
