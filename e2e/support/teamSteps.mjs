import { expect } from '@playwright/test';
import { getField } from './catalogSteps.mjs';
import { getButton } from './visitSteps.mjs';

export const getMemberRow = (page, { email }) =>
  page.getByRole('button', { name: email });

/** Opens the invitation from Team, fills it in and sends it. */
export async function sendInvitation(page, { email, displayName }) {
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Work email').fill(email);
  await getField(page, 'Name').fill(displayName);
  await getButton(page, 'Send invitation').click();
}

/** Invites `rep`, `{ email, displayName }`, from Team, and waits until the list shows them. */
export async function inviteRep(page, rep) {
  await sendInvitation(page, rep);
  await expect(getMemberRow(page, rep)).toBeVisible();
}

/** Gives `member` the role called `roleLabel` from Team, and confirms it. */
export async function changeRole(page, member, roleLabel) {
  await getMemberRow(page, member).click();
  await page.getByRole('radio', { name: roleLabel }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Change role').click();
}
