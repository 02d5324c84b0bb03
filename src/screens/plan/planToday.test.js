import { screen, userEvent } from '@testing-library/react-native';
import { buildOrganization } from '../../../dev/testing/records';
import { renderDashboard } from '../../../dev/testing/renderDashboard';

test.each([
  ['Pacific/Kiritimati', /January 13/],
  ['Pacific/Pago_Pago', /January 11/],
])('the plan opens on today’s date in %s', async (timeZone, expectedName) => {
  await renderDashboard({
    organization: buildOrganization({ timeZone }),
    time: '2027-01-12T10:30:00Z',
  });

  await userEvent.press(screen.getByRole('tab', { name: 'Plan' }));

  expect(
    await screen.findByRole('radio', { name: expectedName }),
  ).toBeChecked();
});
