import { randomUUID } from 'node:crypto';
import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { signInByLink } from '../support/phone.mjs';
import { showAnswers } from '../support/reportSteps.mjs';
import { seedVisit } from '../support/seedVisit.mjs';
import { finishTask, takePhoto } from '../support/taskSteps.mjs';
import {
  getButton,
  goBack,
  openTab,
  openTask,
  openVisit,
  submitVisit,
} from '../support/visitSteps.mjs';
import { DEMO_REP_EMAIL, stageRoute, SYNC_URL_PATTERN } from './stageRoute.mjs';

const STARTED_STORE = {
  name: 'Northgate Market',
  lat: 45.5352,
  lng: -122.6555,
};
const PLANNED_STORE = { name: 'Harbor Foods', lat: 45.5268, lng: -122.664 };
const REJECTED_STORE = { name: 'Corner Pantry' };

async function openStagedPhone(stack, openPhone) {
  const phone = await openPhone();
  await phone.device.setPositionNear(STARTED_STORE, 40);
  await stageRoute(stack, phone);
  await expect(phone.page.getByText('Up next')).toBeVisible();
  return phone;
}

async function scrollDown(page, distance) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('route, started visit and summary', async ({ stack, openPhone }) => {
  const { page, device } = await openStagedPhone(stack, openPhone);
  await captureScreen(page, 'route');
  await captureNarrowScreen(page, 'route');
  await scrollDown(page, 2000);
  await captureScreen(page, 'route-end');
  await scrollDown(page, -2000);

  await openVisit(page, STARTED_STORE);
  await getButton(page, 'Store details').click();
  await captureScreen(page, 'store-visit-details');
  await getButton(page, 'Close').click();
  await getButton(page, 'Check out').click();
  await captureScreen(page, 'store-visit-missing-task');
  await captureNarrowScreen(page, 'store-visit-missing-task');

  await device.setAirplaneMode(true);
  await openTask(page, 'Planogram');
  await takePhoto(page, 'Planogram');
  await finishTask(page);
  await scrollDown(page, -2000);
  await captureScreen(page, 'store-visit-offline');
  await getButton(page, 'Check out').click();
  await expect(getButton(page, 'Submit visit')).toBeEnabled();
  await captureScreen(page, 'visit-summary');
  await captureNarrowScreen(page, 'visit-summary');
  await submitVisit(page);
  await captureScreen(page, 'visit-summary-queued');
  await getButton(page, 'Back to route').click();
  await captureScreen(page, 'route-offline');
  await openVisit(page, REJECTED_STORE);
  await captureScreen(page, 'store-visit-rejected');
});

test('check-in and skipping', async ({ stack, openPhone }) => {
  const { page, device } = await openStagedPhone(stack, openPhone);
  await openVisit(page, PLANNED_STORE);
  await captureScreen(page, 'store-visit-planned');
  await captureNarrowScreen(page, 'store-visit-planned');

  await device.setAirplaneMode(true);
  await device.setPermission('location', 'denied');
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'store-visit-location-denied');
  await getButton(page, 'Not now').click();
  await device.setPermission('location', 'granted');
  await device.setPositionNear(PLANNED_STORE, 400);
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'store-visit-outside-warning');
  await getButton(page, 'Check in anyway').click();
  await captureScreen(page, 'store-visit-flagged');

  await getButton(page, 'Can’t visit').click();
  await page.getByRole('radio', { name: 'Other reason' }).click();
  await getButton(page, 'Skip visit').click();
  await captureScreen(page, 'store-visit-skip');
  await captureNarrowScreen(page, 'store-visit-skip');
  await page.getByLabel('Note').fill('The store is flooded.');
  await getButton(page, 'Skip visit').click();
  await openTab(page, 'History');
  await openVisit(page, PLANNED_STORE);
  await expect(page.getByText('Visit skipped')).toBeHidden();
  await captureScreen(page, 'visit-summary-skipped');
});

test('history', async ({ stack, openPhone, consoleGuard }) => {
  const { page, device } = await openStagedPhone(stack, openPhone);
  await openTab(page, 'History');
  await captureScreen(page, 'history');
  await captureNarrowScreen(page, 'history');
  await openVisit(page, STARTED_STORE);
  await captureScreen(page, 'visit-summary-synced');
  await scrollDown(page, 600);
  await showAnswers(page, 'Stock');
  await captureScreen(page, 'visit-summary-answers');
  await goBack(page);
  await device.setAirplaneMode(true);
  await captureScreen(page, 'history-offline');
  consoleGuard.allowMessage(/database or disk is full/);
  await device.failStatements(/visit_document/);
  await openVisit(page, PLANNED_STORE);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'visit-summary-error');
  await device.stopFailing();
  await device.delayStatements(/visit_document/);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'visit-summary-loading');
  await device.stopDelaying();
  await goBack(page);
  await page.getByRole('searchbox').fill('Airport');
  await captureScreen(page, 'history-no-match');
});

test('route and history without data', async ({ stack, rep, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const pullRoute = new Promise(resolve => {
    page.route(SYNC_URL_PATTERN, resolve, { times: 1 });
  });
  await signInByLink(stack, phone, rep.email);
  await captureScreen(page, 'route-loading');
  await page.route(SYNC_URL_PATTERN, route => route.fulfill({ status: 503 }));
  await (await pullRoute).fulfill({ status: 503 });
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreen(page, 'route-error');

  await page.unroute(SYNC_URL_PATTERN);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No visits assigned today.')).toBeVisible();
  await captureScreen(page, 'route-empty');
  await openTab(page, 'History');
  await captureScreen(page, 'history-empty');
});

test('locating, and a removed visit', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedVisit(
    { supervisor, rep },
    { store: { lat: null, lng: null } },
  );
  const { page } = await openPhone(rep);
  await openVisit(page, store);
  await page.evaluate(() => {
    window.device.services.location.getCurrentPosition = () =>
      new Promise(() => {});
  });
  await getButton(page, 'Check in').click();
  await captureScreen(page, 'store-visit-locating');

  await supervisor.push([
    {
      table: 'visits',
      recordId: visit.id,
      op: 'delete',
      baseVersion: visit.version,
    },
  ]);
  await expect(page.getByText('This visit was removed')).toBeVisible();
  await captureScreen(page, 'store-visit-removed');
});

test('a visit that is too large', async ({ stack, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const options = Array(100).fill('😀'.repeat(200));
  const inflateForm = form => ({
    ...form,
    id: randomUUID(),
    fields: Array.from({ length: 100 }, () => ({
      ...form.fields.find(field => field.type === 'single_choice'),
      id: randomUUID(),
      options,
    })),
  });
  await page.route(SYNC_URL_PATTERN, async route => {
    const response = await route.fetch();
    const json = await response.json();
    const form = json.records.forms?.find(
      ({ title }) => title === 'Cooler check',
    );
    if (form) {
      json.records.forms = [form, form].map(inflateForm);
    }
    await route.fulfill({ response, json });
  });
  await signInByLink(stack, phone, DEMO_REP_EMAIL);
  await openVisit(page, STARTED_STORE);
  await getButton(page, 'Check in').click();
  await expect(page.getByText(/too large to upload/)).toBeVisible();
  await captureScreen(page, 'store-visit-too-large');
});
