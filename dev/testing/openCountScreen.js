import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { openTaskScreen } from './openTaskScreen';

export const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

/** Focuses the input named `label` and types `text` over its value, one character at a time, without leaving it. */
export async function typeDigits(label, text) {
  const input = screen.getByLabelText(label);
  await fireEvent(input, 'focus');
  for (let length = 1; length <= text.length; length += 1) {
    await fireEvent.changeText(input, text.slice(0, length));
  }
}

export const leaveInput = label =>
  fireEvent(screen.getByLabelText(label), 'blur');

/** Like `openTaskScreen`, for a count screen of a visit that lists `products`. */
export async function openCountScreen(title, { products, ...options }) {
  const phone = await openTaskScreen(title, {
    snapshot: { products },
    ...options,
  });
  await screen.findByRole('button', { name: 'Search' });
  return phone;
}
