import { screen, userEvent } from '@testing-library/react-native';
import { buildUser } from './records';
import { renderApp } from './renderApp';

/** Renders a supervisor's Setup tab on `records`, presses each of `rowTitles`, and returns the phone. */
export async function renderSetup(records, ...rowTitles) {
  const phone = await renderApp({
    user: buildUser({ role: 'supervisor' }),
    records,
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Setup' }));
  for (const title of rowTitles) {
    await userEvent.press(await screen.findByText(title));
  }
  return phone;
}
