import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, renderVisit } from '../../../dev/testing/renderRoute';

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
