import { expect, test } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  checkIn,
  checkOut,
  getButton,
  openVisit,
  submitVisit,
} from './support/visitSteps.mjs';

async function fetchVisit(user) {
  const { visits } = await user.pull();
  return visits[0];
}

test('acceptance 2: a check-in 400 m from the store is in progress and flagged', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const { page, device } = await openPhone(rep);
  await device.setPositionNear(store, 400);

  await openVisit(page, store);
  await getButton(page, 'Check in').click();
  await expect(page.getByText('You’re 400 m from the store')).toBeVisible();
  await getButton(page, 'Check in anyway').click();

  await expect(page.getByText(/^Checked in at/)).toBeVisible();
  await expect(page.getByText('In progress').last()).toBeVisible();
  await expect(page.getByText('Outside store area').last()).toBeVisible();
  await expect
    .poll(() => fetchVisit(supervisor))
    .toMatchObject({ status: 'in_progress', flags: ['outside_geofence'] });
});

test('acceptance 12: with location denied, check-in explains why and the visit stays planned', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const { page, device } = await openPhone(rep);
  await device.setPermission('location', 'denied');

  await openVisit(page, store);
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Allow location to check in')).toBeVisible();
  await getButton(page, 'Open Settings').click();

  await expect(page.getByText('Planned').last()).toBeVisible();
  await expect(getButton(page, 'Check in')).toBeVisible();
  expect(await fetchVisit(supervisor)).toMatchObject({ status: 'planned' });
});

test('a visit without tasks goes from check-in to History', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const phone = await openPhone(rep);
  const { page } = phone;

  await checkIn(phone, store);
  await checkOut(phone);
  await submitVisit(page);
  await expect(page.getByText('Everything is uploaded.')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: store.name })).toContainText(
    'Synced',
  );
});
