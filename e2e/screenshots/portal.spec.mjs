import { expect, test } from '../support/fixtures.mjs';
import {
  capturePortalPage,
  expectAccessible,
  getPageHeading,
  getTableRows,
  openPortalPage,
} from '../support/portal.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };
const A4_CONTENT_SIZE = { width: 718, height: 1047 };
const SMALL_VIEWPORTS = {
  1024: { width: 1024, height: 768 },
  phone: { width: 390, height: 844 },
};

async function captureOtherLayouts(page, name) {
  const viewport = page.viewportSize();
  for (const [sizeName, size] of Object.entries(SMALL_VIEWPORTS)) {
    await page.setViewportSize(size);
    await capturePortalPage(page, `${name}-${sizeName}`);
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
    ).toBe(size.width);
  }
  await page.setViewportSize(A4_CONTENT_SIZE);
  await page.emulateMedia({ media: 'print' });
  await capturePortalPage(page, `${name}-print`);
  await page.emulateMedia({ media: 'screen' });
  await page.setViewportSize(viewport);
}

test('portal: sign-in', async ({ openPortal }) => {
  const page = await openPortal();
  await expect(getPageHeading(page, 'Sign in')).toBeVisible();
  await capturePortalPage(page, 'sign-in');
  await page.goto('/sign-in?token=example');
  await capturePortalPage(page, 'sign-in-link');
});

test('portal: Dashboard', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR);
  await page.getByRole('button', { name: /^Availability: / }).click();
  await capturePortalPage(page, 'dashboard');
  await captureOtherLayouts(page, 'dashboard');
  await page.getByRole('button', { name: 'By rep' }).click();
  await getTableRows(page, 'By rep').last().scrollIntoViewIfNeeded();
  await capturePortalPage(page, 'dashboard-breakdown');
  await page.getByRole('button', { name: 'Stores: ' }).click();
  await capturePortalPage(page, 'filter-stores');
  await page.getByRole('button', { name: 'Period: ' }).click();
  await capturePortalPage(page, 'filter-period');
});

test('portal: Visits', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR, '/visits');
  await expect(getTableRows(page, 'Visits').first()).toBeVisible();
  await capturePortalPage(page, 'visits');
  await page.getByRole('link', { name: 'Start reviewing' }).click();
  await expect(page.getByRole('list', { name: 'Scores' })).toBeVisible();
  await capturePortalPage(page, 'visit');
  await captureOtherLayouts(page, 'visit');
  await page.getByRole('button', { name: 'Planogram' }).first().click();
  await expect(
    page.getByRole('img', { name: 'Reference image' }).first(),
  ).toBeVisible();
  await capturePortalPage(page, 'photo-viewer');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await page.keyboard.press('x');
  await capturePortalPage(page, 'visit-reject');
});

test('portal: Stores', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR, '/stores');
  await expect(getTableRows(page, 'Stores').first()).toBeVisible();
  await capturePortalPage(page, 'stores');
  await getTableRows(page, 'Stores').getByRole('link').first().click();
  await expect(getTableRows(page, 'Visits').first()).toBeVisible();
  await capturePortalPage(page, 'store-report');
});

test('portal: empty and offline', async ({ supervisor, openPortal }) => {
  const page = await openPortal(supervisor);
  await expect(page.getByText('No submitted visits yet.')).toBeVisible();
  await capturePortalPage(page, 'dashboard-empty');
  await page.context().setOffline(true);
  await openPortalPage(page, 'Stores');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capturePortalPage(page, 'offline');
});
