import { claimSignInMail } from '../dev/mail/mailClient.mjs';
import { expect, test } from './support/fixtures.mjs';

async function expectProfile(page, user) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(user.email)).toBeVisible();
}

test('signs in with the mailed link', async ({ rep, openPhone }) => {
  const { page } = await openPhone(rep);

  await expectProfile(page, rep);
});

test('signs in with the mailed code', async ({ stack, rep, openPhone }) => {
  const { page } = await openPhone();
  await page.getByLabel('Work email').fill(rep.email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeVisible();

  const { code } = await claimSignInMail(stack.mailUrl, rep.email);
  await codeField.fill(code);

  await expectProfile(page, rep);
});

test('stays signed in after an offline restart', async ({ rep, openPhone }) => {
  const { page, device } = await openPhone(rep);

  await device.setAirplaneMode(true);
  await device.restartApp();

  await expectProfile(page, rep);
});
