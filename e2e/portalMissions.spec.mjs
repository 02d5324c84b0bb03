import { writeFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.mjs';
import { confirmDeletion } from './support/missionSteps.mjs';
import { getDateAfter } from './support/planSteps.mjs';
import { expectAccessible, getTableRows } from './support/portal.mjs';
import { createPhotoRecord, downloadLines } from './support/portalSteps.mjs';
import {
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { STORE } from './support/seedVisit.mjs';
import { getButton } from './support/visitSteps.mjs';

/** Suggests a mission for "Soda 1" to "Soda `count`" in one store. Soda N puts $N at risk. */
async function seedMissions(organization, count) {
  const { supervisor } = organization;
  const store = await supervisor.createRecord('stores', {
    ...STORE,
    groupId: null,
  });
  const products = await seedProducts(
    supervisor,
    Array.from({ length: count }, (_, index) => ({
      name: `Soda ${index + 1}`,
      suggestedPrice: '1.00',
    })),
  );
  const lines = products.map(({ sku }, index) => `S1,${sku},${index + 1},0`);
  const path = test.info().outputPath('sales.csv');
  await writeFile(
    path,
    ['Store code,SKU,Units sold,Stock on hand', ...lines].join('\n'),
  );
  await organization.importFile('sales', path, ['--period-end=2026-03-01']);
  return store;
}

const getRows = page => getTableRows(page, 'Missions');

async function changeAll(page, statusName, actionTitle) {
  await getButton(page, statusName).click();
  await page.getByLabel(/^Select all/).check();
  await getButton(page, actionTitle).click();
}

test('portal: Missions accepts all matches but one, across pages', async ({
  organization,
  supervisor,
  openPortal,
}) => {
  await seedMissions(organization, 55);
  const page = await openPortal(supervisor, '/missions?page=2');
  await expect(getRows(page)).toHaveText([/\$5/, /\$4/, /\$3/, /\$2/, /\$1/]);

  await page.getByLabel('Select all 55').check();
  await getRows(page).last().getByRole('checkbox').uncheck();
  await expect(page.getByText('54 selected')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Accept').click();

  await expect(getButton(page, 'Accepted 54')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Soda 1\D/]);
  expect((await downloadLines(page)).slice(1)).toEqual([
    expect.stringContaining('Suggested,1.00'),
  ]);
});

test('portal: a change of filter empties the selection of missions', async ({
  organization,
  supervisor,
  openPortal,
}) => {
  await seedMissions(organization, 2);
  const page = await openPortal(supervisor, '/missions');
  await page.getByLabel('Select all 2').check();

  await page.getByLabel('Search product or store').fill('Soda 2');

  await expect(getRows(page)).toHaveCount(1);
  await expect(getButton(page, 'Delete')).toBeDisabled();
});

test('portal: Missions assigns, unassigns and deletes', async ({
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  const store = await seedMissions(organization, 2);
  await supervisor.createRecord('visits', {
    storeId: store.id,
    repId: rep.id,
    date: getDateAfter(1),
  });
  const page = await openPortal(supervisor, '/missions');

  await changeAll(page, 'Suggested 2', 'Assign');
  await expectAccessible(page);
  await getButton(page, 'Tomorrow Test Rep').click();
  await changeAll(page, 'Assigned 2', 'Unassign');
  await changeAll(page, 'Accepted 2', 'Delete');
  await confirmDeletion(page);

  await expect(getButton(page, 'Deleted 2')).toBeVisible();
  await expect(page.getByText('No accepted missions')).toBeVisible();
});

test('portal: editing a mission checks its title and keeps typed text', async ({
  organization,
  supervisor,
  openPortal,
}) => {
  await seedMissions(organization, 1);
  const page = await openPortal(supervisor, '/missions');
  await page.getByRole('button', { name: /^Edit / }).click();

  await page.getByLabel('Title').fill(' ');
  await getButton(page, 'Save mission').click();
  await expect(page.getByText('Fill in this field.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Title').fill('Refill the cooler');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save mission').click();

  await expect(getRows(page)).toHaveText([/Refill the cooler/]);
});

test('portal: a done mission shows its note and photo', async ({
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  const store = await seedMissions(organization, 1);
  const { items: missions } = await supervisor.request('GET', '/missions');
  const missionId = missions[0].id;
  await seedSubmittedVisit(
    { supervisor, rep, store },
    {
      snapshot: { missions },
      answers: {
        missionAnswers: [{ missionId, done: true, note: 'Two cases added' }],
        photos: [
          createPhotoRecord({ ownerType: 'mission', ownerId: missionId }),
        ],
      },
    },
  );
  const page = await openPortal(supervisor, '/missions?status=done');

  await getButton(page, missions[0].title).click();

  const dialog = page.getByRole('dialog', { name: missions[0].title });
  await expect(dialog).toContainText(/Completed · Test Rep.*Two cases added/);
  await expectAccessible(page);
  await dialog.getByRole('button', { name: /Still uploading/ }).click();
  await expect(page.getByText('45.52310, -122.67650')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(1);
});
