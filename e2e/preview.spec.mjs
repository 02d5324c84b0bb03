import { requestSignInMail } from '../dev/mail/mailClient.mjs';
import { expect, test } from './support/fixtures.mjs';

test('the preview’s airplane mode takes the phone offline', async ({
  page,
  stack,
  rep,
  consoleGuard,
}) => {
  consoleGuard.watchPage(page);
  const phone = page.frameLocator('iframe');
  await page.goto(stack.previewUrl);
  await expect(phone.getByLabel('Work email')).toBeVisible();
  const { code } = await requestSignInMail(stack, rep.email);
  const mail = page.getByRole('article').filter({ hasText: code });
  await mail.getByRole('button', { name: 'Open link on phone' }).click();
  await phone.getByRole('tab', { name: 'Settings' }).click();

  await page.getByLabel('Airplane mode').check();

  await expect(
    phone.getByText('You’re offline', { exact: true }),
  ).toBeVisible();
});
