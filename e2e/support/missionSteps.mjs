import { getButton } from './visitSteps.mjs';

/** Opens the status tab, such as "Accepted", of the Missions tab. */
export function openMissionStatus(page, statusName) {
  return page.getByRole('tab', { name: statusName }).click();
}

export const getMissionCards = page =>
  page.getByRole('button', { name: /(Out of stock|Low stock|Sales drop) \w/ });

/** Selects every mission of the open list, and presses `actionTitle` in the footer. */
export async function changeAllMissions(page, actionTitle) {
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await getButton(page, actionTitle).click();
}

/** Presses Delete in the open confirmation. */
export function confirmDeletion(page) {
  return page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
}
