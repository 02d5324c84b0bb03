import { claimSignInMail, requestSignInMail } from '../dev/mail/mailClient.mjs';
import { expect, test } from './support/fixtures.mjs';
import { expectAccessible, getPageHeading } from './support/portal.mjs';

async function requestMail(stack, page, email) {
  await page.getByLabel('Work email').fill(email);
  await page.keyboard.press('Enter');
  await expect(getPageHeading(page, 'Check your email')).toBeVisible();
  return claimSignInMail(stack.mailUrl, email);
}

async function enterCode(page, code) {
  await page.getByLabel('6-digit code').fill(code);
  await page.keyboard.press('Enter');
}

const readSessionToken = page =>
  page.evaluate(() => localStorage.getItem('aislemark.sessionToken'));

test('portal: a supervisor signs in with the emailed code', async ({
  stack,
  supervisor,
  openPortal,
}) => {
  const page = await openPortal();
  await expect(getPageHeading(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);

  await enterCode(
    page,
    (await requestMail(stack, page, supervisor.email)).code,
  );

  await expect(getPageHeading(page, 'Dashboard')).toBeVisible();
  await page.reload();
  await expect(getPageHeading(page, 'Dashboard')).toBeVisible();
});

test('portal: a deep link survives sign-in by a link that opens in another tab', async ({
  stack,
  supervisor,
  openPortal,
}) => {
  const path = '/visits?from=2027-01-04&to=2027-01-10&flagged=true';
  const firstTab = await openPortal(null, path);
  const { link } = await requestMail(stack, firstTab, supervisor.email);

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(link);
  // Opening the link again, as after a mail scanner, must leave its token unused.
  await secondTab.reload();
  await secondTab.getByRole('button', { name: 'Open the portal' }).click();

  await expect(secondTab).toHaveURL(`/portal${path}`);
  await expect(firstTab).toHaveURL(`/portal${path}`);
});

test('portal: a used link explains itself and offers a new one', async ({
  stack,
  supervisor,
  openPortal,
}) => {
  const { link, token } = await requestSignInMail(stack, supervisor.email);
  await supervisor.request('POST', '/auth/verify', { token });
  const page = await openPortal();

  await page.goto(link);
  await page.getByRole('button', { name: 'Open the portal' }).click();

  await expect(page.getByRole('alert')).toContainText(/expired|used/);
  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('portal: a link asks before it replaces the signed-in account', async ({
  stack,
  organization,
  supervisor,
  openPortal,
}) => {
  const colleague = await organization.inviteUser({
    role: 'supervisor',
    displayName: 'Second Supervisor',
  });
  const page = await openPortal(supervisor);

  await page.goto((await requestSignInMail(stack, colleague.email)).link);
  await page.getByRole('button', { name: 'Open the portal' }).click();
  await page.getByRole('button', { name: 'Sign in with the link' }).click();

  await expect(page.getByRole('complementary')).toContainText(
    'Second Supervisor',
  );
});

test('portal: an unknown address is told to ask for an invitation', async ({
  openPortal,
}) => {
  const page = await openPortal();

  await page.getByLabel('Work email').fill('unknown@example.com');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText(
    'Ask your supervisor for an invitation.',
  );
});

test('portal: a rep is told to use the phone app', async ({
  stack,
  rep,
  openPortal,
}) => {
  const page = await openPortal();

  await enterCode(page, (await requestMail(stack, page, rep.email)).code);

  await expect(getPageHeading(page, 'Use the phone app')).toBeVisible();
  expect(await readSessionToken(page)).toBeNull();
});

test('portal: sign-out revokes the session', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor);
  const headers = { Authorization: `Bearer ${await readSessionToken(page)}` };

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(getPageHeading(page, 'Sign in')).toBeVisible();
  expect((await page.request.get('/auth/profile', { headers })).status()).toBe(
    401,
  );
});

test('portal: a session that has ended returns to sign-in', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor);
  const headers = { Authorization: `Bearer ${await readSessionToken(page)}` };

  await page.request.post('/auth/sign-out', { headers });
  await page.reload();

  await expect(getPageHeading(page, 'Sign in')).toBeVisible();
});
