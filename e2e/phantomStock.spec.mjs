import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.mjs';
import { importRows } from './support/importRows.mjs';
import { getMarkers } from './support/markerSteps.mjs';
import { openPrintablePage } from './support/phantomStockSteps.mjs';
import { expectAccessible, getTableRows } from './support/portal.mjs';
import { downloadCsv } from './support/reportSteps.mjs';
import {
  getPastDate,
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { PRODUCT, STORE } from './support/seedVisit.mjs';
import { uploadPhoto } from './support/uploadPhoto.mjs';
import { getButton } from './support/visitSteps.mjs';

const CHAINS = [
  { groupName: 'FreshCo', code: 'S1', name: 'Northgate Market' },
  { groupName: 'MaxMart', code: 'S2', name: 'Harbor Foods' },
];

/** Each chain's store has no Cola and 12 Tea, and the retailer reports both in stock. */
async function seedCases({ stack, organization, supervisor, rep }, jpeg) {
  const products = await seedProducts(supervisor, [
    { name: 'Cola', suggestedPrice: '2.50', minStock: 6 },
    { name: 'Tea', suggestedPrice: '3.00', minStock: 6 },
  ]);
  const [cola, tea] = products.map(({ id }) => ({ productId: id }));
  for (const { groupName, ...storeFields } of CHAINS) {
    const group = await supervisor.createRecord('storeGroups', {
      name: groupName,
    });
    const store = await supervisor.createRecord('stores', {
      ...STORE,
      ...storeFields,
      groupId: group.id,
    });
    const photo = {
      id: randomUUID(),
      ownerType: 'shelf',
      ownerId: null,
      ownerKey: PRODUCT.category,
      takenAt: new Date().toISOString(),
      lat: null,
      lng: null,
    };
    const answers = {
      shelfEntries: [
        { ...cola, facings: 0, available: false },
        { ...tea, facings: 4, available: true },
      ],
      shelfTotals: [{ category: PRODUCT.category, totalFacings: 4 }],
      stockEntries: [
        { ...cola, units: 0 },
        { ...tea, units: 12 },
      ],
      photos: [photo],
      facingMarkers: [0.2, 0.4, 0.6, 0.8].map(x => ({
        ...tea,
        photoId: photo.id,
        x,
        y: 0.5,
      })),
    };
    const visit = await seedSubmittedVisit(
      { supervisor, rep, store },
      { date: getPastDate(1), snapshot: { products }, answers },
    );
    await uploadPhoto(stack, rep, jpeg, { id: photo.id, visitId: visit.id });
  }
  const periodEnd = getPastDate(3);
  await importRows(organization, 'sales', [
    'storeCode,sku,periodEnd,unitsSold,stockOnHand',
    `S1,Cola,${periodEnd},84,48`,
    `S1,Tea,${periodEnd},20,30`,
    `S2,Cola,${periodEnd},10,7`,
  ]);
}

async function expectFreshCoPage(page) {
  const printablePage = await openPrintablePage(
    page,
    'Printable page for FreshCo',
  );
  await expect(printablePage.getByRole('heading', { level: 1 })).toHaveText(
    'Phantom stock at FreshCo',
  );
  await expect(printablePage.locator('tbody tr')).toHaveText([
    /Cola.*48 in stock.*0 counted.*\$210\.00/s,
  ]);
  await expect(printablePage.getByRole('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );
  await expect(printablePage.locator('body')).not.toContainText(
    /MaxMart|Harbor/,
  );
}

const createJpeg = page =>
  page.screenshot({
    type: 'jpeg',
    clip: { x: 0, y: 0, width: 80, height: 60 },
  });

test('phantom stock: a supervisor reads a case on the phone and shares one chain’s page', async ({
  stack,
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  const { page } = await openPhone(supervisor);
  await seedCases(
    { stack, organization, supervisor, rep },
    await createJpeg(page),
  );
  await page.reload();

  await page
    .getByRole('button', { name: 'Phantom stock 2 cases in 2 stores $235.00' })
    .click();
  const cases = page.getByRole('button', { name: /in stock/ });
  await expect(cases).toHaveText([
    /Cola.*Northgate Market.*\$210.*48 in stock.*0 counted/,
    /Cola.*Harbor Foods.*\$25.*7 in stock.*0 counted/,
  ]);
  await getButton(page, 'Send to a buyer').click();
  await expectFreshCoPage(page);
  await getButton(page, 'Close').last().click();

  await cases.first().click();
  await expect(page.getByText('84 units × $2.50')).toBeVisible();
  await expect(
    getButton(page, 'Photo 1 of 1, Shelf: Soft drinks, 4 facings marked'),
  ).toBeVisible();
  await page.getByRole('button', { name: /^Visit on/ }).click();
  await expect(getButton(page, 'Reject visit')).toBeVisible();
});

test('phantom stock: the portal lists the cases and exports each chain apart', async ({
  stack,
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/phantom-stock');
  await expect(page.getByText('No phantom stock found')).toBeVisible();
  await seedCases(
    { stack, organization, supervisor, rep },
    await createJpeg(page),
  );
  await page.reload();

  const rows = getTableRows(page, 'Cases');
  await expect(rows).toHaveText([
    /Cola.*Northgate Market.*48 in stock.*0 counted.*\$210.*84 units × \$2\.50/,
    /Cola.*Harbor Foods.*7 in stock.*0 counted.*\$25/,
  ]);
  await expectAccessible(page);
  const { name, text } = await downloadCsv(page, 'CSV for MaxMart');
  expect(name).toMatch(/^aislemark-phantom-stock-maxmart-.+\.csv$/);
  expect(text.trim().split('\r\n').slice(1)).toEqual([
    `${getPastDate(1)},S2,Harbor Foods,MaxMart,,Cola,Cola,${getPastDate(3)},7,0,0,0,10,2.50,25.00,1`,
  ]);
  await expectFreshCoPage(page);

  await rows
    .first()
    .getByRole('button', { name: 'Shelf: Soft drinks' })
    .click();
  await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
  await expect(getMarkers(page)).toHaveCount(4);
});
