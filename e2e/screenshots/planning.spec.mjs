import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  getMissionCards,
  openMissionStatus,
} from '../support/missionSteps.mjs';
import {
  chooseDate,
  chooseInField,
  getDateAfter,
  getPickerField,
  goToDate,
} from '../support/planSteps.mjs';
import { getButton, goBack, openTab } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };

const pressFirst = (page, name) =>
  page.getByRole('button', { name }).first().click();

async function openDemoTab(openPhone, name) {
  const phone = await openPhone(DEMO_SUPERVISOR);
  await openTab(phone.page, name);
  return phone;
}

/** Goes back week by week to a day whose summary matches `pattern`, and shows it. */
async function showDay(page, pattern) {
  const days = page.getByRole('radio', { name: pattern });
  while ((await days.count()) === 0) {
    await getButton(page, 'Previous week').click();
  }
  await days.first().click();
}

test('Plan', async ({ openPhone }) => {
  const { page, device } = await openDemoTab(openPhone, 'Plan');
  await expect(
    page.getByRole('button', { name: 'Change the day of' }).first(),
  ).toBeVisible();
  await captureScreen(page, 'plan');
  await pressFirst(page, 'Rep: ');
  await captureScreen(page, 'plan-rep-filter');
  await getButton(page, 'Close').click();

  await pressFirst(page, 'Change the day of');
  await captureScreen(page, 'plan-day-actions');
  await pressFirst(page, 'Reassign to another rep');
  await captureScreen(page, 'plan-reassign');
  await getButton(page, 'Close').click();

  await showDay(page, /missed/);
  await captureScreen(page, 'plan-missed');
  await captureNarrowScreen(page, 'plan-missed');
  await showDay(page, /skipped/);
  await page
    .getByText('Skipped', { exact: true })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-skipped');

  await device.setAirplaneMode(true);
  await goToDate(page, getDateAfter(60));
  await captureScreen(page, 'plan-empty-offline');
});

test('Plan visits', async ({ openPhone }) => {
  const { page } = await openDemoTab(openPhone, 'Plan');
  await getButton(page, 'Add visits').click();
  await getButton(page, 'Plan visits').last().click();
  await captureScreen(page, 'plan-visits-errors');

  await getPickerField(page, 'Rep').click();
  await page.getByRole('radio', { name: 'that week' }).first().click();
  await getButton(page, 'Add a whole group').click();
  await page.getByRole('radio', { name: 'stores' }).first().click();
  await getPickerField(page, 'Stores').click();
  await captureScreen(page, 'plan-visits-stores');
  await getButton(page, 'Done').click();
  await chooseInField(page, 'Repeat', 'Every 2 weeks');
  await chooseDate(page, 'End date', getDateAfter(56));
  await captureScreen(page, 'plan-visits');
  await page
    .getByText(/new visits$/)
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'plan-visits-duplicates');
  await captureNarrowScreen(page, 'plan-visits-duplicates');
});

test('Missions', async ({ openPhone }) => {
  const { page, device } = await openDemoTab(openPhone, 'Missions');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'missions');
  await captureNarrowScreen(page, 'missions');

  await getMissionCards(page).first().click();
  await getButton(page, 'Edit mission').click();
  await captureScreen(page, 'mission-edit');
  await getButton(page, 'Close').click();
  await getButton(page, 'Assign').click();
  await captureScreen(page, 'mission-assign');
  await getButton(page, 'Close').click();
  await goBack(page);

  await openMissionStatus(page, 'Assigned');
  await page.getByRole('checkbox').nth(1).click();
  await device.setAirplaneMode(true);
  await captureScreen(page, 'missions-assigned-offline');
  await device.setAirplaneMode(false);
  await getMissionCards(page).first().click();
  await expect(getButton(page, 'Change visit')).toBeVisible();
  await captureScreen(page, 'mission-detail');
  await captureNarrowScreen(page, 'mission-detail');
  await goBack(page);

  await openMissionStatus(page, 'Done');
  await expect(getMissionCards(page).first()).toBeVisible();
  await captureScreen(page, 'missions-done');
  await pressFirst(page, '1 photo');
  await expect(page.getByText('Completed')).toBeVisible();
  await captureScreen(page, 'mission-result');
});

test('Plan and Missions without data', async ({
  supervisor,
  openPhone,
  consoleGuard,
}) => {
  consoleGuard.allowMessage(/status of 500/);
  const { page, device } = await openPhone(supervisor);
  await openTab(page, 'Plan');
  await getButton(page, 'Add visits').click();
  await captureScreen(page, 'plan-visits-no-stores');
  await goBack(page);

  await openTab(page, 'Missions');
  await expect(page.getByText('No suggested missions')).toBeVisible();
  await captureScreen(page, 'missions-empty');

  const heldRoutes = [];
  await page.route('**/missions?*', route => heldRoutes.push(route));
  await openMissionStatus(page, 'Accepted');
  await captureScreen(page, 'missions-loading');
  await Promise.all(heldRoutes.map(route => route.fulfill({ status: 500 })));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'missions-error');
  await device.setAirplaneMode(true);
  await captureScreen(page, 'missions-offline');
});
