import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPhoto } from '../../../dev/testing/records';
import {
  pressButton,
  renderRoute,
  renderVisit,
} from '../../../dev/testing/renderRoute';
import { PHOTO_TABLE } from '../../domain/queue';
import { enqueueEdit } from '../../sync/enqueue';

async function skipVisitAndOpenSettings() {
  await pressButton('Can’t visit');
  await userEvent.press(screen.getByRole('radio', { name: 'Store closed' }));
  await pressButton('Skip visit');
  await userEvent.press(await screen.findByRole('tab', { name: /^Settings/ }));
}

test('signing out warns of pending uploads', async () => {
  const { api, services } = await renderVisit();
  api.dropReply(/push/, Infinity);
  await act(() => services.network.setOnline(false));
  await skipVisitAndOpenSettings();

  await pressButton('Sign out');

  expect(screen.getByText('Sign out with 1 pending upload?')).toBeOnTheScreen();
});

test('a refused item shows its reason, and Retry uploads it', async () => {
  const { api, visit } = await renderVisit();
  api.refuseRecord(visit.id, 'That visit is locked.');
  await skipVisitAndOpenSettings();
  await screen.findByText('That visit is locked.');

  await pressButton('Retry, Visit: Northgate Market, Jan 12');

  await waitFor(() =>
    expect(api.getRecord('visits', visit.id).status).toBe('skipped'),
  );
  expect(await screen.findByText('No pending uploads')).toBeOnTheScreen();
});

test('fault 5: Settings names a photo whose file is gone, and offers to give it up', async () => {
  const { services, user, visit } = await renderRoute();
  const database = await services.openDatabase(`aislemark-${user.id}.sqlite`);
  const data = { visitId: visit.id };
  await enqueueEdit(database, {
    table: PHOTO_TABLE,
    recordId: buildPhoto().id,
    data,
  });
  await act(() => services.network.setOnline(false));
  await act(() => services.network.setOnline(true));

  await userEvent.press(screen.getByRole('tab', { name: /^Settings/ }));

  expect(
    await screen.findByText('The photo is no longer on this phone.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: 'Give up photo, Photo: Northgate Market, Jan 12',
    }),
  ).toBeOnTheScreen();
});

test('an open question closes when the session ends', async () => {
  const { api, services } = await renderVisit();
  await act(() => services.network.setOnline(false));
  await skipVisitAndOpenSettings();
  await pressButton('Sign out');
  api.refuse(/push/, { status: 401, message: 'Sign in again.' });

  await act(() => services.network.setOnline(true));

  await screen.findByLabelText('Work email', { includeHiddenElements: true });
  expect(screen.queryByText(/^Sign out with/)).toBeNull();
});

test('Sync now says so when there is no connection', async () => {
  const { services } = await renderRoute();
  await act(() => services.network.setOnline(false));
  await userEvent.press(screen.getByRole('tab', { name: /^Settings/ }));

  await pressButton('Sync now');

  expect(await screen.findByText('Still no connection')).toBeOnTheScreen();
});
