import { act, screen, userEvent } from '@testing-library/react-native';
import { buildStore } from '../../../dev/testing/records';
import { pressButton, renderRoute } from '../../../dev/testing/renderRoute';

const store = buildStore({ name: 'Northgate Market', lat: 45.5, lng: -122.6 });
const STORES = [
  store,
  buildStore({ name: 'Alder Foods', lat: null, lng: null }),
  buildStore({ name: 'Harbor Foods', lat: 45.52, lng: -122.6 }),
];

const listStoreNames = () =>
  screen.getAllByText(/(Foods|Market)$/).map(text => text.props.children);

/** Opens the list from an empty Route, 40 m from Northgate Market unless `prepare` changes that. */
async function renderStoreList(prepare = () => {}) {
  const phone = await renderRoute({
    visits: [],
    store,
    records: { stores: STORES },
  });
  phone.services.location.setPositionNear(store, 40);
  prepare(phone.services);
  await pressButton('Visit a store');
  return phone;
}

test('the nearest store comes first, and one without coordinates last', async () => {
  await renderStoreList();

  expect(await screen.findByText('40 m')).toBeOnTheScreen();
  expect(listStoreNames()).toEqual([
    'Northgate Market',
    'Harbor Foods',
    'Alder Foods',
  ]);
});

test('a search ignores case and matches a part of the name', async () => {
  await renderStoreList();

  await userEvent.type(screen.getByRole('searchbox'), 'harb');

  expect(listStoreNames()).toEqual(['Harbor Foods']);
});

test('without the permission, stores are listed by name until it is given', async () => {
  await renderStoreList(({ permissions }) =>
    permissions.set('location', 'undetermined'),
  );
  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(listStoreNames()[0]).toBe('Alder Foods');

  await pressButton('Allow');

  expect(await screen.findByText('40 m')).toBeOnTheScreen();
});

test('without a fix, Retry sorts the stores once there is one', async () => {
  const { services } = await renderStoreList(({ location }) =>
    location.setPosition(null),
  );
  await screen.findByText('Your location wasn’t found');
  services.location.setPositionNear(store, 40);

  await pressButton('Retry');

  expect(await screen.findByText('40 m')).toBeOnTheScreen();
});

test('backing out before check-in leaves no visit', async () => {
  const { api } = await renderStoreList();
  await pressButton(/Northgate Market/);
  expect(screen.queryByText('Can’t visit')).toBeNull();

  await pressButton('Back');
  await pressButton('Back');

  expect(
    await screen.findByText('No visits assigned today.'),
  ).toBeOnTheScreen();
  expect(api.listRequests(/^POST \/sync\/push/)).toEqual([]);
});

test('after check-in, Back leads to Route, which counts the visit apart', async () => {
  await renderStoreList();
  await pressButton(/Northgate Market/);
  await pressButton('Check in');
  await screen.findByText(/^Checked in at/);

  await pressButton('Back');

  expect(await screen.findByText('1 unplanned')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Visits done today')).toBeNull();
});

test('a store on the route opens its planned visit', async () => {
  await renderRoute({ store });
  await pressButton('Visit another store');

  await pressButton(/Northgate Market.*On your route/);

  expect(await screen.findByText('Planned')).toBeOnTheScreen();
});

test('a store that is deleted before check-in says so', async () => {
  const { api } = await renderStoreList();
  await pressButton(/Northgate Market/);

  api.saveRecord('stores', { id: store.id, deletedAt: '2027-01-12T09:00:00Z' });
  await act(() => api.announceChange());

  expect(await screen.findByText('This store was removed')).toBeOnTheScreen();
});
