import {
  fireEvent,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { useState } from 'react';
import { AppProviders, BottomSheet, Button, showToast, useConfirm } from '..';

function SheetScreen({ onAnswer }) {
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(true);
  const askToDelete = async () =>
    onAnswer(
      await confirm({
        title: 'Delete Harbor Foods?',
        confirmLabel: 'Delete store',
      }),
    );
  const closeAfter = action => () => {
    action();
    setIsOpen(false);
  };
  return (
    <BottomSheet
      isOpen={isOpen}
      title="Actions"
      onClose={() => setIsOpen(false)}
    >
      <Button title="Ask" onPress={askToDelete} />
      <Button title="Ask and close" onPress={closeAfter(askToDelete)} />
      <Button
        title="Save and close"
        onPress={closeAfter(() => showToast({ title: 'Saved' }))}
      />
    </BottomSheet>
  );
}

async function renderSheet() {
  const onAnswer = jest.fn();
  await render(<SheetScreen onAnswer={onAnswer} />, { wrapper: AppProviders });
  return onAnswer;
}

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));
const querySheet = () => screen.queryByLabelText('Actions');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Delete store', true],
  ['Cancel', false],
])(
  'pressing %s resolves the confirmation to %p',
  async (buttonName, expected) => {
    const onAnswer = await renderSheet();
    await pressButton('Ask');
    await pressButton(buttonName);
    expect(onAnswer).toHaveBeenCalledWith(expected);
    expect(screen.queryByText('Delete Harbor Foods?')).toBeNull();
  },
);

test('the dialog renders inside the open sheet and hides its content from screen readers', async () => {
  await renderSheet();
  await pressButton('Ask');
  expect(
    within(querySheet()).getByText('Delete Harbor Foods?'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();
});

test('the dialog outlives the sheet that opened it', async () => {
  const onAnswer = await renderSheet();
  await pressButton('Ask and close');
  await pressButton('Delete store');
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('a toast outlives the sheet that showed it', async () => {
  await renderSheet();
  await pressButton('Save and close');
  expect(querySheet()).toBeNull();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('the Android back button cancels the dialog first, then closes the sheet', async () => {
  const onAnswer = await renderSheet();
  await pressButton('Ask');
  await fireEvent(querySheet(), 'requestClose');
  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(querySheet()).toBeOnTheScreen();
  await fireEvent(querySheet(), 'requestClose');
  expect(querySheet()).toBeNull();
});
