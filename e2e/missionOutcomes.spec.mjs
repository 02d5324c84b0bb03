import { writeFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.mjs';
import { expectAccessible } from './support/portal.mjs';
import {
  getPastDate,
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { STORE } from './support/seedVisit.mjs';
import { getButton, openTab } from './support/visitSteps.mjs';

const CAVEAT = 'An observed difference, not proof';

/** Imports one week. `getFigures(product)` returns its units sold and its stock. */
async function importWeek(organization, products, ageInDays, getFigures) {
  const path = test.info().outputPath(`sales-${ageInDays}.csv`);
  const lines = products.map(product =>
    ['S1', product.sku, getPastDate(ageInDays), ...getFigures(product)].join(),
  );
  await writeFile(
    path,
    ['Store code,SKU,Period end,Units sold,Stock on hand', ...lines].join('\n'),
  );
  await organization.importFile('sales', path);
}

/**
 * Raises 40 out-of-stock and 39 low-stock missions, each for 10 units. A rep does 20 and 19 of
 * them, whose products go on to sell 30 units a week, and the others 15.
 */
async function seedHistory(organization, rep) {
  const { supervisor } = organization;
  const store = await supervisor.createRecord('stores', {
    ...STORE,
    groupId: null,
  });
  const products = await seedProducts(
    supervisor,
    Array.from({ length: 79 }, (_, index) => ({
      name: `Soda ${index}`,
      minStock: 5,
    })),
  );
  const doneProducts = products.slice(20, 59);
  await importWeek(organization, products, 21, product => [
    10,
    products.indexOf(product) < 40 ? 0 : 2,
  ]);

  const { items } = await supervisor.request('GET', '/missions?limit=100');
  const missions = items.filter(({ productId }) =>
    doneProducts.some(({ id }) => id === productId),
  );
  await seedSubmittedVisit(
    { supervisor, rep, store },
    {
      date: getPastDate(18),
      snapshot: {
        missions: missions.map(mission => ({
          ...mission,
          requiresPhoto: false,
        })),
      },
      answers: {
        missionAnswers: missions.map(({ id }) => ({
          missionId: id,
          done: true,
          note: '',
        })),
      },
    },
  );
  await importWeek(organization, products, 14, () => [12, 50]);
  return () =>
    importWeek(organization, products, 7, product => [
      doneProducts.includes(product) ? 30 : 15,
      50,
    ]);
}

async function expectOutcomes(getCard) {
  await expect(getCard('Out of stock')).toContainText(
    /Sales did better when done.*Done20 missions\+200%.*Not done20 missions\+50%.*Observed difference ?\+150 points/,
  );
  await expect(getCard('Low stock')).toContainText(
    /Too few missions to compare.*Done19 missions1 more needed/,
  );
  await expect(getCard('Low stock')).not.toContainText(/%|points/);
}

test('mission results: the phone waits for later sales, then compares 20 missions but not 19', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  const importLastWeek = await seedHistory(organization, rep);
  const { page } = await openPhone(supervisor);
  const getCard = name => page.getByRole('group', { name });
  await openTab(page, 'Missions');
  await getButton(page, 'Mission results').click();
  await expect(getCard('Out of stock')).toContainText(
    'Waiting for later sales or a visit: 20 done, 20 not done.',
  );

  await importLastWeek();

  await expectOutcomes(getCard);
  await expect(page.getByText(CAVEAT)).toBeVisible();
});

test('mission results: the portal goes from its empty state to the comparison', async ({
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/missions');
  await page.getByRole('link', { name: 'Mission results' }).click();
  await expect(page.getByText('No results yet')).toBeVisible();

  const importLastWeek = await seedHistory(organization, rep);
  await importLastWeek();
  await page.reload();

  await expectOutcomes(name => page.getByRole('region', { name }));
  await expect(page.getByText(CAVEAT)).toBeVisible();
  await expectAccessible(page);
});
