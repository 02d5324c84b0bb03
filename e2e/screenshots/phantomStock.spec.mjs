import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/processes.mjs';
import {
  captureNarrowScreen,
  captureQueryStates,
  captureScreen,
} from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { openPrintablePage } from '../support/phantomStockSteps.mjs';
import { capturePortalPage } from '../support/portal.mjs';
import { chooseFilter } from '../support/reportSteps.mjs';
import { getButton, goBack } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };

const getDashboardRow = page =>
  page.getByRole('button', { name: /^Phantom stock \d+ cases/ });

test('Phantom stock', async ({ openPhone }) => {
  const { page } = await openPhone(DEMO_SUPERVISOR);
  await getDashboardRow(page).evaluate(row =>
    row.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'phantom-stock-dashboard');
  await getDashboardRow(page).click();
  await expect(page.getByText('Largest first')).toBeVisible();
  await captureScreen(page, 'phantom-stock');
  await captureNarrowScreen(page, 'phantom-stock');

  await getButton(page, 'Send to a buyer').click();
  await captureScreen(page, 'phantom-stock-export');
  await captureNarrowScreen(page, 'phantom-stock-export');
  await getButton(page, 'Close').last().click();

  await page
    .getByRole('button', { name: /in stock/ })
    .first()
    .click();
  await expect(page.getByText('Shelf photos')).toBeVisible();
  await captureScreen(page, 'phantom-stock-case');
  await captureNarrowScreen(page, 'phantom-stock-case');
  await goBack(page);

  await chooseFilter(page, 'Rep', DEMO_SUPERVISOR.email);
  await expect(page.getByText('No phantom stock found')).toBeVisible();
  await captureScreen(page, 'phantom-stock-empty');
});

test('Phantom stock: states', async ({ openPhone, consoleGuard }) => {
  consoleGuard.allowMessage(/Failed to load resource/);
  const phone = await openPhone(DEMO_SUPERVISOR);
  const row = getDashboardRow(phone.page);
  await expect(row).toBeVisible();
  await captureQueryStates(
    phone,
    'phantom-stock',
    /phantom-stock\?.*offset/,
    () => row.click(),
  );
});

test('portal: Phantom stock', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR, '/phantom-stock');
  await expect(page.getByRole('table', { name: 'Cases' })).toBeVisible();
  await capturePortalPage(page, 'phantom-stock');

  const printablePage = await openPrintablePage(page, /^Printable page for/);
  await captureScreen(printablePage, 'phantom-stock-printable');
  await printablePage.pdf({
    path: join(ROOT_DIRECTORY, 'build/screenshots/phantom-stock-printable.pdf'),
  });

  await page.setViewportSize({ width: 1024, height: 900 });
  await capturePortalPage(page, 'phantom-stock-narrow');
  await page.goto('/portal/phantom-stock?from=2020-01-01&to=2020-01-31');
  await expect(page.getByText('No phantom stock found')).toBeVisible();
  await capturePortalPage(page, 'phantom-stock-empty');
});
