import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { InputScrollView } from './InputScrollView';

/** Lays out a view that ends at y = 400 and is scrolled by 100, and returns its `scrollTo`. */
async function layOutView({ inputBottom, containsInput = true }) {
  const ref = createRef();
  await render(<InputScrollView ref={ref} testID="view" />);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    getBoundingClientRect: () => ({ bottom: inputBottom }),
  });
  const { scrollTo } = Object.assign(ref.current, {
    scrollTop: 100,
    scrollTo: jest.fn(),
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400 }),
  });
  await fireEvent(screen.getByTestId('view'), 'layout');
  return scrollTo;
}

test('a focused input below the view is scrolled into it, with a margin', async () => {
  const scrollTo = await layOutView({ inputBottom: 600 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 332 });
});

test('a visible focused input causes no scroll', async () => {
  expect(await layOutView({ inputBottom: 300 })).not.toHaveBeenCalled();
});

test('a focused input of another view causes no scroll', async () => {
  const scrollTo = await layOutView({ inputBottom: 600, containsInput: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
