import { expect, test } from './support/fixtures.mjs';
import { seedKnownVisits } from './support/knownVisits.mjs';
import {
  expectAccessible,
  getPageHeading,
  getTableRows,
  openPortalPage,
} from './support/portal.mjs';
import { exportCsv } from './support/reportSteps.mjs';
import {
  expectOpenVisit,
  seedNumberedVisits,
  startReview,
} from './support/reviewSteps.mjs';
import { getButton } from './support/visitSteps.mjs';

test('portal: single-key shortcuts can be turned off', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  await seedNumberedVisits({ supervisor, rep }, 2);
  const page = await startReview(openPortal, supervisor);
  const visitUrl = page.url();
  await openPortalPage(page, 'Settings');
  await page.getByRole('radio', { name: /^Off/ }).check();
  await expectAccessible(page);
  await page.goto(visitUrl);
  await expectOpenVisit(page, 1);

  await page.keyboard.press('x');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('[aria-keyshortcuts]')).toHaveCount(0);
  await getButton(page, 'Next').click();
  await expectOpenVisit(page, 2);
});

test('portal: Back asks before it discards a rejection’s note', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  await seedNumberedVisits({ supervisor, rep }, 1);
  const page = await startReview(openPortal, supervisor);
  await getButton(page, 'Reject').click();
  await page.getByLabel('Note for the rep').fill('Count again.');

  await page.evaluate(() => window.history.back());
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Note for the rep')).toHaveValue('Count again.');

  await page.evaluate(() => window.history.back());
  await getButton(page, 'Discard').click();
  await expect(getPageHeading(page, 'Visits')).toBeVisible();
});

test('portal: a slow review does not leave the page that was opened meanwhile', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  await seedNumberedVisits({ supervisor, rep }, 2);
  const page = await startReview(openPortal, supervisor);
  await page.route('**/visits/*/review', async route => {
    await openPortalPage(page, 'Stores');
    await expect(getPageHeading(page, 'Stores')).toBeVisible();
    await route.continue();
  });

  await page.keyboard.press('r');

  await expect(page.getByText('Store 01 reviewed')).toBeVisible();
  await expect(page).toHaveURL(/\/portal\/stores$/);
});

test('portal: invalid values in the address are ignored', async ({
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  await seedKnownVisits({ organization, supervisor, rep });
  const page = await openPortal(supervisor);
  const search =
    'sort=x&page=99999999999&from=0002-01-01&to=0002-01-31&storeId=x&status=x';

  for (const [path, tableName] of [
    ['', 'By group'],
    ['/visits', 'Visits'],
    ['/stores', 'Stores'],
    ['/products', 'Products'],
  ]) {
    await page.goto(`/portal${path}?${search}`);
    await expect(getTableRows(page, tableName).first()).toBeVisible();
  }
});

test('portal: an address that the server refuses offers a way out', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(
    supervisor,
    `/stores?search=${'x'.repeat(201)}`,
  );

  await page.getByRole('link', { name: 'Clear the filters' }).click();

  await expect(page.getByText('No stores yet')).toBeVisible();
});

test('portal: the export follows the store search and a store’s visit tab', async ({
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  await seedKnownVisits({ organization, supervisor, rep });
  const page = await openPortal(supervisor, '/stores?search=northgate');
  const listExportedStores = async () => [
    ...new Set((await exportCsv(page)).rows.map(row => row.Store)),
  ];

  expect(await listExportedStores()).toEqual([
    expect.stringContaining('Northgate'),
  ]);
  await getTableRows(page, 'Stores').getByRole('link').click();
  await getButton(page, 'Flagged').click();
  await expect(page.getByText('No flagged visits')).toBeVisible();
  expect(await listExportedStores()).toEqual([]);
});

test('portal: a printed list names its tab and its search', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(
    supervisor,
    '/missions?status=done&search=cola',
  );

  await page.emulateMedia({ media: 'print' });

  await expect(
    page.getByRole('group', { name: 'Status' }).getByRole('button'),
  ).toHaveText(['Done 0']);
  await expect(page.getByRole('searchbox')).toHaveValue('cola');
});
