import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/renderRoute';
import { renderSetup } from '../../../dev/testing/renderSetup';

async function fillInvitation(email) {
  const phone = await renderSetup({});
  phone.api.addRoute(/^GET \/users$/, () => ({
    data: [{ ...phone.user, lastSyncAt: null }],
  }));
  await userEvent.press(await screen.findByText('Team'));
  await pressButton('Invite someone');
  await fireEvent.changeText(screen.getByLabelText('Work email'), email);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'New Rep');
  return phone;
}

test('an invalid address is refused on the phone', async () => {
  const { api } = await fillInvitation('new.rep@example');

  await pressButton('Send invitation');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(api.listRequests(/^POST \/users$/)).toEqual([]);
});

test('a failed delivery keeps the invitation, which can be sent again', async () => {
  const { api, user } = await fillInvitation(' new.rep@example.com ');
  const message = 'We couldn’t send the email.';
  api.addRoute(/^POST \/users$/, ({ body }) => ({
    data: { ...user, ...body, lastSyncAt: null },
  }));
  api.refuse(/^POST \/users$/, { status: 503, message });
  await pressButton('Send invitation');
  await screen.findByText(message);

  await pressButton('Send invitation');

  expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  expect(api.listRequests(/^POST \/users$/)[1].body).toEqual({
    email: 'new.rep@example.com',
    displayName: 'New Rep',
    role: 'rep',
  });
});
