import { expect, test } from './support/fixtures.mjs';
import { getPageHeading, openPortalPage } from './support/portal.mjs';

const CHART_SCRIPT = /\/assets\/TrendChart-/;

test('portal: only a page with a chart loads the chart library', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/stores');
  await expect(getPageHeading(page, 'Stores')).toBeVisible();
  const loadedUrls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.name),
  );
  expect(loadedUrls).not.toContainEqual(expect.stringMatching(CHART_SCRIPT));

  const chartResponse = page.waitForResponse(CHART_SCRIPT);
  await openPortalPage(page, 'Dashboard');
  expect((await chartResponse).ok()).toBe(true);
});

test('portal: the dashboard requests its reports at once', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/settings');
  await page.route('**/reports/dashboard?*', () => {});
  const requests = ['products', 'breakdown'].map(name =>
    page.waitForRequest(`**/reports/${name}?*`),
  );

  await openPortalPage(page, 'Dashboard');

  await Promise.all(requests);
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(2);
});
