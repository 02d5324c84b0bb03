import { render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { createTestPhone } from './createTestPhone';
import { buildUser } from './records';
import { buildDashboard } from './reports';

export const DASHBOARD_ROUTE = /^GET \/reports\/dashboard$/;

/** Renders a supervisor's app on a loaded `dashboard`, with the clock at `time`, and returns the phone. */
export async function renderDashboard({
  dashboard = buildDashboard(),
  organization,
  time,
} = {}) {
  const user = buildUser({ role: 'supervisor' });
  const phone = await createTestPhone({ user, organization });
  if (time) {
    phone.services.clock.set(time);
  }
  phone.api.addRoute(DASHBOARD_ROUTE, () => ({ data: dashboard }));
  await render(<App services={phone.services} />);
  await screen.findByText('Overall trend');
  return phone;
}
