import {
  captureNarrowScreen,
  captureQueryStates,
  captureScreen,
} from '../support/captureScreen.mjs';
import { closeScreens, getRow, openSetup } from '../support/catalogSteps.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  changeRole,
  getMemberRow,
  sendInvitation,
} from '../support/teamSteps.mjs';
import { getButton } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };
const DEMO_REP = { email: 'rep@demo.example.com' };

test.beforeEach(({ consoleGuard }) =>
  consoleGuard.allowMessage(/status of 500/),
);

test('Team', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_SUPERVISOR);
  const { page, device } = phone;
  await captureQueryStates(phone, 'team', /\/users$/, () =>
    openSetup(page, 'Team'),
  );
  await expect(getMemberRow(page, DEMO_REP).first()).toBeVisible();
  await captureScreen(page, 'team');
  await captureNarrowScreen(page, 'team');

  await getRow(page, DEMO_REP.email).click();
  await captureScreen(page, 'team-member');
  await getButton(page, 'Deactivate').click();
  await captureScreen(page, 'team-member-deactivate');
  await getButton(page, 'Cancel').click();
  await device.setAirplaneMode(true);
  await captureScreen(page, 'team-member-offline');
  await closeScreens(page, 1);
  await captureScreen(page, 'team-stale');
  await device.setAirplaneMode(false);

  await sendInvitation(page, { ...DEMO_REP, displayName: 'New Rep' });
  await expect(page.getByText('is already on your team')).toBeVisible();
  await captureScreen(page, 'team-invite');
});

test('a team of one', async ({ supervisor, openPhone }) => {
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Team');
  await expect(page.getByText('No field reps yet')).toBeVisible();
  await captureScreen(page, 'team-empty');
  await changeRole(page, supervisor, 'Field rep');
  await expect(page.getByText('is the last active supervisor')).toBeVisible();
  await captureScreen(page, 'team-last-supervisor');
});

test('Organization', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_SUPERVISOR);
  const { page } = phone;
  await captureQueryStates(
    phone,
    'organization',
    /\/organization\/options$/,
    () => openSetup(page, 'Organization'),
  );
  await expect(getButton(page, 'Save settings')).toBeVisible();
  await captureScreen(page, 'organization');
  await page
    .getByText('Score targets', { exact: true })
    .evaluate(title => title.scrollIntoView());
  await captureNarrowScreen(page, 'organization');
  await page.getByRole('button', { name: 'Time zone: ' }).click();
  await page.getByRole('searchbox').fill('mexico');
  await captureScreen(page, 'organization-time-zone');
});
