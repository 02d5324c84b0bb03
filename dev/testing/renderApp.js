import { render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { createTestPhone } from './createTestPhone';

/** Renders the whole app on a new `createTestPhone(options)`, and returns that phone. */
export async function renderApp(options) {
  const phone = await createTestPhone(options);
  await render(<App services={phone.services} />);
  if (options?.isSignedIn === false) {
    await screen.findByLabelText('Work email');
  } else {
    await screen.findByRole('tab', { name: /^Settings/ });
  }
  return phone;
}
