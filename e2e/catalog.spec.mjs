import {
  closeScreens,
  createProduct,
  createStore,
  fillFields,
  getField,
  getRow,
  openSetup,
  saveRecord,
} from './support/catalogSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import { getButton } from './support/visitSteps.mjs';

const pollTable = (user, table) =>
  expect.poll(async () => (await user.pull())[table]);

async function openFailedEdit(page, name) {
  await getButton(page, 'Review').click();
  await getButton(page, `Edit, ${name}`).click();
}

test('creates a store at the phone’s location and edits it', async ({
  supervisor,
  openPhone,
}) => {
  const { page, device } = await openPhone(supervisor);
  await device.setPosition({ lat: -33.86881234, lng: -70.5 });
  await openSetup(page, 'Stores');
  await getButton(page, 'Add store').click();
  await fillFields(page, { Name: ' Harbor Foods ', 'Store code': '007' });
  await getButton(page, 'Use my location').click();
  await expect(
    page.getByRole('img', { name: 'Map of the store' }),
  ).toBeVisible();
  await saveRecord(page, 'store');

  await getRow(page, 'Harbor Foods').click();
  await fillFields(page, { Longitude: '-70,25' });
  await saveRecord(page, 'store');

  await pollTable(supervisor, 'stores').toMatchObject([
    {
      name: 'Harbor Foods',
      code: '007',
      address: null,
      lat: -33.868812,
      lng: -70.25,
    },
  ]);
});

test('deleting a store names and deletes its planned visit', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Stores', store.name);

  await getButton(page, 'Delete store').click();
  await expect(
    page.getByText('Its 1 planned visit will be deleted too.'),
  ).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No stores yet')).toBeVisible();
  await expect
    .poll(async () =>
      (await rep.pull()).visits.filter(visit => !visit.deletedAt),
    )
    .toEqual([]);
});

test('a duplicate SKU is refused beside the field', async ({
  supervisor,
  openPhone,
}) => {
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Products');
  await createProduct(page, {
    name: 'Cola',
    sku: 'COLA-1',
    suggestedPrice: '1,5',
  });

  await getButton(page, 'Add product').click();
  await fillFields(page, { Name: 'Cola Zero', SKU: 'cola-1' });
  await getButton(page, 'Save product').click();
  await expect(
    page.getByText('“Cola” already has the SKU COLA-1.'),
  ).toBeVisible();
  await fillFields(page, { SKU: 'COLA-2' });
  await saveRecord(page, 'product');

  await expect(getRow(page, 'Cola Zero')).toBeVisible();
  await expect(getRow(page, 'Cola')).toContainText('$1.50');
});

test('a code that was taken while offline is corrected from Settings', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { page, device } = await openPhone(supervisor);
  await openSetup(page, 'Stores');
  await device.setAirplaneMode(true);
  await createStore(page, { name: 'Harbor Foods', code: 's1' });
  await seedVisit({ supervisor, rep }, { store: { code: 'S1' } });

  await device.setAirplaneMode(false);
  await expect(page.getByText('Not saved · Store: Harbor Foods')).toBeVisible();
  await openFailedEdit(page, 'Store: Harbor Foods');
  await expect(
    page.getByText(/already has the code S1\. Here is/),
  ).toBeVisible();
  await fillFields(page, { 'Store code': 'S2' });
  await saveRecord(page, 'store');

  await pollTable(supervisor, 'stores').toContainEqual(
    expect.objectContaining({ name: 'Harbor Foods', code: 'S2' }),
  );
});

test('a conflict between two supervisors shows both edits', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const { page, device } = await openPhone(supervisor);
  const colleague = await openPhone(
    await organization.inviteUser({ role: 'supervisor' }),
  );
  await openSetup(page, 'Stores', store.name);
  await device.setAirplaneMode(true);
  await fillFields(page, { Name: 'Mine' });
  await saveRecord(page, 'store');
  await openSetup(colleague.page, 'Stores', store.name);
  await fillFields(colleague.page, {
    Name: 'Theirs',
    Address: '9 Pier Avenue',
  });
  await saveRecord(colleague.page, 'store');
  await pollTable(supervisor, 'stores').toMatchObject([{ name: 'Theirs' }]);

  await device.setAirplaneMode(false);
  await expect(getRow(page, 'Theirs')).toBeVisible();
  await openFailedEdit(page, 'Store: Mine');
  await expect(getField(page, 'Name')).toHaveValue('Mine');
  await expect(page.getByText('Currently saved: Theirs')).toBeVisible();
  await getButton(page, 'Use the saved Address').click();
  await saveRecord(page, 'store');

  await expect(getRow(colleague.page, 'Mine')).toContainText('9 Pier Avenue');
});

test('offline edits survive a restart and sync', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  await seedVisit({ supervisor, rep }, { products: [{ name: 'Cola' }] });
  const { page, device } = await openPhone(supervisor);
  await openSetup(page, 'Products', 'Cola');
  await device.setAirplaneMode(true);
  await getButton(page, 'Delete product').click();
  await getButton(page, 'Delete').click();
  await createProduct(page, { name: 'New Cola', sku: 'Cola', minStock: 6 });
  await closeScreens(page, 1);
  await device.restartApp();
  await openSetup(page, 'Products');
  await expect(getRow(page, 'New Cola')).toBeVisible();

  await device.setAirplaneMode(false);

  await expect
    .poll(async () =>
      (await rep.pull()).products.filter(product => !product.deletedAt),
    )
    .toMatchObject([{ name: 'New Cola', sku: 'Cola', minStock: 6 }]);
});
