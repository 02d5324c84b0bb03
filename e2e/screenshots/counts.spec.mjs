import { createApiClient } from '../support/apiClient.mjs';
import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import {
  enterNumber,
  getNumberInput,
  SHELF_TITLE,
} from '../support/countSteps.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getToday } from '../support/seedVisit.mjs';
import { checkIn, getButton, openTask } from '../support/visitSteps.mjs';

/** Checks the demo rep in to a supermarket, in airplane mode, and opens the task `title`. */
async function openDemoTask({ stack, openPhone }, title) {
  const rep = await createApiClient(stack, 'rep@demo.example.com');
  const { storeGroups, stores, visits } = await rep.pull();
  const group = storeGroups.find(({ name }) => name === 'Supermarket');
  const store = stores.find(
    ({ id, groupId }) =>
      groupId === group.id &&
      visits.some(
        ({ storeId, status, date }) =>
          storeId === id && status === 'planned' && date === getToday(),
      ),
  );
  const phone = await openPhone(rep);
  await expect(phone.page.getByText(store.name).first()).toBeVisible();
  await phone.device.setAirplaneMode(true);
  await checkIn(phone, store);
  await openTask(phone.page, title);
  return phone;
}

test('Shelf Share & Availability', async ({ stack, openPhone }) => {
  const { page } = await openDemoTask({ stack, openPhone }, SHELF_TITLE);
  await page.getByRole('tab', { name: 'Soft drinks' }).click();
  await captureScreen(page, 'shelf-blank');

  await enterNumber(page, 'Soft drinks total facings', '40');
  await enterNumber(page, 'Cola 600 ml facings', '6');
  await enterNumber(page, 'Orange 600 ml facings', '4');
  await getButton(page, 'Mark absent: Lime Soda 600 ml').click();
  await enterNumber(page, 'Brisa Cola 2 L facings', '12');
  await captureScreen(page, 'shelf');

  await enterNumber(page, 'Cola 600 ml facings', '50');
  await captureScreen(page, 'shelf-error');

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('1 l');
  await captureScreen(page, 'shelf-search');
  await page.getByRole('searchbox').fill('coffee');
  await captureScreen(page, 'shelf-search-empty');
  await getButton(page, 'Close search').click();
  await captureNarrowScreen(page, 'shelf');
});

test('Stock', async ({ stack, openPhone, consoleGuard }) => {
  const { page, device } = await openDemoTask({ stack, openPhone }, 'Stock');
  await enterNumber(page, 'Cola 600 ml units', '18');
  await enterNumber(page, 'Orange 600 ml units', '3');
  await captureScreen(page, 'stock');

  consoleGuard.allowMessage(/Saving the answers/);
  await device.failStatements(/visit_draft/);
  await getButton(page, 'Increase Lime Soda 600 ml units').click();
  await captureScreen(page, 'stock-save-failure');
  await captureNarrowScreen(page, 'stock');
});

test('Price Check', async ({ stack, openPhone }) => {
  const { page } = await openDemoTask({ stack, openPhone }, 'Price Check');
  await enterNumber(page, 'Apple Juice 1 L price', '3.49');
  await enterNumber(page, 'Mango Juice 1 L price', '3.49');
  await enterNumber(page, 'Lime Soda 600 ml price', '2.15');
  await enterNumber(page, 'Cola 600 ml price', '1.95');
  await enterNumber(page, 'Orange 600 ml price', '199');
  await getNumberInput(page, 'Cola 2 L price').focus();
  await captureScreen(page, 'price-check');
  await captureNarrowScreen(page, 'price-check');
});
