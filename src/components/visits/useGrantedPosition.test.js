import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderRoute } from '../../../dev/testing/renderRoute';

test('Route updates its distances when the app returns from the background', async () => {
  const { services, store } = await renderRoute();
  await screen.findByText('Northgate Market');
  services.location.setPositionNear(store, 1200);

  await act(async () => {
    for (const [, sendAppState] of AppState.addEventListener.mock.calls) {
      sendAppState('active');
    }
  });

  expect(await screen.findByText('1.2 km')).toBeOnTheScreen();
});
