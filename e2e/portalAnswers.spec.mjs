import { expect, test } from './support/fixtures.mjs';
import { expectAccessible, getTableRows } from './support/portal.mjs';
import { createPhotoRecord, downloadLines } from './support/portalSteps.mjs';
import {
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { STORE } from './support/seedVisit.mjs';
import { uploadPhoto } from './support/uploadPhoto.mjs';
import { getButton } from './support/visitSteps.mjs';

const createStore = (supervisor, groupId = null) =>
  supervisor.createRecord('stores', { ...STORE, groupId });

const getCard = (page, name) => page.getByRole('region', { name });

const createField = (id, type, label, options = []) => ({
  id,
  type,
  label,
  options,
  required: false,
  minimum: null,
  maximum: null,
  showIf: null,
});

test('portal: Products shows availability, prices and shares as visits arrive', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/products');
  await expect(page.getByText('No products were audited')).toBeVisible();
  const products = await seedProducts(supervisor, [
    { name: 'Cola', suggestedPrice: '20.00' },
    { name: 'Rival Soda', brand: 'Rival', isOwnBrand: false },
    { name: 'Still Water', brand: 'Brook', category: 'Water' },
  ]);
  const [cola, rival] = products;

  await seedSubmittedVisit(
    { supervisor, rep, store: await createStore(supervisor) },
    {
      snapshot: { products },
      answers: {
        shelfEntries: [
          { productId: cola.id, facings: 10, available: true },
          { productId: rival.id, facings: 20, available: true },
        ],
        shelfTotals: [
          { category: 'Soft drinks', totalFacings: 40 },
          { category: 'Water', totalFacings: 10 },
        ],
        priceEntries: [{ productId: cola.id, price: '21.50' }],
      },
    },
  );

  const rows = getTableRows(page, 'Products');
  await expect(rows.first()).toContainText(/Still Water.*0%1 of 1/);
  await expect(getCard(page, 'Share by brand')).toContainText(
    /Rival Competitor40%Fizz 20%/,
  );
  await page.getByRole('button', { name: /^Soft drinks/ }).click();
  await expect(getCard(page, 'Share by brand')).toContainText(
    /Rival Competitor50%Fizz 25%/,
  );
  await getButton(page, 'Out of range').click();
  await expect(rows.first()).toContainText('$20.00$21.50+7.5%');
  await expectAccessible(page);

  await page.getByLabel('Search products').fill('brook');
  await expect(rows).toHaveCount(1);
  expect(await downloadLines(page)).toEqual([
    expect.stringContaining('SKU,Product'),
    expect.stringContaining('Still Water'),
  ]);
});

test('portal: Photos filters by task and compares with the reference by keyboard', async ({
  stack,
  supervisor,
  rep,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/photos');
  await expect(page.getByText('No photos match')).toBeVisible();
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const group = await supervisor.createRecord('storeGroups', { name: 'Marts' });
  const material = await supervisor.createRecord('popMaterials', {
    groupId: group.id,
    name: 'Poster',
    refImageKey: await uploadPhoto(stack, supervisor, jpeg),
    sortIndex: 0,
  });
  const photos = [
    createPhotoRecord({ ownerType: 'pop', ownerId: material.id }),
    createPhotoRecord({ ownerType: 'shelf', ownerKey: 'Water' }),
  ];
  const visit = await seedSubmittedVisit(
    { supervisor, rep, store: await createStore(supervisor, group.id) },
    { snapshot: { popMaterials: [material] }, answers: { photos } },
  );
  for (const { id } of photos) {
    await uploadPhoto(stack, rep, jpeg, { id, visitId: visit.id });
  }
  const shelfThumbnail = page.getByRole('button', { name: /^Shelf: Water/ });
  await expect(shelfThumbnail).toBeVisible();
  await expectAccessible(page);

  await shelfThumbnail.press('Enter');
  await page.keyboard.press('ArrowRight');
  const viewer = page.getByRole('dialog', { name: 'POP: Poster' });
  await expect(viewer).toContainText('45.52310, -122.67650');
  for (const name of ['POP: Poster', 'Reference image']) {
    await expect(viewer.getByAltText(name)).toHaveJSProperty(
      'naturalWidth',
      1440,
    );
  }
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(shelfThumbnail).toBeFocused();

  await getButton(page, 'POP').click();
  await expect(page).toHaveURL(/task=pop/);
  await expect(shelfThumbnail).toBeHidden();
  expect((await downloadLines(page)).slice(1)).toEqual([
    expect.stringContaining('POP,Poster'),
  ]);
});

test('portal: Forms summarizes each version under its own labels', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  const store = await createStore(supervisor);
  const content = {
    title: 'Cooler check',
    published: true,
    groupIds: [],
    storeIds: [],
  };
  const form = await supervisor.createRecord('forms', {
    ...content,
    fields: [
      createField('note', 'text', 'Note'),
      createField('doors', 'number', 'Doors'),
      createField('cold', 'yes_no', 'Is it cold?'),
      createField('size', 'single_choice', 'Size', ['Small', 'Large']),
      createField('serviced', 'date', 'Serviced'),
      createField('front', 'photo', 'Front'),
    ],
  });
  const data = {
    ...content,
    fields: [createField('doors', 'number', 'Glass doors')],
  };
  const { forms } = await supervisor.push([
    { table: 'forms', recordId: form.id, baseVersion: form.version, data },
  ]);
  const submitResponse = (listedForm, answers, photos = []) =>
    seedSubmittedVisit(
      { supervisor, rep, store },
      {
        snapshot: { forms: [listedForm] },
        answers: {
          photos,
          formResponses: [
            { formId: form.id, formVersion: listedForm.formVersion, answers },
          ],
        },
      },
    );
  const firstVisit = await submitResponse(
    form,
    {
      note: 'Dusty',
      doors: 1,
      cold: false,
      size: 'Large',
      serviced: '2026-02-01',
    },
    [
      createPhotoRecord({
        ownerType: 'form',
        ownerId: form.id,
        ownerKey: 'front',
      }),
    ],
  );
  await submitResponse(form, { doors: 2, cold: true });
  await submitResponse(forms[0], { doors: 9 });

  const page = await openPortal(supervisor, '/forms');
  await expect(getCard(page, 'Glass doors')).toContainText('Mean9');
  await page.getByLabel('Version').selectOption('1');

  await expect(getCard(page, 'Doors')).toContainText('Mean1.5Total3');
  await expect(getCard(page, 'Note')).toContainText('Dusty');
  await expect(getCard(page, 'Is it cold?')).toContainText('Yes1 · 50%');
  await expect(getCard(page, 'Size')).toContainText('Large1 · 100%');
  await expect(getCard(page, 'Serviced')).toContainText('LatestFeb 1, 2026');
  await expect(getCard(page, 'Front')).toContainText('1 of 2 answered');
  await expectAccessible(page);

  await getButton(page, 'Responses').click();
  await expect(getTableRows(page, 'Responses')).toHaveCount(2);
  await expectAccessible(page);
  const [header, ...lines] = await downloadLines(page);
  expect(header).toContain('Note,Doors,Is it cold?,Size,Serviced,Front');
  expect(lines).toHaveLength(2);
  await getButton(page, '1 photo').click();
  await expect(page.getByRole('dialog', { name: 'Front' })).toContainText(
    'Still uploading',
  );

  await page.goto(`/portal/visits/${firstVisit.id}`);
  await expect(getCard(page, 'Cooler check').getByRole('listitem')).toHaveText([
    'Note Dusty',
    'Doors 1',
    'Is it cold? No',
    'Size Large',
    'Serviced Feb 1, 2026',
    'Front 1 photo',
  ]);
});
