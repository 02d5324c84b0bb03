import {
  captureNarrowScreen,
  captureQueryStates,
  captureScreen,
} from '../support/captureScreen.mjs';
import {
  closeScreens,
  createRecord,
  createStore,
  fillFields,
  getRow,
  openSetup,
  saveRecord,
} from '../support/catalogSteps.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { signInByLink } from '../support/phone.mjs';
import { seedVisit } from '../support/seedVisit.mjs';
import { getButton } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };
const LONG_NAME =
  'Supermercados Internacionales del Noroeste, Sucursal Centro 2';

test('Setup and Stores', async ({ openPhone }) => {
  const { page, device } = await openPhone(DEMO_SUPERVISOR);
  await openSetup(page);
  await expect(getRow(page, 'Stores')).toBeVisible();
  await captureScreen(page, 'setup');
  await getRow(page, 'Stores').click();
  await captureScreen(page, 'stores');
  await getButton(page, 'Group: All groups').click();
  await captureScreen(page, 'stores-filter');
  await page.getByRole('radio', { name: 'Supermarket' }).click();
  await page.getByRole('searchbox').fill('pharmacy x');
  await captureScreen(page, 'stores-no-match');
  await page.getByRole('searchbox').fill('northgate');

  await getRow(page, 'Northgate Market').click();
  await captureScreen(page, 'store-editor');
  await device.setPosition(null);
  await getButton(page, 'Use my location').click();
  await page.getByText('Check-in radius').scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-editor-no-fix');
  await device.setPermission('location', 'blocked');
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-editor-denied');
  await captureNarrowScreen(page, 'store-editor');
  await getButton(page, 'Delete store').click();
  await captureScreen(page, 'store-delete');
});

test('Products', async ({ openPhone }) => {
  const { page } = await openPhone(DEMO_SUPERVISOR);
  await openSetup(page, 'Products');
  await captureScreen(page, 'products');
  await captureNarrowScreen(page, 'products');
  await getButton(page, 'Add product').click();
  await getButton(page, 'Save product').click();
  await captureScreen(page, 'product-editor-errors');
});

test('Store groups', async ({ openPhone }) => {
  const { page } = await openPhone(DEMO_SUPERVISOR);
  await openSetup(page, 'Store groups');
  await captureScreen(page, 'store-groups');
  await getRow(page, 'Convenience').click();
  await captureScreen(page, 'store-group');
  await getRow(page, 'Stores').click();
  await captureScreen(page, 'group-stores');
  await getButton(page, 'Add stores').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'group-stores-add');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await closeScreens(page, 1);

  await getRow(page, 'Assortment').click();
  await captureScreen(page, 'assortment');
  await getRow(page, 'Cola 600 ml').click();
  await captureScreen(page, 'assortment-item-editor');
  await closeScreens(page, 2);

  await getRow(page, 'Planogram').click();
  await captureScreen(page, 'checklist-planogram');
  await getButton(page, 'Reorder').click();
  await captureNarrowScreen(page, 'checklist-reorder');
  await closeScreens(page, 1);
  await getRow(page, 'POP materials').click();
  await getRow(page, 'Price wobbler').click();
  await captureScreen(page, 'checklist-item-editor');
});

test('An empty catalog', async ({ supervisor, openPhone }) => {
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Stores');
  await captureScreen(page, 'stores-empty');
  await closeScreens(page, 1);
  await getRow(page, 'Store groups').click();
  await captureScreen(page, 'store-groups-empty');
  await createRecord(page, 'group', { Name: 'Kiosks' });
  await getRow(page, 'Assortment').click();
  await captureScreen(page, 'assortment-empty');
  await closeScreens(page, 1);
  await getRow(page, 'Planogram').click();
  await captureScreen(page, 'checklist-empty');
});

test('Offline and conflicting edits', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const { page, device } = await openPhone(supervisor);
  await openSetup(page, 'Stores', store.name);
  await device.setAirplaneMode(true);
  await fillFields(page, { Name: 'Northgate Fresh' });
  await saveRecord(page, 'store');
  await createStore(page, { name: LONG_NAME, code: 'S2' });
  await expect(page.getByText('Store saved')).not.toBeInViewport();
  await captureNarrowScreen(page, 'stores-offline');

  await supervisor.push([
    {
      table: 'stores',
      recordId: store.id,
      baseVersion: store.version,
      data: { ...store, address: '9 Pier Avenue' },
    },
  ]);
  await device.setAirplaneMode(false);
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureScreen(page, 'stores-conflict');
  await getButton(page, 'Review').click();
  await getButton(page, 'Edit, Store: Northgate Fresh').click();
  await expect(page.getByText(/^Not saved/)).not.toBeInViewport();
  await captureScreen(page, 'store-editor-conflict');
});

test('Setup before the first sync', async ({
  stack,
  supervisor,
  openPhone,
  consoleGuard,
}) => {
  const phone = await openPhone();
  consoleGuard.allowMessage(/status of 500/);
  await captureQueryStates(phone, 'setup', /\/sync(\?|$)/, async () => {
    await signInByLink(stack, phone, supervisor.email);
    await openSetup(phone.page);
  });
});
