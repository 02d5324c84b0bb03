import {
  captureNarrowScreen,
  captureScreen,
} from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { capturePortalPage, getTableRows } from '../support/portal.mjs';
import { seedVisit } from '../support/seedVisit.mjs';
import { getButton, goBack, openVisit } from '../support/visitSteps.mjs';
import { DEMO_REP_EMAIL } from './stageRoute.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };
const POSITION = { lat: 45.5352, lng: -122.6555 };

test('unplanned visit: the rep’s screens', async ({ openPhone }) => {
  const phone = await openPhone({ email: DEMO_REP_EMAIL });
  const { page, device } = phone;
  await expect(page.getByText('Up next')).toBeVisible();
  await device.setAirplaneMode(true);
  await device.setPositionNear(POSITION, 900);
  await getButton(page, 'Visit another store').click();
  await expect(page.getByText(/^Nearest first/)).toBeVisible();
  await captureScreen(page, 'choose-store');
  await captureNarrowScreen(page, 'choose-store');

  await page.getByRole('searchbox').fill('night owl');
  await openVisit(page, { name: 'Night Owl Mart' });
  await captureScreen(page, 'unplanned-check-in');
  // The phone stays offline, so the demo data is left as it is.
  await getButton(page, 'Check in').click();
  await getButton(page, 'Check in anyway').click();
  await expect(page.getByText(/^Checked in at/)).toBeVisible();
  await captureScreen(page, 'unplanned-started');
  await goBack(page);
  await captureScreen(page, 'unplanned-route');
});

test('unplanned visit: no route and no location', async ({
  organization,
  supervisor,
  rep,
  openPhone,
}) => {
  const name = 'Supermercado Internacional de la Avenida Constitución Norte';
  await seedVisit(
    {
      supervisor,
      rep: await organization.inviteUser({
        role: 'rep',
        displayName: 'Other Rep',
      }),
    },
    { store: { name } },
  );
  const { page, device } = await openPhone(rep);
  await device.setPermission('location', 'blocked');
  await expect(getButton(page, 'Visit a store')).toBeVisible();
  await captureNarrowScreen(page, 'unplanned-empty-route');
  await getButton(page, 'Visit a store').click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureNarrowScreen(page, 'choose-store-no-location');
});

test('unplanned visit: reports', async ({ openPhone, openPortal }) => {
  const { page } = await openPhone(DEMO_SUPERVISOR);
  await expect(page.getByText('Overall trend')).toBeVisible();
  await captureScreen(page, 'unplanned-dashboard');
  await getButton(page, 'Unplanned visits').click();
  await expect(page.getByText('Synced').last()).toBeVisible();
  await captureScreen(page, 'unplanned-visits');
  await captureNarrowScreen(page, 'unplanned-visits');

  const portal = await openPortal(DEMO_SUPERVISOR, '/?by=rep');
  await expect(getTableRows(portal, 'By rep')).toHaveCount(4);
  await capturePortalPage(portal, 'unplanned-dashboard');
  await portal.goto('/portal/visits?status=unplanned');
  await expect(getTableRows(portal, 'Visits').first()).toBeVisible();
  await capturePortalPage(portal, 'unplanned-visits');
});
