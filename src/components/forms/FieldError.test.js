import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ThemeProvider } from '../../theme';
import { FieldError } from './FieldError';

test('on iOS, a message is announced once', async () => {
  await render(<FieldError />, { wrapper: ThemeProvider });

  await screen.rerender(<FieldError message="Enter a price." />);
  await screen.rerender(<FieldError message="Enter a price." />);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([['Enter a price.', { queue: true }]]);
});
