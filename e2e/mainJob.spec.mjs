import { fileURLToPath } from 'node:url';
import { enterNumber, SHELF_TITLE } from './support/countSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { exportCsv, openStoreReport } from './support/reportSteps.mjs';
import { getToday } from './support/seedVisit.mjs';
import { finishTask, takePhoto } from './support/taskSteps.mjs';
import {
  checkOut,
  expectLoadedPhotos,
  getButton,
  openTask,
  openVisit,
  submitVisit,
} from './support/visitSteps.mjs';

const STORE_NAME = 'Juguetes Querétaro 1';
const MISSION_TITLE = 'Restock Paper Kite';

const getFilePath = name =>
  fileURLToPath(new URL(`files/${name}.csv`, import.meta.url));

async function importFiles(organization) {
  await organization.importFile('stores', getFilePath('stores'));
  await organization.importFile('products', getFilePath('products'));
  const { missionCounts } = await organization.importFile(
    'sales',
    getFilePath('inventory'),
    [`--period-end=${getToday()}`],
  );
  expect(missionCounts.oos).toBe(2);
}

/** Plans today's visit to STORE_NAME with that store's mission, and returns the store. */
async function planVisit(supervisor, rep) {
  const { stores } = await supervisor.pull();
  const store = stores.find(({ name }) => name === STORE_NAME);
  const visit = await supervisor.createRecord('visits', {
    storeId: store.id,
    repId: rep.id,
    date: getToday(),
  });
  const { items } = await supervisor.request(
    'GET',
    `/missions?storeId=${store.id}`,
  );
  await supervisor.request('POST', '/missions/assign', {
    ids: items.map(mission => mission.id),
    visitId: visit.id,
  });
  return store;
}

async function auditStore(page) {
  await openTask(page, MISSION_TITLE);
  await page.getByRole('switch', { name: 'Mission completed' }).click();
  await takePhoto(page, 'Mission');
  await finishTask(page);

  await openTask(page, SHELF_TITLE);
  await enterNumber(page, 'Wooden Train facings', '6');
  await enterNumber(page, 'Paper Kite facings', '4');
  await enterNumber(page, 'Spinning Top facings', '0');
  await enterNumber(page, 'Toys total facings', '40');
  await takePhoto(page, 'Shelf');
  await finishTask(page);

  await openTask(page, 'Price Check');
  await enterNumber(page, 'Wooden Train price', '21.50');
  await enterNumber(page, 'Paper Kite price', '7.50');
  await finishTask(page);
}

test('store files go in, a rep audits offline, and scores, photos and a CSV come out', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  test.slow();
  await importFiles(organization);
  const store = await planVisit(supervisor, rep);

  const phone = await openPhone(rep);
  const { page, device } = phone;
  await expect(page.getByText('1 visit · 1 mission')).toBeVisible();
  await device.setAirplaneMode(true);
  await device.setPosition({ lat: 20.5888, lng: -100.3899 });
  await openVisit(page, store);
  await getButton(page, 'Check in').click();
  await auditStore(page);
  await checkOut(phone);
  await submitVisit(page);
  await device.setAirplaneMode(false);
  await expect(page.getByText('Synced.')).toBeVisible();

  const { page: supervisorPage } = await openPhone(supervisor);
  await openStoreReport(supervisorPage, store);
  await expect(
    supervisorPage.getByRole('button', { name: rep.displayName }).last(),
  ).toContainText('47.2%');
  await expectLoadedPhotos(supervisorPage, 2);

  const { rows } = await exportCsv(supervisorPage);
  const listRows = type => rows.filter(row => row['Row type'] === type);
  expect(listRows('Visit')).toMatchObject([
    {
      Store: STORE_NAME,
      Rep: rep.displayName,
      Flags: 'Location unverified',
    },
  ]);
  const [visitRow] = listRows('Visit');
  expect(Number(visitRow['Share of shelf %'])).toBe(25);
  expect(Number(visitRow['Availability %'])).toBeCloseTo(200 / 3);
  expect(Number(visitRow['Price compliance %'])).toBe(50);
  expect(listRows('Product')).toMatchObject([
    { Item: 'Paper Kite', Facings: '4', Price: '7.50', 'Price in range': '1' },
    { Item: 'Spinning Top', Facings: '0', Available: '0', Price: '' },
    {
      Item: 'Wooden Train',
      Facings: '6',
      Price: '21.50',
      'Price in range': '0',
    },
  ]);
  expect(listRows('Mission')).toMatchObject([
    { Item: MISSION_TITLE, Done: '1' },
  ]);
  expect(
    listRows('Photo')
      .map(row => row['Photo of'])
      .sort(),
  ).toEqual(['Mission', 'Shelf']);
});
