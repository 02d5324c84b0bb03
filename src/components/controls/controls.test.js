import { render, screen, userEvent } from '@testing-library/react-native';
import { ThemeProvider } from '../../theme';
import { Button } from './Button';
import { YesNo } from './YesNo';

const renderThemed = element => render(element, { wrapper: ThemeProvider });

test.each([
  ['isBlocked', 1],
  ['isDisabled', 0],
  ['isLoading', 0],
])(
  'a Button with %s calls onPress %i times',
  async (propName, expectedCount) => {
    const onPress = jest.fn();
    await renderThemed(
      <Button title="Check out" onPress={onPress} {...{ [propName]: true }} />,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Check out' }));
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

test('YesNo checks neither option for null', async () => {
  await renderThemed(<YesNo label="Present" value={null} />);
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test('YesNo treats false as an answer', async () => {
  await renderThemed(<YesNo label="Present" value={false} />);
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
});
