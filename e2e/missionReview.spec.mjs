import { expect, test } from './support/fixtures.mjs';
import { importRows } from './support/importRows.mjs';
import {
  changeAllMissions,
  confirmDeletion,
  getMissionCards,
  openMissionStatus,
} from './support/missionSteps.mjs';
import { getDateAfter, savePlan } from './support/planSteps.mjs';
import { chooseFilter } from './support/reportSteps.mjs';
import { getToday, seedVisit } from './support/seedVisit.mjs';
import {
  deliverVisit,
  finishShelfTask,
  finishTask,
  takePhoto,
} from './support/taskSteps.mjs';
import {
  checkIn,
  expectLoadedPhotos,
  getButton,
  goBack,
  openTab,
  openTask,
} from './support/visitSteps.mjs';

const SALES_HEADER = 'storeCode,sku,periodEnd,unitsSold,stockOnHand';
const PRODUCT_NAME = 'Cola 600 ml';

const getTab = (page, name) => page.getByRole('tab', { name, exact: true });
const createList = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));

/** Plans today's visit to a store, and suggests one out-of-stock mission there. */
async function seedMission({ organization, supervisor, rep }) {
  const seeded = await seedVisit(
    { supervisor, rep },
    { products: [{ name: PRODUCT_NAME }] },
  );
  await importRows(organization, 'sales', [
    SALES_HEADER,
    `${seeded.store.code},${PRODUCT_NAME},${getToday()},96,0`,
  ]);
  return seeded;
}

/** Suggests a mission for each store and product. The one at list index N has $(total − N) at risk. */
async function seedMissions(organization, storeCount, productCount) {
  const totalCount = storeCount * productCount;
  await importRows(organization, 'stores', [
    'code,name',
    ...createList(storeCount, index => `S${index},Market ${index}`),
  ]);
  await importRows(organization, 'products', [
    'sku,name,suggestedPrice',
    ...createList(productCount, index => `P${index},Juice ${index},1.00`),
  ]);
  await importRows(organization, 'sales', [
    SALES_HEADER,
    ...createList(totalCount, index =>
      [
        `S${index % storeCount}`,
        `P${Math.floor(index / storeCount)}`,
        getToday(),
        totalCount - index,
        0,
      ].join(','),
    ),
  ]);
}

async function openMissions(openPhone, supervisor) {
  const { page } = await openPhone(supervisor);
  await openTab(page, 'Missions');
  await expect(getMissionCards(page).first()).toBeVisible();
  return page;
}

/** Opens the mission called `title` on the rep's phone, as the last open task of the visit. */
async function openRepMission(phone, store, title) {
  await expect(phone.page.getByText('1 mission').first()).toBeVisible();
  await checkIn(phone, store);
  await finishShelfTask(phone.page, PRODUCT_NAME);
  await openTask(phone.page, title);
}

test('an imported mission is edited, accepted, assigned and done', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedMission({ organization, supervisor, rep });
  const page = await openMissions(openPhone, supervisor);
  await getMissionCards(page).click();
  await getButton(page, 'Edit mission').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Fill the cooler');
  await getButton(page, 'Save mission').click();
  await expect(
    page.getByRole('heading', { name: 'Fill the cooler' }),
  ).toBeVisible();
  await goBack(page);
  await changeAllMissions(page, 'Accept');
  await openMissionStatus(page, 'Accepted 1');
  await changeAllMissions(page, 'Assign');
  await page.getByRole('button', { name: 'Next visit' }).click();
  await expect(getTab(page, 'Assigned 1')).toBeVisible();

  const repPhone = await openPhone(rep);
  await openRepMission(repPhone, store, 'Fill the cooler');
  await repPhone.page
    .getByRole('switch', { name: 'Mission completed' })
    .click();
  await repPhone.page.getByRole('textbox', { name: 'Note' }).fill('Two cases.');
  await takePhoto(repPhone.page, 'Mission');
  await finishTask(repPhone.page);
  await deliverVisit(repPhone, supervisor, visit);

  await openMissionStatus(page, 'Done 1');
  await getMissionCards(page).click();
  await expect(page.getByText('Two cases.', { exact: true })).toBeVisible();
  await expectLoadedPhotos(page, 1);
});

test('an undone mission returns to Accepted with the reason', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  const note = 'The back room is empty too.';
  const { store, visit } = await seedMission({ organization, supervisor, rep });
  await supervisor.request('POST', '/missions/assign', { filter: {} });
  const repPhone = await openPhone(rep);
  await openRepMission(repPhone, store, `Restock ${PRODUCT_NAME}`);
  await repPhone.page.getByRole('textbox', { name: 'Note' }).fill(note);
  await finishTask(repPhone.page);
  await deliverVisit(repPhone, supervisor, visit);

  const { page } = await openPhone(supervisor);
  await openTab(page, 'Missions');
  await openMissionStatus(page, 'Accepted 1');
  await page.getByText(`Not done: ${note}`).click();

  await expect(page.getByText('Why not')).toBeVisible();
  await expect(page.getByText(note, { exact: true })).toBeVisible();
});

test('stores without a visit are planned from the mission list', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  await seedMissions(organization, 2, 2);
  const page = await openMissions(openPhone, supervisor);
  await changeAllMissions(page, 'Accept');
  await getButton(page, 'Show accepted missions').click();
  await changeAllMissions(page, 'Assign');
  await page.getByRole('button', { name: 'Each store’s next visit' }).click();
  await expect(page.getByText('2 stores need a visit.')).toBeVisible();

  await getButton(page, 'Plan visits').click();
  await savePlan(page, 2);

  await expect.poll(async () => (await rep.pull()).visits).toHaveLength(2);
  await getButton(page, 'Assign').click();
  await page.getByRole('button', { name: 'Each store’s next visit' }).click();
  await expect(getTab(page, 'Assigned 4')).toBeVisible();
});

test('missions go to each store’s next visit, and return when it is deleted', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  await seedMissions(organization, 2, 2);
  await importRows(organization, 'visits', [
    'storeCode,repEmail,date',
    `S0,${rep.email},${getDateAfter(7)}`,
    `S0,${rep.email},${getToday()}`,
  ]);
  const page = await openMissions(openPhone, supervisor);
  await changeAllMissions(page, 'Accept');
  await openMissionStatus(page, 'Accepted 4');
  await changeAllMissions(page, 'Assign');
  await page.getByRole('button', { name: 'Each store’s next visit' }).click();
  await expect(
    page.getByText('2 missions are for stores with no upcoming visit.'),
  ).toBeVisible();

  await openMissionStatus(page, 'Assigned 2');
  await page.getByRole('checkbox', { name: 'Juice 0' }).click();
  await getButton(page, 'Unassign').click();
  await expect(getTab(page, 'Assigned 1')).toBeVisible();

  await openTab(page, 'Plan');
  await page.getByRole('button', { name: 'Market 0 #S0 1 mission' }).click();
  await page.getByRole('button', { name: 'Delete visit' }).click();
  await expect(
    page.getByText('Its 1 mission returns to Accepted.'),
  ).toBeVisible();
  await confirmDeletion(page);
  await openTab(page, 'Missions');
  await expect(getTab(page, 'Accepted 4')).toBeVisible();
});

test('a deletion applies only to the filter’s matches', async ({
  organization,
  supervisor,
  openPhone,
}) => {
  await seedMissions(organization, 3, 60);
  const page = await openMissions(openPhone, supervisor);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('searchbox').fill('juice 59');
  await expect(getTab(page, 'Suggested 3')).toBeVisible();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  await getButton(page, 'Clear search').click();
  await chooseFilter(page, 'Store', 'Market 1');
  await expect(getTab(page, 'Suggested 60')).toBeVisible();

  await changeAllMissions(page, 'Delete');
  await expect(page.getByText('Delete 60 missions?')).toBeVisible();
  await confirmDeletion(page);

  await expect(getTab(page, 'Deleted 60')).toBeVisible();
  const { statusCounts } = await supervisor.request('GET', '/missions');
  expect(statusCounts).toMatchObject({ suggested: 120, dismissed: 60 });
});

test('a mission accepted on its own screen leaves the selection', async ({
  organization,
  supervisor,
  openPhone,
}) => {
  await seedMissions(organization, 1, 2);
  const page = await openMissions(openPhone, supervisor);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await getMissionCards(page).first().click();
  await expect(getButton(page, 'Edit mission')).toBeVisible();
  await getButton(page, 'Accept').last().click();
  await expect(page.getByText('1 mission accepted')).toBeVisible();
  await goBack(page);

  await expect(page.getByText('1 selected')).toBeVisible();
});

test('20,000 missions load by page, and all but one are accepted at once', async ({
  organization,
  supervisor,
  openPhone,
}) => {
  test.slow();
  await seedMissions(organization, 200, 100);
  const page = await openMissions(openPhone, supervisor);
  await page.getByRole('checkbox', { name: 'Select all 20,000' }).click();
  await page.getByRole('checkbox', { name: 'Juice 0, Market 0' }).click();
  await getMissionCards(page).first().hover();
  for (let step = 0; step < 10; step += 1) {
    const pageReply = page.waitForResponse(/\/missions\?.*offset=[1-9]/);
    await page.mouse.wheel(0, 20_000);
    await pageReply;
    await expect(getMissionCards(page).first()).toBeVisible();
  }
  await expect(page.getByText(/^\$18,\d{3}$/).first()).toBeVisible();

  const offsets = new Set();
  page.on('request', request =>
    offsets.add(request.url().match(/\/missions\?.*offset=(\d+)/)?.[1] ?? '0'),
  );
  const { items } = await supervisor.request('GET', '/missions?offset=19998');
  await supervisor.request('POST', '/missions/dismiss', { ids: [items[0].id] });
  await expect(page.getByText('19,998 selected')).toBeVisible();

  await openTab(page, 'Settings');
  const countReply = page.waitForResponse(/\/missions\?.*limit=1$/);
  await supervisor.request('PATCH', `/missions/${items[1].id}`, {
    requiresPhoto: false,
  });
  await countReply;
  await openTab(page, 'Missions');
  // The first page, and at most two on screen.
  expect(offsets.size).toBeLessThanOrEqual(3);

  await getButton(page, 'Accept').click();
  await expect(getTab(page, 'Accepted 19,998')).toBeVisible();
  await expect(getMissionCards(page)).toHaveText([/\$20,000/]);
});
