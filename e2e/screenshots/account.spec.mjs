import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { seedVisit } from '../support/seedVisit.mjs';
import { checkIn, getButton, goBack, openTab } from '../support/visitSteps.mjs';

function refusePush(route) {
  const results = route
    .request()
    .postDataJSON()
    .items.map(({ mutationId }) => ({
      mutationId,
      outcome: 'refused',
      code: 'not_found',
      message: 'This visit isn’t assigned to you.',
    }));
  return route.fulfill({ json: { results, records: {} } });
}

test('sign-in', async ({ rep, openPhone }) => {
  const { page, device } = await openPhone();
  await captureScreen(page, 'sign-in');
  await captureNarrowScreen(page, 'sign-in');

  await page.getByLabel('Work email').fill('unknown@example.com');
  await getButton(page, 'Email me a link').click();
  await expect(page.getByText(/for an invitation/)).toBeVisible();
  await captureScreen(page, 'sign-in-unknown-email');

  await page.getByLabel('Work email').fill(rep.email);
  await device.setAirplaneMode(true);
  await getButton(page, 'Email me a link').click();
  await captureScreen(page, 'sign-in-offline');
  await device.setAirplaneMode(false);
  await getButton(page, 'Email me a link').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('6-digit code').fill('000000');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('start failure', async ({ openPhone, consoleGuard }) => {
  const { page, device } = await openPhone();
  consoleGuard.allowMessage(/Opening the stored session failed/);
  await page.evaluate(() =>
    window.device.services.keyValueStorage.setItem('session', '{'),
  );
  await device.restartApp();
  await expect(page.getByText('Your data didn’t open')).toBeVisible();
  await captureScreen(page, 'start-failure');
});

test('settings', async ({ supervisor, organization, openPhone }) => {
  const rep = await organization.inviteUser({ displayName: 'Maya Torres' });
  const { store } = await seedVisit({ supervisor, rep });
  const phone = await openPhone(rep);
  const { page, device } = phone;
  await openTab(page, 'Settings');
  await expect(page.getByText(/Last synced/)).toBeVisible();
  await captureScreen(page, 'settings');

  await device.setAirplaneMode(true);
  await openTab(page, 'Route');
  await checkIn(phone, store);
  await goBack(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-offline');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();

  await page.route(/\/sync\/push/, refusePush);
  await device.setAirplaneMode(false);
  await expect(
    page.getByText('Couldn’t be uploaded', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'settings-failed-items');
  await captureNarrowScreen(page, 'settings-failed-items');
});
