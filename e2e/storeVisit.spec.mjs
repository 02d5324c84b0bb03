import { expect, test } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import { answerYesNo } from './support/taskSteps.mjs';
import {
  checkIn,
  checkOut,
  getButton,
  getTaskRow,
  goBack,
  openTab,
  openTask,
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

test('acceptance 7: a missing planogram photo blocks check-out and is highlighted', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit(
    { supervisor, rep },
    { planogramItems: ['Brand block at eye level'] },
  );
  const phone = await openPhone(rep);
  const { page } = phone;
  await checkIn(phone, store);
  await openTask(page, 'Planogram');
  await answerYesNo(page, 'Brand block at eye level', 'Yes');
  await goBack(page);
  // Short enough for the task to start out of view.
  await page.setViewportSize({ width: 320, height: 360 });
  await expect(getTaskRow(page, 'Planogram')).not.toBeInViewport({
    ratio: 0.5,
  });

  await getButton(page, 'Check out').click();

  await expect(getTaskRow(page, 'Planogram')).toHaveAccessibleName(
    'Planogram, Take a photo to finish this task, Missing',
  );
  await expect(getTaskRow(page, 'Planogram')).toBeInViewport({ ratio: 0.5 });
  await expect(page.getByText('Finish Planogram to check out')).toBeVisible();
  await expect
    .poll(() => fetchVisit(supervisor))
    .toMatchObject({ status: 'in_progress' });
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
  await openTab(page, 'History');

  await expect(page.getByRole('button', { name: store.name })).toContainText(
    'Synced',
  );
});
