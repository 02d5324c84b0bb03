import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { ThemeProvider } from '../../theme';
import { NumberField } from './NumberField';
import { NumberInput } from './NumberInput';
import { Stepper } from './Stepper';

function StatefulInput({
  as: Component,
  initialValue = null,
  onChange,
  ...props
}) {
  const [value, setValue] = useState(initialValue);
  const changeValue = nextValue => {
    setValue(nextValue);
    onChange(nextValue);
  };
  return (
    <Component label="Cola" value={value} onChange={changeValue} {...props} />
  );
}

const renderThemed = element => render(element, { wrapper: ThemeProvider });

async function renderInput(props) {
  const onChange = jest.fn();
  await renderThemed(<StatefulInput {...props} onChange={onChange} />);
  return { onChange, input: screen.getByLabelText('Cola') };
}

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

describe('NumberInput', () => {
  test('keeps the typed text until blur, then shows the canonical value', async () => {
    const { input, onChange } = await renderInput({
      as: NumberInput,
      kind: 'price',
    });
    await fireEvent.changeText(input, '21,5');
    expect(onChange).toHaveBeenLastCalledWith('21.50');
    expect(input).toHaveDisplayValue('21,5');
    await fireEvent(input, 'blur');
    expect(input).toHaveDisplayValue(/^21[.,]50$/);
  });

  test('reports cleared text as null', async () => {
    const { input, onChange } = await renderInput({
      as: NumberInput,
      initialValue: 4,
    });
    await fireEvent.changeText(input, '');
    expect(onChange).toHaveBeenCalledWith(null);
  });

  test('sends invalid text to onInvalid and not to onChange', async () => {
    const onInvalid = jest.fn();
    const { input, onChange } = await renderInput({
      as: NumberInput,
      onInvalid,
    });
    await fireEvent.changeText(input, '1.5');
    expect(onInvalid).toHaveBeenCalledWith('Enter a whole number, 0 or more.');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('loses focus when its row is recycled for another record', async () => {
    await renderThemed(<NumberInput label="Cola" value={1} />);
    TextInput.prototype.isFocused.mockReturnValueOnce(true);
    await screen.rerender(<NumberInput label="Water" value={2} />);
    expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
  });
});

describe('Stepper', () => {
  test.each([
    [null, 'Decrease Cola', 0],
    [null, 'Increase Cola', 1],
    [6, 'Decrease Cola', 5],
  ])('from %p, %s gives %p', async (initialValue, buttonName, expected) => {
    const { onChange } = await renderInput({ as: Stepper, initialValue });
    await pressButton(buttonName);
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('does not go below zero', async () => {
    await renderInput({ as: Stepper, initialValue: 0 });
    expect(
      screen.getByRole('button', { name: 'Decrease Cola' }),
    ).toBeDisabled();
  });

  test('a step replaces the typed text', async () => {
    const { input } = await renderInput({ as: Stepper });
    await fireEvent.changeText(input, '12');
    await pressButton('Increase Cola');
    expect(input).toHaveDisplayValue('13');
  });
});

describe('NumberField', () => {
  test('reports invalid text as NaN, and keeps it with a message after blur', async () => {
    const { input, onChange } = await renderInput({
      as: NumberField,
      kind: 'price',
    });
    await fireEvent.changeText(input, '1,234');
    expect(onChange).toHaveBeenCalledWith(NaN);
    expect(screen.queryByRole('alert')).toBeNull();
    await fireEvent(input, 'blur');
    expect(input).toHaveDisplayValue('1,234');
    expect(screen.getByText('Use at most 2 decimals.')).toBeOnTheScreen();
  });

  test('a new value from the form replaces the typed text', async () => {
    await renderThemed(
      <NumberField label="Cola" value={5} onChange={jest.fn()} />,
    );
    await fireEvent.changeText(screen.getByLabelText('Cola'), '5,');
    await screen.rerender(
      <NumberField label="Cola" value={9} onChange={jest.fn()} />,
    );
    expect(screen.getByLabelText('Cola')).toHaveDisplayValue('9');
  });
});
