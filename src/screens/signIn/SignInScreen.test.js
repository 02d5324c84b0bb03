import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SIGN_IN_CODE } from '../../../dev/fakes/api/createInMemoryApi';
import { installBackButton } from '../../../dev/testing/backButton';
import { createTestPhone } from '../../../dev/testing/createTestPhone';
import { buildUser } from '../../../dev/testing/records';
import { renderApp } from '../../../dev/testing/renderApp';
import App from '../../App';

const findSettingsTab = () => screen.findByRole('tab', { name: 'Settings' });

async function requestLink(email) {
  await userEvent.paste(screen.getByLabelText('Work email'), email);
  await userEvent.press(
    screen.getByRole('button', { name: 'Email me a link' }),
  );
}

afterEach(() => {
  Platform.OS = 'ios';
  jest.restoreAllMocks();
});

test('signs in with the emailed code', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await requestLink(user.email);
  await userEvent.paste(
    await screen.findByLabelText('6-digit code'),
    SIGN_IN_CODE,
  );

  expect(await findSettingsTab()).toBeOnTheScreen();
});

test('a session that cannot be stored is explained and logged', async () => {
  const { user, services } = await renderApp({ isSignedIn: false });
  const error = new Error('SQLITE_FULL');
  services.keyValueStorage.setItem = () => Promise.reject(error);
  const logError = jest.spyOn(console, 'error').mockImplementation();

  await requestLink(user.email);
  await userEvent.paste(
    await screen.findByLabelText('6-digit code'),
    SIGN_IN_CODE,
  );

  expect(await screen.findByText(/has free storage/)).toBeOnTheScreen();
  expect(logError).toHaveBeenCalledWith('Signing in failed.', error);
});

test('Android’s back button returns from the code to the address', async () => {
  const pressBackButton = installBackButton();
  const { user } = await renderApp({ isSignedIn: false });
  await requestLink(user.email);
  await screen.findByLabelText('6-digit code');

  await pressBackButton();

  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(user.email);
});

test('an address with an accent signs in', async () => {
  const user = buildUser({ email: 'josé@example.com' });
  await renderApp({ user, isSignedIn: false });

  await requestLink(user.email);
  await userEvent.paste(
    await screen.findByLabelText('6-digit code'),
    SIGN_IN_CODE,
  );

  expect(await findSettingsTab()).toBeOnTheScreen();
});

test('an unknown email is told to ask for an invitation', async () => {
  await renderApp({ isSignedIn: false });

  await requestLink('unknown@example.com');

  expect(
    await screen.findByText('Ask your supervisor for an invitation.'),
  ).toBeOnTheScreen();
});

test('a malformed email is not sent', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await requestLink('rep@');

  expect(screen.getByText(/Enter your email address/)).toBeOnTheScreen();
  expect(api.listRequests(/auth/)).toEqual([]);
});

test('a network failure keeps the email and asks for a retry', async () => {
  const { api, user } = await renderApp({ isSignedIn: false });
  api.dropReply(/auth\/link/);

  await requestLink(user.email);

  expect(await screen.findByText(/try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(user.email);
});

test('fault 18: a link signs in from a cold start', async () => {
  const { services, user } = await createTestPhone({ isSignedIn: false });
  services.links.open(`aislemark://sign-in?token=${user.id}`);

  await render(<App services={services} />);

  expect(await findSettingsTab()).toBeOnTheScreen();
});

test('fault 18: a link signs in from the background', async () => {
  const { services, user } = await renderApp({ isSignedIn: false });

  await act(() => services.links.open(`aislemark://sign-in?token=${user.id}`));

  expect(await findSettingsTab()).toBeOnTheScreen();
});

test('an expired link shows why it failed', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  await act(() => services.links.open('aislemark://sign-in?token=expired'));

  expect(await screen.findByText('That has expired.')).toBeOnTheScreen();
});

test('a link does not replace a signed-in session', async () => {
  const { api, services } = await renderApp();

  await act(() => services.links.open('aislemark://sign-in?token=other'));

  expect(await screen.findByText(/You’re signed in as/)).toBeOnTheScreen();
  expect(api.listRequests(/auth\/verify/)).toEqual([]);
});
