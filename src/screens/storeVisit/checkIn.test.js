import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  buildForm,
  buildFormField,
  buildStore,
  buildVisitDocument,
} from '../../../dev/testing/records';
import { pressButton, renderVisit } from '../../../dev/testing/renderRoute';

const findCheckInTime = () => screen.findByText(/^Checked in at/);

/** Holds position requests. Returns their mock, and a function that answers them all. */
function deferPosition(services, store) {
  let resolvePosition;
  const position = new Promise(resolve => {
    resolvePosition = resolve;
  });
  const { lat, lng } = store;
  return {
    getPosition: jest
      .spyOn(services.location, 'getCurrentPosition')
      .mockReturnValue(position),
    deliverPosition: () =>
      act(() => resolvePosition({ lat, lng, accuracyM: 8, isMocked: false })),
  };
}

test('a blocked permission links to Settings and keeps the visit planned', async () => {
  const { services } = await renderVisit();
  services.permissions.set('location', 'blocked');

  await pressButton('Check in');
  await pressButton('Open Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
  expect(screen.getByText('Planned')).toBeOnTheScreen();
});

test('a visit that could not be uploaded is refused before it starts', async () => {
  const options = Array(100).fill('😀'.repeat(200));
  const fields = Array.from({ length: 100 }, () =>
    buildFormField({ type: 'single_choice', options }),
  );
  const forms = [buildForm({ fields }), buildForm({ fields })];
  await renderVisit({ records: { forms } });

  await pressButton('Check in');

  expect(await screen.findByText(/too large to upload/)).toBeOnTheScreen();
  expect(screen.getByText('Planned')).toBeOnTheScreen();
});

test('without a position the rep may check in, flagged', async () => {
  const { services } = await renderVisit();

  await pressButton('Check in');
  await pressButton('Check in without location');

  expect(await screen.findByText('Location unverified')).toBeOnTheScreen();
  expect(services.haptics.triggered).toEqual(['warning']);
});

test('a coarse position is explained and flagged', async () => {
  const { services, store } = await renderVisit();
  services.location.setPosition({ ...store, accuracyM: 2000 });

  await pressButton('Check in');
  expect(await screen.findByText(/give or take 2 km/)).toBeOnTheScreen();
  await pressButton('Check in anyway');

  expect(await screen.findByText('Location unverified')).toBeOnTheScreen();
});

test('declining the distance warning keeps the visit planned', async () => {
  const { services, store } = await renderVisit();
  services.location.setPositionNear(store, 400);

  await pressButton('Check in');
  await pressButton('Not now');

  expect(screen.getByText('Planned')).toBeOnTheScreen();
});

test('a double tap requests one position', async () => {
  const { services, store } = await renderVisit();
  const button = await screen.findByRole('button', { name: 'Check in' });
  const { getPosition, deliverPosition } = deferPosition(services, store);
  let grantPermission;
  jest.spyOn(services.permissions, 'request').mockReturnValue(
    new Promise(resolve => {
      grantPermission = () => resolve('granted');
    }),
  );

  await userEvent.press(button);
  await userEvent.press(button);
  await act(grantPermission);
  await deliverPosition();

  await findCheckInTime();
  expect(getPosition).toHaveBeenCalledTimes(1);
});

test('a position that arrives after Cancel checks no one in', async () => {
  const { services, store } = await renderVisit();
  const { deliverPosition } = deferPosition(services, store);

  await pressButton('Check in');
  await pressButton('Cancel');
  await deliverPosition();

  expect(services.haptics.triggered).toEqual([]);
  expect(screen.getByText('Planned')).toBeOnTheScreen();
});

test('the call button dials the number without its extension', async () => {
  const { services } = await renderVisit({
    store: buildStore({
      contactName: 'Helen Park',
      contactPhone: '+1 (503) 555-0101 ext. 12',
    }),
  });

  await pressButton('Call Helen Park');

  expect(services.links.externalUrls).toEqual(['tel:+15035550101']);
});

test('a visit that is deleted while open says so', async () => {
  const { api, visit } = await renderVisit();

  api.saveRecord('visits', { id: visit.id, deletedAt: '2027-01-12T09:00:00Z' });
  await act(() => api.announceChange());

  expect(await screen.findByText('This visit was removed')).toBeOnTheScreen();
});

test('skipping for another reason needs a note', async () => {
  const { api, visit } = await renderVisit();
  await pressButton('Can’t visit');
  await userEvent.press(screen.getByRole('radio', { name: 'Other reason' }));

  await pressButton('Skip visit');
  await screen.findByText('Tell your supervisor what happened.');
  await fireEvent.changeText(screen.getByLabelText('Note'), ' Flooded ');
  await pressButton('Skip visit');

  await waitFor(() =>
    expect(api.getRecord('visits', visit.id)).toMatchObject({
      status: 'skipped',
      skipReason: 'other',
      skipNote: 'Flooded',
    }),
  );
});

test('a skipped visit can be checked in to after all', async () => {
  const { services, store } = await renderVisit({
    visits: [{ status: 'skipped', skipReason: 'closed' }],
  });
  services.location.setPositionNear(store, 40);

  await pressButton('Visit after all');
  await pressButton('Check in');

  expect(await findCheckInTime()).toBeOnTheScreen();
});

test('returning to a visit that was skipped after check-in takes a new position', async () => {
  const { services, store } = await renderVisit({
    visits: [
      {
        status: 'skipped',
        skipReason: 'closed',
        document: buildVisitDocument(),
      },
    ],
  });
  services.location.setPositionNear(store, 70);
  await pressButton('Visit after all');
  await screen.findByText('Your answers so far are kept.');

  await pressButton('Check in');

  expect(await screen.findByText(/70 m from the store/)).toBeOnTheScreen();
  expect(screen.queryByText('Location unverified')).toBeNull();
});
