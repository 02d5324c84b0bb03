import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.mjs';
import { getField, openSetup } from './support/catalogSteps.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  changeRole,
  getMemberRow,
  inviteRep,
  sendInvitation,
} from './support/teamSteps.mjs';
import { getButton, goBack } from './support/visitSteps.mjs';

async function openTeam(openPhone, supervisor) {
  const phone = await openPhone(supervisor);
  await openSetup(phone.page, 'Team');
  return phone;
}

const getTab = (page, name) => page.getByRole('tab', { name });

test('an invited rep signs in, and Team then shows their last sync', async ({
  supervisor,
  openPhone,
}) => {
  const rep = { email: `${randomUUID()}@example.com`, displayName: 'New Rep' };
  const { page } = await openTeam(openPhone, supervisor);
  await inviteRep(page, rep);
  await expect(getMemberRow(page, rep)).toContainText('Not signed in yet');

  const { page: repPage } = await openPhone(rep);
  await expect(repPage.getByText('No visits assigned today')).toBeVisible();
  await goBack(page);
  await openSetup(page, 'Team');

  await expect(getMemberRow(page, rep)).toContainText('Synced just now');
});

test('inviting a member again names them beside the kept address', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { page } = await openTeam(openPhone, supervisor);
  const email = rep.email.toUpperCase();

  await sendInvitation(page, { email, displayName: 'Second Try' });

  await expect(page.getByRole('alert')).toContainText(
    `Test Rep (${rep.email}) is already on your team.`,
  );
  await expect(getField(page, 'Work email')).toHaveValue(email);
  await expect(getField(page, 'Name')).toHaveValue('Second Try');
});

test('deactivation names the planned visits and signs the rep out, until reactivation', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const { page: repPage } = await openPhone(rep);
  const { page } = await openTeam(openPhone, supervisor);

  await getMemberRow(page, rep).click();
  await getButton(page, 'Deactivate').click();
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('They still have 1 planned visit');
  await getButton(dialog, 'Deactivate').click();
  await expect(getField(repPage, 'Work email')).toBeVisible();

  await getButton(page, 'Reactivate').click();
  await expect(getButton(page, 'Deactivate')).toBeVisible();
  const { page: returningPage } = await openPhone(rep);
  await expect(returningPage.getByText(store.name)).toBeVisible();
});

test('the last supervisor keeps their role', async ({
  supervisor,
  openPhone,
}) => {
  const { page } = await openTeam(openPhone, supervisor);

  await changeRole(page, supervisor, 'Field rep');

  await expect(page.getByRole('alert')).toContainText(
    'is the last active supervisor',
  );
});

test('two members swap roles, and each phone moves to the other tabs', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { page: repPage } = await openPhone(rep);
  const { page, device } = await openTeam(openPhone, supervisor);

  await changeRole(page, rep, 'Supervisor');
  await expect(getTab(repPage, 'Dashboard')).toBeVisible();
  await changeRole(page, supervisor, 'Field rep');

  await expect(page.getByText('No visits assigned today')).toBeVisible();
  await device.restartApp();
  await expect(getTab(page, 'Route')).toBeVisible();
  await expect(getTab(page, 'Setup')).toHaveCount(0);
});

test('Team says that it needs a connection, and loads when it returns', async ({
  supervisor,
  openPhone,
}) => {
  const { page, device } = await openPhone(supervisor);
  await expect(page.getByText('No submitted visits yet')).toBeVisible();
  await device.setAirplaneMode(true);

  await openSetup(page, 'Team');
  await expect(page.getByText('This needs a connection.').last()).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(getMemberRow(page, supervisor)).toBeVisible();
});
