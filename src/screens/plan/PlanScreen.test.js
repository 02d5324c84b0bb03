import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildMission,
  buildStore,
  buildUser,
  buildVisit,
} from '../../../dev/testing/records';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/renderRoute';

const rep = buildUser({ displayName: 'Ana Silva' });
const stores = ['Harbor Foods', 'Valley Grocer'].map(name =>
  buildStore({ name, code: name }),
);

/** Opens the Plan tab with a visit of `rep` to the next store for each of `overrides`. */
async function renderPlan(overrides) {
  const visits = overrides.map((fields, index) =>
    buildVisit({ repId: rep.id, storeId: stores[index].id, ...fields }),
  );
  const phone = await renderApp({
    user: buildUser({ role: 'supervisor', email: 'supervisor@example.com' }),
    records: { users: [rep], stores, visits },
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Plan' }));
  return { ...phone, visits };
}

const listPushedItems = api =>
  api.listRequests(/sync\/push/).flatMap(request => request.body.items);

test('a past day shows its missed visit and the reason for a skipped one', async () => {
  const date = '2027-01-11';
  await renderPlan([
    { date },
    { date, status: 'skipped', skipReason: 'closed', skipNote: 'Flooded' },
  ]);

  await userEvent.press(
    await screen.findByRole('radio', {
      name: /2 visits · 1 missed · 1 skipped/,
    }),
  );

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getByText('Store closed: Flooded')).toBeOnTheScreen();
});

test('deleting a rep’s day leaves a started visit', async () => {
  const { api, visits } = await renderPlan([
    { missions: [buildMission(), buildMission()] },
    { status: 'in_progress' },
  ]);

  await pressButton('Change the day of Ana Silva');
  await pressButton(/Delete visit/);
  expect(
    await screen.findByText(/Its 2 missions return to Accepted/),
  ).toBeOnTheScreen();
  await pressButton('Delete');

  await waitFor(() =>
    expect(listPushedItems(api)).toMatchObject([
      { recordId: visits[0].id, op: 'delete' },
    ]),
  );
});

test('refused changes to a plan are discarded together', async () => {
  const { api, visits } = await renderPlan([{}, {}]);
  visits.forEach(({ id }) =>
    api.refuseRecord(id, 'It has been started.', 'conflict'),
  );
  await pressButton('Change the day of Ana Silva');
  await pressButton(/Delete 2 visits/);
  await pressButton('Delete');

  await pressButton('Review');
  await pressButton('Discard 2 visit changes');
  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByText('It has been started.')).toBeNull(),
  );
});
