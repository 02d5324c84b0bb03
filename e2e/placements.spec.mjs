import { test as base, expect } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  chooseOption,
  deliverVisit,
  finishShelfTask,
  finishTask,
  listPhotoFiles,
  takePhoto,
} from './support/taskSteps.mjs';
import { checkIn, getButton, goBack, openTask } from './support/visitSteps.mjs';

/** `phone` shows the editor of a new placement. */
const test = base.extend({
  phone: async ({ supervisor, rep, openPhone }, provide) => {
    const { store, visit } = await seedVisit(
      { supervisor, rep },
      { products: [{ name: 'Cola 600 ml' }] },
    );
    const phone = await openPhone(rep);
    await checkIn(phone, store);
    await openTask(phone.page, 'Activation/Secondary Placement');
    await getButton(phone.page, 'Add placement').click();
    await provide({ ...phone, visit });
  },
});

test('a placement with its type, products, facings and photo reaches the server', async ({
  phone,
  supervisor,
}) => {
  const { page } = phone;
  await chooseOption(page, 'Type', 'End cap');
  await page.getByRole('button', { name: /^Products: / }).click();
  await page.getByRole('checkbox', { name: /^Cola 600 ml/ }).click();
  await getButton(page, 'Done').last().click();
  await page.getByRole('textbox', { name: 'Facings' }).fill('12');
  await takePhoto(page, 'Placement: End cap');
  await getButton(page, 'Done').click();
  await expect(
    getButton(page, 'End cap · 12 facings, Cola 600 ml'),
  ).toBeVisible();
  await finishTask(page);

  await finishShelfTask(page, 'Cola 600 ml');

  const report = await deliverVisit(phone, supervisor, phone.visit);
  const { placements, configSnapshot } = report.document;
  expect(placements).toMatchObject([
    {
      type: 'end_cap',
      facings: 12,
      productIds: [configSnapshot.products[0].id],
    },
  ]);
  expect(report.photos).toContainEqual(
    expect.objectContaining({ ownerId: placements[0].id, state: 'uploaded' }),
  );
});

test('an untouched new placement leaves nothing behind', async ({ phone }) => {
  const { page } = phone;
  await expect(page.getByRole('combobox', { name: 'Type' })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Choose a type.')).toBeVisible();

  await goBack(page);

  await expect(page.getByText('No placements yet')).toBeVisible();
  await finishTask(page);
});

test('a photo starts a placement, and removing the placement deletes it', async ({
  phone,
}) => {
  const { page } = phone;
  await takePhoto(page, 'Placement');
  await goBack(page);
  await getButton(page, 'Placement, Needs type, products and facings').click();

  await getButton(page, 'Remove placement').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('No placements yet')).toBeVisible();
  await expect.poll(() => listPhotoFiles(page)).toEqual([]);
});
