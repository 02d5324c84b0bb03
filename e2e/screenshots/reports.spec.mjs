import {
  captureQueryStates,
  captureScreen,
} from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { createStore, describeAudit } from '../support/knownVisits.mjs';
import { chooseFilter, showAnswers } from '../support/reportSteps.mjs';
import {
  seedProducts,
  seedSubmittedVisit,
} from '../support/seedSubmittedVisit.mjs';
import { getButton, goBack, openTab } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };
const LONG_REP_NAME =
  'María Guadalupe Fernández de la Concepción Rodríguez-Ortega';
const LONG_STORE_NAME =
  'Supermercados Internacionales del Noroeste, Sucursal Centro 2';
const NARROW_VIEWPORT = { width: 320, height: 640 };

const getRows = (page, name) => page.getByRole('button', { name });

/** Scrolls the topmost screen until `text` is at its top. */
async function scrollToText(page, text) {
  await page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

async function openDashboard(openPhone) {
  const phone = await openPhone(DEMO_SUPERVISOR);
  await expect(phone.page.getByText('Overall trend')).toBeVisible();
  return phone;
}

async function openStoreAndVisit(page, onStoreReport) {
  await getRows(page, /visits? done.*%/)
    .nth(1)
    .click();
  await expect(getRows(page, /^Photo 1 of/)).toBeVisible();
  await onStoreReport();
  await scrollToText(page, 'Past visits');
  await getRows(page, /photos Synced/)
    .first()
    .click();
  await expect(getButton(page, 'Reject visit')).toBeVisible();
}

test('Dashboard and its lists', async ({ openPhone }) => {
  const { page } = await openDashboard(openPhone);
  await getRows(page, /^Availability: /).click();
  await captureScreen(page, 'dashboard');
  await scrollToText(page, 'Availability trend');
  await captureScreen(page, 'dashboard-attention');
  await scrollToText(page, /^Flagged visits$/);
  await captureScreen(page, 'dashboard-flagged');

  await getRows(page, 'All flagged visits').click();
  await expect(page.getByRole('tab', { name: /^Flagged \d/ })).toBeVisible();
  await captureScreen(page, 'visit-list');
  await goBack(page);
  await getRows(page, 'All store reports').click();
  await expect(getRows(page, /visits done/).nth(6)).toBeVisible();
  await captureScreen(page, 'store-list');
  await goBack(page);

  await getRows(page, 'Date range: ').click();
  await captureScreen(page, 'dashboard-date-range');
  await page.getByRole('radio', { name: 'Custom dates' }).click();
  await captureScreen(page, 'dashboard-custom-dates');
  await getButton(page, 'Show these dates').click();
  await chooseFilter(page, 'Rep', DEMO_SUPERVISOR.email);
  await expect(page.getByText('No submitted visits match')).toBeVisible();
  await captureScreen(page, 'dashboard-no-match');
});

test('Store Report and Visit Report', async ({ openPhone }) => {
  const { page } = await openDashboard(openPhone);
  await openStoreAndVisit(page, async () => {
    await captureScreen(page, 'store-report');
    await scrollToText(page, /^Photos from/);
    await captureScreen(page, 'store-report-visits');
  });
  await captureScreen(page, 'visit-report');
  await scrollToText(page, /^Photos$/);
  await captureScreen(page, 'visit-report-answers');
  for (const title of ['POP', 'Price Check', 'Shelf Share & Availability']) {
    await showAnswers(page, title);
    await scrollToText(page, new RegExp(`^${title}$`));
    const name = title.split(' ')[0].toLowerCase();
    await captureScreen(page, `visit-report-${name}`);
    await getRows(page, `Hide ${title}:`).click();
  }
  await getButton(page, 'Show problems only').click();
  await scrollToText(page, /^Answers$/);
  await captureScreen(page, 'visit-report-problems');
  await getButton(page, 'Show all answers').click();
  await scrollToText(page, /^History$/);
  await captureScreen(page, 'visit-report-history');
  await getButton(page, 'Reject visit').click();
  await getButton(page, 'Reject and send back').click();
  await captureScreen(page, 'visit-report-reject');
});

test('reports on a narrow phone', async ({ openPhone }) => {
  const { page } = await openDashboard(openPhone);
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, 'dashboard-narrow');
  await openStoreAndVisit(page, () =>
    captureScreen(page, 'store-report-narrow'),
  );
  await captureScreen(page, 'visit-report-narrow');
});

test('Dashboard of an empty organization', async ({
  organization,
  openPhone,
  supervisor,
}) => {
  await organization.inviteUser();
  const { page } = await openPhone(supervisor);
  await expect(getRows(page, 'Invite a rep, done')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
});

test('a first visit, with long names and no store position', async ({
  organization,
  openPhone,
  supervisor,
}) => {
  const rep = await organization.inviteUser({ displayName: LONG_REP_NAME });
  const store = await createStore(supervisor, {
    name: LONG_STORE_NAME,
    lat: null,
    lng: null,
  });
  const products = await seedProducts(supervisor, [
    { name: 'Cola', suggestedPrice: '2.00' },
  ]);
  await seedSubmittedVisit(
    { supervisor, rep, store: { ...store, lat: 45.5, lng: -122.6 } },
    {
      distanceM: null,
      ...describeAudit(products, { facings: [10], price: '2.50' }),
    },
  );
  const { page } = await openPhone(supervisor);
  await page.setViewportSize(NARROW_VIEWPORT);
  await openTab(page, 'Plan');
  await captureScreen(page, 'plan-long-names');
  await getRows(page, LONG_STORE_NAME).last().click();
  await scrollToText(page, 'The store had no coordinates');
  await captureScreen(page, 'visit-report-no-position');
  await getButton(page, 'Mark reviewed').click();
  await expect(getButton(page, 'Undo review')).toBeVisible();
  await captureScreen(page, 'visit-report-reviewed');
  await getRows(page, 'Use as the store’s position').click();
  await captureScreen(page, 'visit-report-set-position');
});

test('reports while loading, failing and offline', async ({
  openPhone,
  consoleGuard,
}) => {
  consoleGuard.allowMessage(/status of 500/);
  const phone = await openDashboard(openPhone);
  const { page, device } = phone;

  async function captureStates(name, loadedText, openScreen) {
    await captureQueryStates(phone, name, /\/(reports|visits)\//, openScreen);
    await expect(page.getByText(loadedText).last()).toBeVisible();
  }

  await captureStates('dashboard', 'Overall trend', () =>
    chooseFilter(page, 'Date range', 'Last 90 days'),
  );
  await device.setAirplaneMode(true);
  await captureScreen(page, 'dashboard-stale');
  await device.setAirplaneMode(false);
  await captureStates('store-report', 'Past visits', () =>
    getRows(page, /visits? done.*%/)
      .nth(1)
      .click(),
  );
  await scrollToText(page, 'Past visits');
  await captureStates('visit-report', 'Reject visit', () =>
    getRows(page, /photos Synced/)
      .nth(1)
      .click(),
  );
});
