import { screen, userEvent } from '@testing-library/react-native';
import {
  buildMission,
  buildStore,
  buildUser,
  TODAY,
} from '../../../dev/testing/records';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/renderRoute';

const store = buildStore();
const mission = buildMission({
  status: 'suggested',
  periodEnd: TODAY,
  salesAtRisk: '1920.00',
  storeId: store.id,
  storeCode: store.code,
  storeName: store.name,
  productSku: null,
  visit: null,
  result: null,
});
const page = {
  items: [mission],
  totalCount: 1,
  nextOffset: null,
  statusCounts: {
    suggested: 1,
    accepted: 0,
    assigned: 0,
    done: 0,
    dismissed: 0,
  },
};

async function renderMissions() {
  const phone = await renderApp({ user: buildUser({ role: 'supervisor' }) });
  phone.api.addRoute(/^GET \/missions$/, () => ({ data: page }));
  phone.api.addRoute(/^GET \/missions\/./, () => ({ data: mission }));
  await userEvent.press(screen.getByRole('tab', { name: 'Missions' }));
  await screen.findByText('$1,920');
  return phone;
}

test('a failed action keeps the selection', async () => {
  const { api } = await renderMissions();
  api.fail(/missions\/accept/);

  await userEvent.press(screen.getByRole('checkbox', { name: /^Restock/ }));
  await pressButton('Accept');

  expect(
    await screen.findByText('Couldn’t accept 1 mission'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

/** Saves `title` as the mission's, which the server refuses. */
async function saveRefusedTitle(title) {
  const { api } = await renderMissions();
  api.refuse(/^PATCH/, { status: 409, message: 'It is already done.' });
  await pressButton(/Restock/);
  await pressButton('Edit mission');
  await userEvent.paste(screen.getByDisplayValue(mission.title), title);
  await pressButton('Save mission');
  await screen.findByText('It is already done.');
  return api;
}

test('an edit sends only its change', async () => {
  const api = await saveRefusedTitle('Fill the cooler');

  expect(api.listRequests(/^PATCH/).map(request => request.body)).toEqual([
    { title: 'Fill the cooler' },
  ]);
});

test('a refused edit keeps the typed text', async () => {
  await saveRefusedTitle('Fill the cooler');

  expect(screen.getByDisplayValue('Fill the cooler')).toBeOnTheScreen();
});
