import {
  captureNarrowScreen,
  captureQueryStates,
  captureScreen,
} from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { capturePortalPage, choosePortalFilter } from '../support/portal.mjs';
import { getButton, openTab } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };

test('Mission results', async ({ openPhone }) => {
  const { page } = await openPhone(DEMO_SUPERVISOR);
  await openTab(page, 'Missions');
  await getButton(page, 'Mission results').click();
  await expect(page.getByRole('group', { name: 'Low stock' })).toBeVisible();
  await captureScreen(page, 'mission-outcomes');
  await captureNarrowScreen(page, 'mission-outcomes');
  await page.getByText('The likely range allows').scrollIntoViewIfNeeded();
  await captureScreen(page, 'mission-outcomes-method');

  await page.getByRole('button', { name: /^Store: / }).click();
  await page.getByRole('radio', { name: /^Birch Lane Grocer/ }).click();
  await expect(page.getByText('Too few missions').first()).toBeVisible();
  await captureScreen(page, 'mission-outcomes-too-few');
});

test('Mission results without data', async ({ supervisor, openPhone }) => {
  const phone = await openPhone(supervisor);
  const { page } = phone;
  await openTab(page, 'Missions');
  await captureQueryStates(
    phone,
    'mission-outcomes',
    /reports\/mission-outcomes/,
    () => getButton(page, 'Mission results').click(),
  );
  await expect(page.getByText('No results yet')).toBeVisible();
  await captureScreen(page, 'mission-outcomes-empty');
});

test('portal: Mission results', async ({ openPortal }) => {
  const page = await openPortal(DEMO_SUPERVISOR, '/missions/results');
  await expect(page.getByRole('region', { name: 'Low stock' })).toBeVisible();
  await capturePortalPage(page, 'mission-outcomes');
  await choosePortalFilter(page, 'Stores', 'Hypermarket');
  await capturePortalPage(page, 'mission-outcomes-group');
});
