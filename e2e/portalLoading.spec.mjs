import { expect, test } from './support/fixtures.mjs';
import { seedKnownVisits } from './support/knownVisits.mjs';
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

test('portal: without the chart’s script, the figures show and Reload brings the chart', async ({
  organization,
  supervisor,
  rep,
  openPortal,
  consoleGuard,
}) => {
  consoleGuard.allowMessage(/Failed to load resource/);
  await seedKnownVisits({ organization, supervisor, rep });
  const page = await openPortal(supervisor, '/settings');
  await page.route(CHART_SCRIPT, route => route.abort());

  await openPortalPage(page, 'Dashboard');

  await expect(page.getByText('Couldn’t load the chart.')).toBeVisible();
  await expect(page.getByText('2 of 3 planned visits done')).toBeVisible();
  await page.unroute(CHART_SCRIPT);
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByRole('application', { name: /trend/ })).toBeVisible();
});
