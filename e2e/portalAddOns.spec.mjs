import { clickButton, getRows, test } from './support/addOnSteps.mjs';
import { expect } from './support/fixtures.mjs';
import { expectAccessible } from './support/portal.mjs';
import { openTab } from './support/visitSteps.mjs';

test('portal: an API key is shown once and works until it is revoked', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/add-ons');
  await expect(page.getByText('No API keys yet')).toBeVisible();
  await clickButton(page, 'New key');
  await clickButton(page, 'Create key');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('Name').fill('Data warehouse');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Create key');

  const token = await page.getByRole('code').textContent();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await clickButton(page, 'Copy');
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(token);
  await clickButton(page, 'Done');
  await expect(page.getByText(token)).toBeHidden();

  const readReport = () =>
    page.request.get('/reports/visits', {
      headers: { Authorization: `Bearer ${token}` },
    });
  await expect(getRows(page, 'API keys')).toContainText('Never');
  expect((await readReport()).status()).toBe(200);
  await page.reload();
  await expect(getRows(page, 'API keys')).not.toContainText('Never');

  await clickButton(page, 'Revoke Data warehouse');
  await clickButton(page, 'Revoke key');
  await expect(page.getByText('No API keys yet')).toBeVisible();
  expect((await readReport()).status()).toBe(401);
});

test('portal: a webhook lists its deliveries with their results', async ({
  supervisor,
  openPortal,
  receiver,
  consoleGuard,
}) => {
  consoleGuard.allowMessage(/422/);
  const page = await openPortal(supervisor, '/add-ons?status=invalid');
  await clickButton(page, 'New webhook');
  await page.getByLabel('Address').fill('not an address');
  await clickButton(page, 'Add webhook');
  await expect(page.getByLabel('Address')).toHaveAccessibleDescription(
    /Enter a full address/,
  );
  await page.getByLabel('Address').fill(receiver.url);
  await page.getByLabel('Mission created').check();
  await clickButton(page, 'Add webhook');
  await expect(page.getByRole('code')).toHaveText(/^whsec_/);
  await clickButton(page, 'Done');
  await expect(getRows(page, 'Webhooks')).toContainText('Mission created');

  receiver.status = 503;
  await clickButton(page, `Send test to ${receiver.url}`);
  await expect(getRows(page, 'Deliveries')).toContainText('HTTP 503');
  await expectAccessible(page);
  receiver.status = 204;
  await clickButton(page, 'Resend');
  await expect(getRows(page, 'Deliveries')).toContainText('Delivered');
  await clickButton(page, 'View');
  await expect(page.getByRole('dialog')).toContainText(
    receiver.requestHeaders[0]['webhook-id'],
  );
  await clickButton(page, 'Close');
  await clickButton(page, 'Failed');
  await expect(page.getByText('No deliveries match')).toBeVisible();

  await clickButton(page, `Delete ${receiver.url}`);
  await clickButton(page, 'Delete webhook');
  await expect(page.getByText('No webhooks yet')).toBeVisible();
});

test('portal: the report email setting is shared with the phone', async ({
  supervisor,
  openPortal,
  openPhone,
}) => {
  const page = await openPortal(supervisor, '/settings');
  await expect(page.getByRole('radio', { name: /^Weekly/ })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Daily/ }).check();
  await clickButton(page, 'Save');
  await expect(page.getByText('Report email saved')).toBeVisible();

  const phone = await openPhone(supervisor);
  await openTab(phone.page, 'Settings');
  await phone.page.getByText('Every day at 6 AM').click();
  await phone.page.getByRole('radio', { name: /^None/ }).click();
  await expect(
    phone.page.getByRole('button', { name: /No report email/ }),
  ).toBeVisible();

  await page.reload();
  await expect(page.getByRole('radio', { name: /^None/ })).toBeChecked();
});
