import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppProviders } from '../components';
import { DatePicker } from './DatePicker';
import { OptionPicker } from './OptionPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(
    jest.fn(() => null),
    { Item: () => null },
  ),
}));

const renderPicker = element => render(element, { wrapper: AppProviders });
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

describe('DatePicker', () => {
  const onSelect = jest.fn();
  const onClose = jest.fn();
  const createPicker = props => (
    <DatePicker
      isOpen
      value="2027-01-10"
      onSelect={onSelect}
      onClose={onClose}
      {...props}
    />
  );

  test.each([0, 23])(
    'on iOS, Done reports the local date of a selection at hour %d',
    async hour => {
      await renderPicker(createPicker());

      const [{ onValueChange }] = DateTimePicker.mock.lastCall;
      await act(() => onValueChange({}, new Date(2027, 0, 31, hour, 30)));
      await pressButton('Done');

      expect(onSelect.mock.calls).toEqual([['2027-01-31']]);
      expect(onClose).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    [{ minimumDate: '2027-01-01' }, '2027-01-10'],
    [{ minimumDate: '2027-02-01' }, '2027-02-01'],
    [{ maximumDate: '2026-12-31' }, '2026-12-31'],
  ])('on iOS, the initial date with %j is %s', async (limits, expectedDate) => {
    await renderPicker(createPicker(limits));

    await pressButton('Done');

    expect(onSelect).toHaveBeenCalledWith(expectedDate);
  });

  test('on Android, a render keeps the open dialog and updates its callback', async () => {
    Platform.OS = 'android';
    await renderPicker(createPicker({ onSelect: jest.fn() }));
    await screen.rerender(createPicker());

    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, value);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(value).toEqual(new Date(2027, 0, 10));
    expect(onSelect).toHaveBeenCalledWith('2027-01-10');
  });
});

describe('OptionPicker', () => {
  const onChange = jest.fn();
  const picker = (
    <OptionPicker
      label="Type"
      placeholder="Choose a type"
      value={null}
      options={[
        { value: 'end_cap', label: 'End cap' },
        { value: 'island', label: 'Island' },
      ]}
      onChange={onChange}
    />
  );
  const selectItem = index =>
    act(() => Picker.mock.lastCall[0].onValueChange(index));

  async function openSheet() {
    await renderPicker(picker);
    await fireEvent.press(screen.getByRole('combobox', { name: 'Type' }));
  }

  test('on iOS, Done reports the first option when the wheel has not moved', async () => {
    await openSheet();

    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([['end_cap']]);
  });

  test('on iOS, Done reports the option at the wheel position', async () => {
    await openSheet();

    await selectItem(1);
    await pressButton('Done');

    expect(onChange.mock.calls).toEqual([['island']]);
  });

  test('on iOS, Close discards the wheel position', async () => {
    await openSheet();

    await selectItem(1);
    await pressButton('Close');

    expect(onChange).not.toHaveBeenCalled();
  });

  test('on Android, an option is reported and the placeholder is not', async () => {
    Platform.OS = 'android';
    await renderPicker(picker);

    await selectItem(-1);
    await selectItem(1);

    expect(onChange.mock.calls).toEqual([['island']]);
  });
});
