import { startServer } from '../dev/stack/backend.mjs';
import { getLocalUrl, reserveFreePort } from '../dev/stack/ports.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  createStore,
  describeAudit,
  seedKnownVisits,
} from './support/knownVisits.mjs';
import {
  choosePortalFilter,
  expectAccessible,
  getPageHeading,
  getTableRows,
  openPortalPage,
  signInToPortal,
} from './support/portal.mjs';
import { chooseFilter, exportCsv } from './support/reportSteps.mjs';
import {
  getPastDate,
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import { getButton } from './support/visitSteps.mjs';

const getTile = (page, name) => page.getByRole('button', { name });

/** Submits a visit once `page` has settled, so that only a live update can show it. */
async function expectLiveVisit(page, { supervisor, rep }) {
  const { store } = await seedVisit({ supervisor, rep });
  const products = await seedProducts(supervisor, [
    { name: 'Cola', suggestedPrice: '2.00' },
  ]);
  await expect(page.getByText('0 of 1 planned visit done')).toBeVisible();
  await expect(page.getByText('No submitted visits yet.')).toBeVisible();

  await seedSubmittedVisit(
    { supervisor, rep, store },
    {
      distanceM: 400,
      ...describeAudit(products, { facings: [10], price: '2.00' }),
    },
  );

  await expect(getTile(page, 'Share of shelf: 25%')).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'Visits 1 flagged' }),
  ).toBeVisible();
}

test('portal: a submitted visit appears live', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  const page = await openPortal(supervisor);
  await expectAccessible(page);

  await expectLiveVisit(page, { supervisor, rep });
});

test('portal: a visit sent to one server process updates a portal on another', async ({
  stack,
  supervisor,
  rep,
  openPortal,
}) => {
  const port = await reserveFreePort();
  const secondServer = await startServer({
    port,
    environment: stack.environment,
    stdio: 'ignore',
  });
  const page = await openPortal();
  try {
    await signInToPortal(
      { ...stack, apiUrl: getLocalUrl(port) },
      page,
      supervisor.email,
    );
    expect(new URL(page.url()).port).toBe(`${port}`);

    await expectLiveVisit(page, { supervisor, rep });
  } finally {
    await page.close();
    await secondServer.stop();
  }
});

test('portal: a page that failed offline loads when the connection is back', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor);
  await page.context().setOffline(true);
  await openPortalPage(page, 'Stores');
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Aislemark');

  await page.context().setOffline(false);

  await expect(page.getByText('No stores yet')).toBeVisible();
});

test.describe('with known visits', () => {
  test.beforeEach(({ organization, supervisor, rep }) =>
    seedKnownVisits({ organization, supervisor, rep }),
  );

  test('portal: the Dashboard shows the trend, missing products, stores and breakdowns', async ({
    supervisor,
    openPortal,
  }) => {
    const page = await openPortal(supervisor);
    await getTile(page, 'Availability: 75%, +25 points, below target').click();

    await expect(page.getByText('2 of 3 planned visits done')).toBeVisible();
    await expect(
      page.getByRole('region', { name: 'Availability trend' }),
    ).toContainText('Target 95%');
    await expect(
      page
        .getByRole('region', { name: 'Most often unavailable' })
        .getByRole('listitem'),
    ).toHaveText([/Lime.*1 of 2 visits/]);
    await expect(getTableRows(page, 'Stores that need attention')).toHaveText([
      /Café Harbor.*20%.*Outside store area/,
    ]);
    await expect(getTableRows(page, 'By group')).toHaveText([
      /No group.*20%/,
      /Supermarkets.*1 of 2.*75%/,
    ]);
    await expectAccessible(page);
    await getButton(page, 'By rep').click();
    await expect(getTableRows(page, 'By rep')).toHaveText([
      /Ana Ruiz.*20%/,
      /Test Rep.*75%/,
    ]);
    await getButton(page, 'By store').click();
    await expect(getTableRows(page, 'By store')).toHaveText([
      /Café Harbor/,
      /Northgate/,
    ]);
  });

  test('portal: the filter lives in the URL and follows to other pages', async ({
    supervisor,
    openPortal,
  }) => {
    const page = await openPortal(supervisor);
    await choosePortalFilter(page, 'Rep', 'Test Rep');
    await expect(getTile(page, 'Overall: 75%')).toBeVisible();
    await getTile(page, 'Period: ').click();
    await page.getByLabel('From', { exact: true }).fill(getPastDate(40));
    await expectAccessible(page);
    await getButton(page, 'Apply dates').click();
    await expect(getTile(page, 'Overall: 65.8%')).toBeVisible();

    await page.reload();
    await openPortalPage(page, 'Visits');

    await expect(getButton(page, 'Rep: Test Rep')).toBeVisible();
    await expect(getTableRows(page, 'Visits')).toHaveText([
      /Northgate.*75%/,
      /Northgate.*56.7%/,
    ]);
  });

  test('portal: invalid filter values in the URL are ignored', async ({
    supervisor,
    openPortal,
  }) => {
    const page = await openPortal(
      supervisor,
      '?from=2027-02-31&to=soon&storeId=7&period=constructor&page=-3',
    );

    await expect(getButton(page, 'Period: Last 30 days')).toBeVisible();
    await expect(getTile(page, 'Overall: 47.5%')).toBeVisible();
  });

  test('portal: Stores sorts and searches, and opens a store’s report', async ({
    supervisor,
    openPortal,
  }) => {
    await createStore(supervisor, { code: 'S3', name: 'Alder Kiosk' });
    const page = await openPortal(supervisor, '/stores');
    const rows = getTableRows(page, 'Stores');
    await expect(rows).toHaveText([
      /Café Harbor/,
      /Northgate/,
      /Alder Kiosk.*0 of 0/,
    ]);
    await expectAccessible(page);

    await getButton(page, 'Overall').click();
    await expect(rows).toHaveText([/Northgate/, /Café Harbor/, /Alder Kiosk/]);
    await page.getByRole('searchbox').fill('cafe');
    await expect(rows).toHaveText([/Café Harbor/]);
    await rows.getByRole('link').click();

    await expect(getPageHeading(page, 'Café Harbor')).toBeVisible();
    await expect(getTile(page, 'Overall: 20%')).toBeVisible();
    await expect(getTableRows(page, 'Visits')).toHaveText([/Ana Ruiz.*20%/]);
    await expectAccessible(page);
    const { rows: exportedRows } = await exportCsv(page);
    expect(new Set(exportedRows.map(row => row.Store))).toEqual(
      new Set(['Café Harbor']),
    );
  });

  test('portal: the phone, the portal and the export agree for one filter', async ({
    supervisor,
    openPhone,
    openPortal,
  }) => {
    const { page: phonePage } = await openPhone(supervisor);
    const portalPage = await openPortal(supervisor);

    await chooseFilter(phonePage, 'Date range', 'Last 90 days');
    await chooseFilter(phonePage, 'Group', 'Supermarkets');
    await choosePortalFilter(portalPage, 'Period', 'Last 90 days');
    await expect(portalPage).toHaveURL(/last90Days/);
    await choosePortalFilter(portalPage, 'Stores', 'Supermarkets');

    const expectedFigures = [
      { label: 'Overall', column: 'Overall score %', mean: 65.8 },
      { label: 'Share of shelf', column: 'Share of shelf %', mean: 22.5 },
      { label: 'Availability', column: 'Availability %', mean: 75 },
      { label: 'Price', column: 'Price compliance %', mean: 100 },
      { label: 'Scorecard', column: 'Scorecard compliance %', mean: 75 },
    ];
    for (const page of [phonePage, portalPage]) {
      for (const { label, mean } of expectedFigures) {
        await expect(getTile(page, `${label}: ${mean}%`)).toBeVisible();
      }
      await expect(page.getByText('2 of 3').first()).toBeVisible();
    }
    const portalExport = await exportCsv(portalPage);
    expect(portalExport).toEqual(await exportCsv(phonePage));
    const visitRows = portalExport.rows.filter(
      row => row['Row type'] === 'Visit',
    );
    expect(visitRows).toHaveLength(2);
    for (const { column, mean } of expectedFigures) {
      const [first, second] = visitRows.map(row => Number(row[column]));
      expect((first + second) / 2, column).toBeCloseTo(mean, 1);
    }
  });
});
