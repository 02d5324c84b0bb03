import { expect, test } from '../support/fixtures.mjs';
import { chooseFile, createCsvFile } from '../support/importSteps.mjs';
import {
  capturePortalPage,
  PORTAL_CONTEXT_OPTIONS,
} from '../support/portal.mjs';
import { getButton } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };

test('portal: Products, Photos and Forms', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR, '/products');
  await expect(page.getByRole('table', { name: 'Products' })).toBeVisible();
  await capturePortalPage(page, 'products');
  await page.setViewportSize({ width: 1024, height: 900 });
  await capturePortalPage(page, 'products-narrow');
  await page.setViewportSize(PORTAL_CONTEXT_OPTIONS.viewport);

  await page.goto('/portal/photos');
  const planogramPhoto = page
    .getByRole('button', { name: /^Planogram .+/ })
    .first();
  await expect(planogramPhoto).toBeVisible();
  await capturePortalPage(page, 'photos');
  await planogramPhoto.click();
  await expect(page.getByAltText('Reference image').first()).toBeVisible();
  await capturePortalPage(page, 'photos-viewer');

  await page.goto('/portal/forms');
  await expect(page.getByText(/ answered$/).first()).toBeVisible();
  await capturePortalPage(page, 'forms');
  await getButton(page, 'Responses').click();
  await expect(page.getByRole('table', { name: 'Responses' })).toBeVisible();
  await capturePortalPage(page, 'forms-responses');
});

test('portal: Missions', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR, '/missions');
  const table = page.getByRole('table', { name: 'Missions' });
  await table.getByRole('checkbox').nth(1).check();
  await capturePortalPage(page, 'missions');
  await getButton(page, 'Assign').click();
  await capturePortalPage(page, 'missions-assign');
  await page.keyboard.press('Escape');
  await table.getByRole('button', { name: /^Edit/ }).first().click();
  await capturePortalPage(page, 'missions-edit');

  await page.goto('/portal/missions?status=done');
  await table.getByRole('button').first().click();
  await capturePortalPage(page, 'missions-result');
});

test('portal: Imports', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR, '/imports?kind=products');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await capturePortalPage(page, 'imports');

  await chooseFile(
    page,
    createCsvFile('new-range.csv', [
      'SKU;Name;Brand;Suggested price',
      'TEA-01;Peach Iced Tea 1 L;Leafline;1,25',
      'TEA-02;Lemon Iced Tea 1 L;Leafline;1,30',
      'TEA-03;Mint Iced Tea 1 L;Leafline;free',
    ]),
  );
  await expect(getButton(page, 'Import 2 products')).toBeVisible();
  await capturePortalPage(page, 'imports-preview');
  await getButton(page, 'Choose another file').click();

  await getButton(page, 'Sales').click();
  await chooseFile(
    page,
    createCsvFile('week-14.csv', [
      'Outlet ref,SKU,Date,Units sold',
      '0001,TEA-01,03/04/2026,12',
    ]),
  );
  await page.getByRole('radio', { name: /day comes first/ }).check();
  await capturePortalPage(page, 'imports-columns');
  await page.getByRole('link', { name: 'Imports' }).click();
  await getButton(page, 'Leave').click();

  await page
    .getByRole('table', { name: 'Imports' })
    .getByRole('link')
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Rows' })).toBeVisible();
  await capturePortalPage(page, 'imports-result');
});
