import { expect, test } from './support/fixtures.mjs';
import {
  expectAccessible,
  getTableRows,
  openPortalPage,
} from './support/portal.mjs';
import { seedVisit, STORE } from './support/seedVisit.mjs';
import { answerYesNo, finishTask, takePhoto } from './support/taskSteps.mjs';
import {
  checkIn,
  checkOut,
  getButton,
  openTab,
  openTask,
  submitVisit,
} from './support/visitSteps.mjs';

const PLANOGRAM_ITEM = 'Brand block at eye level';

test('unplanned visit: a rep audits the nearest store offline, and reports count it apart', async ({
  supervisor,
  rep,
  openPhone,
  openPortal,
}) => {
  const { group } = await seedVisit(
    { supervisor, rep },
    { planogramItems: [PLANOGRAM_ITEM] },
  );
  const store = await supervisor.createRecord('stores', {
    ...STORE,
    groupId: group.id,
    code: 'S2',
    name: 'Valley Grocer',
    lat: STORE.lat + 0.02,
  });
  const phone = await openPhone(rep);
  const { page, device } = phone;
  await expect(page.getByText(STORE.name)).toBeVisible();
  await device.setAirplaneMode(true);
  await device.setPositionNear(store, 40);

  await getButton(page, 'Visit another store').click();
  await expect(page.getByRole('button', { name: /S\d · / })).toHaveText([
    /Valley Grocer.*40 m/,
    /Northgate Market.*On your route.*km/,
  ]);
  await checkIn(phone, store);
  await openTask(page, 'Planogram');
  await answerYesNo(page, PLANOGRAM_ITEM, 'Yes');
  await takePhoto(page, 'Planogram');
  await finishTask(page);
  await checkOut(phone);
  await submitVisit(page);
  await device.setAirplaneMode(false);
  await expect(page.getByText('Synced.')).toBeVisible();
  await getButton(page, 'Back to route').click();
  await expect(page.getByText('1 planned · 1 unplanned')).toBeVisible();

  const { page: supervisorPage } = await openPhone(supervisor);
  await expect(
    supervisorPage.getByRole('button', {
      name: /^Visits done: 0 of 1 planned.*Unplanned visits: 1/,
    }),
  ).toBeVisible();
  await expect(supervisorPage.getByText('Overall trend')).toBeVisible();
  await openTab(supervisorPage, 'Plan');
  await supervisorPage
    .getByRole('button', { name: /Valley Grocer.*Unplanned/ })
    .click();
  await expect(getButton(supervisorPage, 'Reject visit')).toBeVisible();

  const portal = await openPortal(supervisor);
  await expect(
    portal.getByText('0 of 1 planned visit done · 1 unplanned visit'),
  ).toBeVisible();
  await openPortalPage(portal, 'Visits');
  await portal.getByText('Unplanned').first().click();
  await expect(portal).toHaveURL(/status=unplanned/);
  await expect(getTableRows(portal, 'Visits')).toHaveText([
    /Valley Grocer.*Unplanned.*100%/,
  ]);
  await expectAccessible(portal);
});
