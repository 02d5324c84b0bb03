import { renderReportEmail } from '../../dev/stack/backend.mjs';
import { clickButton, getRows, test } from '../support/addOnSteps.mjs';
import {
  captureNarrowScreen,
  captureScreen,
  holdRequests,
} from '../support/captureScreen.mjs';
import { expect } from '../support/fixtures.mjs';
import { capturePortalPage } from '../support/portal.mjs';
import { openTab } from '../support/visitSteps.mjs';

test('portal Add-ons', async ({ supervisor, openPortal, receiver }) => {
  const page = await openPortal(supervisor, '/add-ons');
  await expect(page.getByText('No API keys yet')).toBeVisible();
  await capturePortalPage(page, 'add-ons-empty');

  await supervisor.request('POST', '/api-keys', {
    name: 'Weekly sales feed',
    scope: 'imports',
  });
  await clickButton(page, 'New key');
  await page.getByLabel('Name').fill('Data warehouse');
  await clickButton(page, 'Create key');
  await expect(page.getByRole('code')).toBeVisible();
  await capturePortalPage(page, 'add-ons-new-key');
  await clickButton(page, 'Done');

  await clickButton(page, 'New webhook');
  await page.getByLabel('Address').fill(receiver.url);
  await page.getByLabel('Mission created').check();
  await capturePortalPage(page, 'add-ons-new-webhook');
  await clickButton(page, 'Add webhook');
  await clickButton(page, 'Done');

  for (const status of [204, 503]) {
    receiver.status = status;
    await clickButton(page, `Send test to ${receiver.url}`);
    await expect(getRows(page, 'Deliveries').first()).toContainText(
      `HTTP ${status}`,
    );
  }
  await expect(page.getByText('Sending')).toBeHidden();
  await capturePortalPage(page, 'add-ons');
});

for (const [name, urlPattern] of [
  ['add-ons', /\/(api-keys|webhook)[^.]*$/],
  ['settings', /\/report-email$/],
]) {
  test(`portal ${name}, loading and failed`, async ({
    supervisor,
    openPortal,
  }) => {
    const page = await openPortal(supervisor);
    const failRequests = await holdRequests(page, urlPattern);
    await page.goto(`/portal/${name}`);
    await expect(page.getByLabel('Loading').first()).toBeVisible();
    await captureScreen(page, `portal-${name}-loading`);
    failRequests();
    await expect(page.getByText('Couldn’t load this').first()).toBeVisible();
    await capturePortalPage(page, `${name}-error`);
  });
}

test('report email setting', async ({ supervisor, openPortal, openPhone }) => {
  const portalPage = await openPortal(supervisor, '/settings');
  await expect(portalPage.getByText('How often')).toBeVisible();
  await capturePortalPage(portalPage, 'settings');

  const { page } = await openPhone(supervisor);
  await openTab(page, 'Settings');
  await page.getByText('Monday at 6 AM').click();
  await captureScreen(page, 'settings-report-email');
  await captureNarrowScreen(page, 'settings-report-email');
});

for (const [name, email, frequency, width] of [
  ['weekly', 'supervisor@demo.example.com', 'weekly', 720],
  ['daily-narrow', 'supervisor@demo.example.com', 'daily', 320],
  ['empty', 'supervisor@empty.example.com', 'weekly', 720],
]) {
  test(`report email, ${name}`, async ({ stack, page }) => {
    await page.setViewportSize({ width, height: 600 });
    await page.setContent(
      await renderReportEmail(email, frequency, stack.environment),
    );
    const height = await page.evaluate(() => document.body.scrollHeight);
    await page.setViewportSize({ width, height });
    await captureScreen(page, `report-email-${name}`);
  });
}
