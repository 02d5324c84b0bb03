import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { createTestServices } from '../../../dev/fakes/createTestServices';
import { ServicesProvider } from '../../services/ServicesContext';
import {
  AppProviders,
  Button,
  ControlledField,
  DateField,
  Header,
  NumberField,
  OptionField,
  Screen,
  SelectField,
  Text,
  TextField,
  useDiscardGuard,
} from '..';

const Stack = createStackNavigator();
const INITIAL_STATE = {
  index: 1,
  routes: [{ name: 'List' }, { name: 'Form' }],
};
const STORE_OPTIONS = Array.from({ length: 12_000 }, (_, index) => ({
  value: index,
  label: index % 4000 === 3999 ? `Café ${index}` : `Market ${index}`,
}));

function FormScreen({ navigation, defaultValue, fieldProps, onSave }) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { answer: defaultValue },
  });
  const allowLeave = useDiscardGuard(formState.isDirty);
  const saveForm = handleSubmit(({ answer }) => {
    onSave(answer);
    allowLeave();
    navigation.goBack();
  });
  return (
    <Screen
      header={<Header title="Form" />}
      footer={<Button title="Save" onPress={saveForm} />}
    >
      <ControlledField
        control={control}
        name="answer"
        label="Answer"
        {...fieldProps}
      />
    </Screen>
  );
}

async function renderForm(fieldProps, defaultValue = null) {
  const onSave = jest.fn();
  await render(
    <ServicesProvider services={createTestServices()}>
      <AppProviders>
        <NavigationContainer initialState={INITIAL_STATE}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: 'none' }}
          >
            <Stack.Screen name="List">{() => <Text>List</Text>}</Stack.Screen>
            <Stack.Screen name="Form">
              {props => (
                <FormScreen
                  {...props}
                  defaultValue={defaultValue}
                  fieldProps={fieldProps}
                  onSave={onSave}
                />
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    </ServicesProvider>,
  );
  return onSave;
}

const pressByRole = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));
const pressButton = name => pressByRole('button', name);
const enterText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('fields in a form', () => {
  test('NumberField submits the parsed value', async () => {
    const onSave = await renderForm({ as: NumberField, kind: 'price' });
    await enterText('Answer', '3,');
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('3,');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith('3.00');
  });

  test('DateField submits the picked calendar date', async () => {
    const onSave = await renderForm({ as: DateField });
    await pressButton('Answer: Choose a date');
    await enterText('Selected date', '2027-01-12');
    await pressButton('OK');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith('2027-01-12');
  });

  test('DateField clears to null', async () => {
    const onSave = await renderForm(
      { as: DateField, isClearable: true },
      '2027-01-12',
    );
    await pressButton('Clear Answer');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith(null);
  });

  test('OptionField submits the picked value', async () => {
    const onSave = await renderForm({
      as: OptionField,
      options: [{ value: 'end_cap', label: 'End cap' }],
    });
    await pressByRole('combobox', 'Answer');
    await pressByRole('menuitem', 'End cap');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith('end_cap');
  });

  test('SelectField closes its sheet and shows the single choice', async () => {
    await renderForm({ as: SelectField, options: STORE_OPTIONS.slice(0, 3) });
    await pressButton('Answer: Choose');
    await pressByRole('radio', 'Market 2');
    expect(screen.queryByRole('radio')).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Answer: Market 2' }),
    ).toBeOnTheScreen();
  });

  test('SelectField adds all search matches to the earlier selection', async () => {
    const onSave = await renderForm(
      { as: SelectField, options: STORE_OPTIONS, isMultiple: true },
      [5],
    );
    await pressButton('Answer: Market 5');
    await enterText('Search', 'cafe');
    await pressButton('Select all');
    await pressByRole('checkbox', 'Café 7999');
    await pressButton('Done');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith([5, 3999, 11999]);
  });
});

describe('useDiscardGuard', () => {
  test('leaves an unedited form without a question', async () => {
    await renderForm({ as: TextField });
    await pressButton('Back');
    expect(await screen.findByText('List')).toBeOnTheScreen();
  });

  test('keeps the typed text when the user keeps editing', async () => {
    await renderForm({ as: TextField });
    await enterText('Answer', 'Northgate');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Northgate');
  });

  test('leaves after the user discards', async () => {
    await renderForm({ as: TextField });
    await enterText('Answer', 'Northgate');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('List')).toBeOnTheScreen();
  });

  test('leaves without a question after a save', async () => {
    await renderForm({ as: TextField });
    await enterText('Answer', 'Northgate');
    await pressButton('Save');
    expect(await screen.findByText('List')).toBeOnTheScreen();
  });
});
