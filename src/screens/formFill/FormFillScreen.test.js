import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { leaveInput, typeDigits } from '../../../dev/testing/openCountScreen';
import { openTaskScreen } from '../../../dev/testing/openTaskScreen';
import { buildForm, buildFormField } from '../../../dev/testing/records';
import { pressButton } from '../../../dev/testing/renderRoute';

const buildNumberField = overrides =>
  buildFormField({ type: 'number', label: 'Temperature', ...overrides });

function openForm(fields) {
  const form = buildForm({ fields });
  return openTaskScreen(form.title, { snapshot: { forms: [form] } });
}

const choose = name => userEvent.press(screen.getByRole('radio', { name }));

test('Done stays on the form while a required number is empty, and 0 answers it', async () => {
  await openForm([buildNumberField({ required: true })]);

  await pressButton('Done');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  await typeDigits('Temperature', '0');
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: 'Check out' }),
  ).toBeOnTheScreen();
});

test('invalid text leaves no number saved, not even its valid prefix', async () => {
  await openForm([buildNumberField()]);

  await typeDigits('Temperature', '12.5.');
  await leaveInput('Temperature');
  await pressButton('Done');
  expect(screen.getByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/^Cooler check, /);

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('');
});

test('a number out of range is marked once typing ends', async () => {
  await openForm([buildNumberField({ minimum: 20, maximum: 80 })]);

  await typeDigits('Temperature', '3');
  expect(screen.getByText('From 20 to 80')).toBeOnTheScreen();
  await leaveInput('Temperature');

  expect(screen.getByText('Enter 20 or more.')).toBeOnTheScreen();
});

test('a conditional field shows only for its answer, and blocks nothing while hidden', async () => {
  const question = buildFormField({ type: 'yes_no', label: 'In use?' });
  const showIf = { fieldId: question.id, value: true };
  await openForm([question, buildNumberField({ required: true, showIf })]);

  await choose('Yes');
  await typeDigits('Temperature', 'x');
  expect(screen.getByText('1 question left to answer')).toBeOnTheScreen();
  await pressButton('Clear In use?');

  expect(screen.queryByLabelText('Temperature')).toBeNull();
  expect(screen.queryByText('1 question left to answer')).toBeNull();
});

test('a text answer is limited to the length that the API accepts', async () => {
  await openForm([buildFormField()]);
  const input = screen.getByLabelText('Comment');

  await fireEvent.changeText(input, 'a'.repeat(1990));

  expect(input).toHaveProp('maxLength', 2000);
  expect(screen.getByText('1,990 of 2,000 characters')).toBeOnTheScreen();
});
