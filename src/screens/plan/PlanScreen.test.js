import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  buildMission,
  buildStore,
  buildUser,
  buildVisit,
} from '../../../dev/testing/records';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/renderRoute';

const rep = buildUser({ displayName: 'Ana Silva' });
const otherRep = buildUser({
  displayName: 'Ben Okafor',
  email: 'ben@example.com',
});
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
    records: { users: [rep, otherRep], stores, visits },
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

async function chooseRep(label) {
  await pressButton(label);
  await userEvent.press(screen.getByRole('radio', { name: /^Ben Okafor/ }));
}

/** Changes a record on the server, and waits until `shownText` has left the screen. */
async function changeOnServer(api, table, changes, shownText) {
  await act(async () => {
    api.saveRecord(table, changes);
    api.announceChange();
  });
  await waitFor(() => expect(screen.queryByText(shownText)).toBeNull());
}

test('a reassignment to a rep who was deactivated meanwhile keeps the visit', async () => {
  const { api } = await renderPlan([{}]);
  await pressButton('Change the day of Ana Silva');
  await pressButton(/Reassign to another rep/);
  await chooseRep(/^New rep/);
  await changeOnServer(
    api,
    'users',
    { id: otherRep.id, active: false },
    'Ben Okafor',
  );

  await pressButton('Reassign visit');

  expect(await screen.findByText(/no longer an active rep/)).toBeOnTheScreen();
  expect(listPushedItems(api)).toEqual([]);
});

test('a plan leaves out a store that was deleted meanwhile', async () => {
  const { api } = await renderPlan([]);
  await pressButton('Add visits');
  await chooseRep(/^Rep: Choose/);
  await pressButton(/^Stores/);
  for (const { name } of stores) {
    await userEvent.press(
      screen.getByRole('checkbox', { name: new RegExp(name) }),
    );
  }
  await pressButton(/^Done/);

  await changeOnServer(
    api,
    'stores',
    { id: stores[0].id, deletedAt: '2027-01-12T09:00:00Z' },
    /Harbor Foods/,
  );

  expect(await screen.findByText('Plan 1 visit')).toBeOnTheScreen();
});

test('switching days renders only the two days that change', async () => {
  await renderPlan([{}]);
  const day = await screen.findByRole('radio', { name: /^Friday/ });
  const renderSpy = jest.spyOn(Text.prototype, 'render');

  await userEvent.press(day);

  const texts = renderSpy.mock.contexts.map(({ props }) => props.children);
  renderSpy.mockRestore();
  expect([
    ...new Set(texts.filter(text => /^[A-Z][a-z]{2}$/.test(text))),
  ]).toEqual(['Tue', 'Fri']);
});
