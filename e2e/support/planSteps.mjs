import { expect } from '@playwright/test';
import { getButton, openTab } from './visitSteps.mjs';

const DAY_MS = 86_400_000;

/** Returns the calendar date `dayCount` days from today, in UTC. */
export function getDateAfter(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the button of the picker field called `label`. */
export const getPickerField = (page, label) =>
  page.getByRole('button', { name: new RegExp(`^${label}: `) }).last();

/** Picks the calendar date `date` in the date field, or other button, called `label`. */
export async function chooseDate(page, label, date) {
  await getPickerField(page, label).click();
  await page.getByLabel('Selected date').fill(date);
  await getButton(page, 'OK').click();
}

/** Picks `optionName` in the select field called `label`. */
export async function chooseInField(page, label, optionName) {
  await getPickerField(page, label).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Shows `date` on the Plan tab. */
export function goToDate(page, date) {
  return chooseDate(page, 'Go to a date', date);
}

/** Opens "Plan visits" from any tab, and fills in the rep, the stores and, unless today, the date. */
export async function fillPlan(page, { repName, storeNames, date }) {
  await openTab(page, 'Plan');
  await getButton(page, 'Add visits').click();
  await expect(getPickerField(page, 'Repeat')).toBeVisible();
  await chooseInField(page, 'Rep', repName);
  await getPickerField(page, 'Stores').click();
  for (const name of storeNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Done').click();
  if (date) {
    await chooseDate(page, 'Date', date);
  }
}

/** Saves the filled plan, which must make `visitCount` visits, and waits for the Plan tab. */
export async function savePlan(page, visitCount) {
  const countText =
    visitCount === 1
      ? '1 visit'
      : `${visitCount.toLocaleString('en-US')} visits`;
  await getButton(page, `Plan ${countText}`).click();
  await expect(getPickerField(page, 'Repeat')).toHaveCount(0);
}

/** Plans one visit through the screens, for today unless `date` is given. */
export async function planVisit(page, { repName, storeName, date }) {
  await fillPlan(page, { repName, storeNames: [storeName], date });
  await savePlan(page, 1);
}
