import { expect, test } from './support/fixtures.mjs';
import {
  createStore,
  describeAudit,
  seedKnownVisits,
} from './support/knownVisits.mjs';
import { chooseFilter, exportCsv } from './support/reportSteps.mjs';
import {
  getPastDate,
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { getToday, seedVisit } from './support/seedVisit.mjs';
import { getButton, goBack } from './support/visitSteps.mjs';

const getRow = (page, name) => page.getByRole('button', { name });

test('acceptance 11: the Dashboard shows its empty state without a submitted visit', async ({
  supervisor,
  openPhone,
}) => {
  const { page } = await openPhone(supervisor);

  await expect(page.getByText('No submitted visits yet.')).toBeVisible();
  await expect(page.getByText('0 of 4 done')).toBeVisible();
});

test('a set-up step opens its screen', async ({ supervisor, openPhone }) => {
  const { page } = await openPhone(supervisor);

  for (const [step, title] of [
    ['Add your stores', 'Stores'],
    ['Add your products', 'Products'],
    ['Invite a rep', 'Team'],
  ]) {
    await getRow(page, step).click();
    await expect(
      page.getByRole('heading', { name: title, exact: true }),
    ).toBeVisible();
    await goBack(page);
  }
});

test('the Dashboard follows the set-up and the first visit live', async ({
  organization,
  supervisor,
  openPhone,
}) => {
  const { page } = await openPhone(supervisor);
  await expect(page.getByText('0 of 4 done')).toBeVisible();

  const rep = await organization.inviteUser();
  const { store } = await seedVisit({ supervisor, rep });
  await expect(page.getByText('3 of 4 done')).toBeVisible();
  await expect(getRow(page, 'Add your products, to do')).toBeVisible();

  const products = await seedProducts(supervisor, [
    { name: 'Cola', suggestedPrice: '2.00' },
  ]);
  await seedSubmittedVisit(
    { supervisor, rep, store },
    describeAudit(products, { facings: [10], price: '2.00' }),
  );
  await expect(getButton(page, 'Share of shelf: 25%')).toBeVisible();
});

test.describe('with known visits', () => {
  test.beforeEach(({ organization, supervisor, rep }) =>
    seedKnownVisits({ organization, supervisor, rep }),
  );

  test('each figure is the mean of the period, against the previous one', async ({
    supervisor,
    openPhone,
  }) => {
    const { page } = await openPhone(supervisor);

    for (const name of [
      'Visits done: 2 of 3 planned, 66.7% done · was 100%',
      'Overall: 47.5%, −9.2 points',
      'Scorecard: 50%, 0 points',
      'Share of shelf: 17.5%, −2.5 points',
      'Availability: 75%, +25 points, below target',
      'Price: 50%, −50 points, below target',
      'Stock: n/a',
      'Planogram: n/a',
      'POP: n/a',
    ]) {
      await expect(getButton(page, name)).toBeVisible();
    }
    await getRow(page, /^Availability: /).click();
    await expect(
      page.getByRole('slider', { name: 'Availability trend' }),
    ).toContainText('Target 95%');
    await expect(
      getRow(page, /Café Harbor.*Price 0%.*Availability 50%.*1 flagged/),
    ).toBeVisible();
    await expect(getRow(page, /Café Harbor.*Outside store area/)).toBeVisible();
    await expect(getRow(page, 'Northgate Market')).toHaveCount(0);
  });

  test('filters narrow the figures, down to no match', async ({
    supervisor,
    openPhone,
  }) => {
    const { page } = await openPhone(supervisor);

    await chooseFilter(page, 'Group', 'Supermarkets');
    await expect(getRow(page, 'Overall: 75%')).toBeVisible();
    await chooseFilter(page, 'Store', 'Café Harbor');
    await expect(getRow(page, 'Overall: 20%')).toBeVisible();
    await chooseFilter(page, 'Rep', 'Test Rep');
    await expect(page.getByText('No submitted visits match')).toBeVisible();
    await getButton(page, 'Reset filters').click();

    await chooseFilter(page, 'Date range', 'Custom dates');
    await getRow(page, 'Start date').click();
    await page.getByLabel('Selected date').fill(getPastDate(40));
    await getButton(page, 'OK').click();
    await getButton(page, 'Show these dates').click();
    await expect(getRow(page, 'Overall: 50.6%')).toBeVisible();
  });

  test('the store list ranks all stores, and finds one without its accent', async ({
    supervisor,
    openPhone,
  }) => {
    await createStore(supervisor, { code: 'S3', name: 'Alder Kiosk' });
    const { page } = await openPhone(supervisor);
    await getRow(page, 'All store reports').click();
    const rows = getRow(page, /S\d · /);

    await expect(rows).toHaveText([
      /Café Harbor.*20%/,
      /Northgate Market.*1 of 2 visits done.*75%/,
      /Alder Kiosk.*No visits/,
    ]);
    await page.getByRole('searchbox').fill('cafe');
    await expect(rows).toHaveText([/Café Harbor/]);
  });

  test('the export holds the answers of the current filter', async ({
    supervisor,
    openPhone,
  }) => {
    const { page } = await openPhone(supervisor);
    await chooseFilter(page, 'Store', 'Café Harbor');

    const { name, rows } = await exportCsv(page);

    expect(name).toBe(
      `aislemark-cafe-harbor-${getPastDate(29)}-to-${getToday()}.csv`,
    );
    expect(rows).toMatchObject([
      { Store: 'Café Harbor', 'Row type': 'Visit', Rep: 'Ana Ruiz' },
      { Item: 'Cola', Facings: '4', Price: '2.50', 'Price in range': '0' },
      { Item: 'Lime', Facings: '0', Available: '0' },
      { 'Own facings': '4', 'Total facings': '40' },
    ]);
  });
});
