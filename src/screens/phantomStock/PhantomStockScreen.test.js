import { screen, waitFor } from '@testing-library/react-native';
import uuid from 'react-native-uuid';
import { TODAY } from '../../../dev/testing/records';
import { renderDashboard } from '../../../dev/testing/renderDashboard';
import { pressButton } from '../../../dev/testing/renderRoute';
import { buildReportVisit } from '../../../dev/testing/reports';

const LIST_ROUTE = /^GET \/reports\/phantom-stock$/;
const PAGE_ROUTE = /^GET \/reports\/phantom-stock\.html$/;

const TOTALS = {
  caseCount: 1,
  storeCount: 1,
  lostSales: null,
  unestimatedCount: 1,
};
const REPORT = {
  items: [
    {
      id: 'case',
      visit: buildReportVisit({ flags: ['short_visit'] }),
      productId: uuid.v4(),
      productSku: 'COLA',
      productName: 'Cola',
      periodEnd: TODAY,
      stockOnHand: 48,
      facings: 0,
      countedUnits: 0,
      mayHaveSoldOut: true,
      lostUnits: 84,
      price: null,
      lostSales: null,
      photos: [],
    },
  ],
  totals: TOTALS,
  groups: [
    { ...TOTALS, id: uuid.v4(), name: 'FreshCo' },
    { ...TOTALS, id: null, name: null },
  ],
  totalCount: 1,
  nextOffset: null,
};

async function openCases() {
  const phone = await renderDashboard();
  phone.api.addRoute(LIST_ROUTE, () => ({ data: REPORT }));
  await pressButton(/Phantom stock/);
  await screen.findByText('48 in stock');
  return phone;
}

test('a case shows the reasons to doubt it', async () => {
  await openCases();

  expect(screen.getByText('Short visit')).toBeOnTheScreen();
  expect(screen.getByText('May have sold out')).toBeOnTheScreen();
});

test('a case says which input its estimate lacks', async () => {
  await openCases();

  await pressButton(/48 in stock/);

  expect(await screen.findByText('No suggested price')).toBeOnTheScreen();
});

test('a group’s page is shared as an HTML file', async () => {
  const { api, services } = await openCases();
  api.addRoute(PAGE_ROUTE, () => ({ data: '<!doctype html>' }));
  await pressButton('Send to a buyer');

  await pressButton('Printable page for FreshCo');

  await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));
  expect(services.share.sharedFiles[0]).toMatchObject({
    path: expect.stringMatching(/aislemark-phantom-stock-freshco-.+\.html$/),
    type: 'text/html',
  });
});

test('stores without a group have no file', async () => {
  await openCases();

  await pressButton('Send to a buyer');

  expect(screen.getByText('Stores without a group')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^CSV for/ })).toHaveLength(1);
});
