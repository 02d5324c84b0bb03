import {
  chooseInSheet,
  closeScreens,
  createRecord,
  fillFields,
  getRow,
  openSetup,
  saveRecord,
  takeReferenceImage,
} from './support/catalogSteps.mjs';
import { getNumberInput } from './support/countSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import { checkIn, getButton, openTask } from './support/visitSteps.mjs';

const pollLiveRecords = (user, table) =>
  expect.poll(async () =>
    (await user.pull())[table].filter(record => !record.deletedAt),
  );

test('a price override and a reference image reach a rep who then goes offline', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const products = ['Cola', 'Water'].map(name => ({
    name,
    suggestedPrice: '2.00',
  }));
  const { store, group } = await seedVisit({ supervisor, rep }, { products });
  const { page, device } = await openPhone(supervisor);
  await openSetup(page, 'Store groups', group.name, 'Assortment');
  await device.setAirplaneMode(true);
  await getButton(page, 'Add products').click();
  await chooseInSheet(page, ['Cola'], 'Add');
  await getRow(page, 'Cola').click();
  await fillFields(page, { 'Group price': '2.50' });
  await saveRecord(page, 'assortment item');
  await closeScreens(page, 1);
  await getRow(page, 'Planogram').click();
  await getButton(page, 'Add planogram item').click();
  await fillFields(page, { 'What to check': 'Brand block' });
  await takeReferenceImage(page);
  await saveRecord(page, 'planogram item');
  const repPhone = await openPhone(rep);

  await device.setAirplaneMode(false);
  await pollLiveRecords(rep, 'planogramItems').toHaveLength(1);
  const [{ refImageKey }] = (await rep.pull()).planogramItems;
  await expect
    .poll(() =>
      repPhone.device.hasFile(`users/${rep.id}/photos/${refImageKey}.jpg`),
    )
    .toBe(true);
  await repPhone.device.setAirplaneMode(true);
  await checkIn(repPhone, store);

  await openTask(repPhone.page, 'Price Check');
  await expect(repPhone.page.getByText('$2.50')).toBeVisible();
  await expect(getNumberInput(repPhone.page, 'Water price')).toBeHidden();
  await closeScreens(repPhone.page, 1);
  await openTask(repPhone.page, 'Planogram');
  await expect(
    getButton(repPhone.page, 'Reference image, Planogram').locator('img'),
  ).toHaveAttribute('src', /^blob:/);
});

test('a store moves from a deleted group to another while offline', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, group } = await seedVisit(
    { supervisor, rep },
    { popMaterials: ['Shelf strip'] },
  );
  const { page, device } = await openPhone(supervisor);
  await openSetup(page, 'Store groups', group.name, 'Rename or delete');
  await device.setAirplaneMode(true);
  await getButton(page, 'Delete group').click();
  await expect(
    page.getByText(
      'Its 1 store will stay, without a group. Deleted with it: 1 POP material.',
    ),
  ).toBeVisible();
  await getButton(page, 'Delete').click();
  await createRecord(page, 'group', { Name: 'Kiosks' });
  await getRow(page, 'Stores').click();
  await getButton(page, 'Add stores').click();
  await chooseInSheet(page, [store.name], 'Add');
  await expect(getRow(page, store.name)).toBeVisible();

  await device.setAirplaneMode(false);

  await pollLiveRecords(rep, 'storeGroups').toMatchObject([{ name: 'Kiosks' }]);
  const { storeGroups } = await rep.pull();
  const { id: groupId } = storeGroups.find(({ name }) => name === 'Kiosks');
  await pollLiveRecords(rep, 'stores').toMatchObject([{ groupId }]);
});

test('POP materials are reordered and deleted', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { group } = await seedVisit(
    { supervisor, rep },
    { popMaterials: ['Poster', 'Strip'] },
  );
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Store groups', group.name, 'POP materials');
  await createRecord(page, 'POP material', { Name: 'Wobbler' });

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move up: Wobbler').click();
  await expect(getButton(page, 'Move down: Strip')).toBeDisabled();
  await getButton(page, 'Done').click();
  await getRow(page, 'Poster').click();
  await getButton(page, 'Delete POP material').click();
  await getButton(page, 'Delete').click();

  await expect
    .poll(async () =>
      (await rep.pull()).popMaterials
        .filter(material => !material.deletedAt)
        .sort((a, b) => a.sortIndex - b.sortIndex)
        .map(material => material.name),
    )
    .toEqual(['Wobbler', 'Strip']);
});
