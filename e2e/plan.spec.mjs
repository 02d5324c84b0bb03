import { test as base, expect } from './support/fixtures.mjs';
import { importRows } from './support/importRows.mjs';
import { confirmDeletion } from './support/missionSteps.mjs';
import {
  chooseDate,
  chooseInField,
  fillPlan,
  getDateAfter,
  goToDate,
  planVisit,
  savePlan,
} from './support/planSteps.mjs';
import { getButton, openTab, openVisit } from './support/visitSteps.mjs';

const NORTH = 'Northgate Market';
const HARBOR = 'Harbor Foods';
const REP_NAME = 'Test Rep';

/** `phone` is the supervisor's, in an organization with `rep` and a group of two stores. */
const test = base.extend({
  phone: async ({ organization, supervisor, rep, openPhone }, provide) => {
    await importRows(organization, 'stores', [
      'code,name,group',
      `S1,${NORTH},Markets`,
      `S2,${HARBOR},Markets`,
    ]);
    await provide({ ...(await openPhone(supervisor)), rep });
  },
});

const getRow = (page, name) => page.getByRole('button', { name });

/** Waits until the server's visits of `rep` are `expected`, each as "store name, date". */
async function expectPlannedVisits(rep, expected) {
  const describeVisits = async () => {
    const { stores, visits } = await rep.pull();
    return visits
      .filter(visit => visit.deletedAt === null)
      .map(
        ({ storeId, date }) =>
          `${stores.find(store => store.id === storeId).name}, ${date}`,
      )
      .sort();
  };
  await expect.poll(describeVisits).toEqual([...expected].sort());
}

const describeVisit = (storeName, dayCount) =>
  `${storeName}, ${getDateAfter(dayCount)}`;

test('a repeated plan for a group leaves out a duplicate', async ({
  phone: { page, rep },
}) => {
  await planVisit(page, {
    repName: REP_NAME,
    storeName: NORTH,
    date: getDateAfter(14),
  });
  await getButton(page, 'Today').click();

  await getButton(page, 'Add visits').click();
  await getButton(page, 'Add a whole group').click();
  await page.getByRole('radio', { name: 'Markets' }).click();
  await chooseInField(page, 'Repeat', 'Every 2 weeks');
  await chooseDate(page, 'End date', getDateAfter(28));
  await expect(page.getByText(`${NORTH} already has a visit on`)).toBeVisible();
  await savePlan(page, 5);

  await expectPlannedVisits(
    rep,
    [NORTH, HARBOR].flatMap(name =>
      [0, 14, 28].map(dayCount => describeVisit(name, dayCount)),
    ),
  );
});

test('a duplicate is added only on request', async ({
  phone: { page, rep },
}) => {
  await planVisit(page, { repName: REP_NAME, storeName: NORTH });

  await fillPlan(page, { repName: REP_NAME, storeNames: [NORTH] });
  await expect(getButton(page, 'Plan visits')).toBeDisabled();
  await page.getByRole('radio', { name: 'Add anyway' }).click();
  await savePlan(page, 1);

  await expectPlannedVisits(rep, [
    describeVisit(NORTH, 0),
    describeVisit(NORTH, 0),
  ]);
});

test('a move, a reassignment and a deletion reach the Route live', async ({
  organization,
  openPhone,
  phone: { page, rep },
}) => {
  const otherRep = await organization.inviteUser({ displayName: 'Other Rep' });
  const { page: repPage } = await openPhone(rep);
  const { page: otherPage } = await openPhone(otherRep);
  await fillPlan(page, { repName: REP_NAME, storeNames: [NORTH, HARBOR] });
  await savePlan(page, 2);
  await expect(getRow(repPage, HARBOR).first()).toBeVisible();

  await getRow(page, HARBOR).click();
  await getRow(page, 'Move to another date').click();
  await chooseDate(page, 'New date', getDateAfter(1));
  await getButton(page, 'Move visit').click();
  await expect(getRow(repPage, HARBOR)).toHaveCount(0);

  await getButton(page, `Change the day of ${REP_NAME}`).click();
  await getRow(page, 'Reassign to another rep').click();
  await chooseInField(page, 'New rep', 'Other Rep');
  await getButton(page, 'Reassign visit').click();
  await expect(repPage.getByText('No visits assigned today.')).toBeVisible();
  await expect(getRow(otherPage, NORTH).first()).toBeVisible();

  await getRow(page, NORTH).click();
  await getRow(page, 'Delete visit').click();
  await confirmDeletion(page);
  await expect(otherPage.getByText('No visits assigned today.')).toBeVisible();
  await expectPlannedVisits(rep, [describeVisit(HARBOR, 1)]);
});

test('a skipped visit shows its reason and opens its report', async ({
  openPhone,
  phone: { page, rep },
}) => {
  await planVisit(page, { repName: REP_NAME, storeName: NORTH });
  const { page: repPage } = await openPhone(rep);
  await openVisit(repPage, { name: NORTH });
  await getRow(repPage, 'Can’t visit').click();
  await repPage.getByRole('radio', { name: 'Store closed' }).click();
  await getButton(repPage, 'Skip visit').click();

  await getRow(page, `${NORTH} Store closed Skipped`).click();

  await expect(
    page.getByRole('heading', { name: 'Visit Report' }),
  ).toBeVisible();
});

test('offline planning survives a restart and uploads on reconnect', async ({
  phone: { page, device, rep },
}) => {
  await openTab(page, 'Plan');
  await expect(page.getByText('No visits on this day')).toBeVisible();
  await device.setAirplaneMode(true);
  await fillPlan(page, { repName: REP_NAME, storeNames: [NORTH, HARBOR] });
  await savePlan(page, 2);
  await getButton(page, `Change the day of ${REP_NAME}`).click();
  await getRow(page, 'Move to another date').click();
  await chooseDate(page, 'New date', getDateAfter(9));
  await getButton(page, 'Move 2 visits').click();
  await expect(page.getByText('No visits on this day')).toBeVisible();

  await device.restartApp();
  await openTab(page, 'Plan');
  await goToDate(page, getDateAfter(9));
  await expect(getRow(page, HARBOR)).toBeVisible();
  await expect(
    page.getByRole('status').getByText('2 pending uploads'),
  ).toBeVisible();
  await device.setAirplaneMode(false);

  await expectPlannedVisits(rep, [
    describeVisit(NORTH, 9),
    describeVisit(HARBOR, 9),
  ]);
});

test('a visit refused for a deactivated rep is planned again from Settings', async ({
  organization,
  supervisor,
  phone: { page, device, rep },
}) => {
  const formerRep = await organization.inviteUser({
    displayName: 'Former Rep',
  });
  await fillPlan(page, { repName: 'Former Rep', storeNames: [NORTH] });
  await device.setAirplaneMode(true);
  await savePlan(page, 1);
  await supervisor.request('PATCH', `/users/${formerRep.id}`, {
    active: false,
  });
  await device.setAirplaneMode(false);

  await getButton(page, 'Review').click();
  await getRow(page, `Edit, Visit: ${NORTH}`).click();
  await chooseInField(page, 'Rep', REP_NAME);
  await savePlan(page, 1);

  await expect(
    page.getByText('Couldn’t be uploaded', { exact: true }),
  ).toHaveCount(0);
  await expectPlannedVisits(rep, [describeVisit(NORTH, 0)]);
});
