import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  buildForm,
  buildFormField,
  buildGroup,
} from '../../../dev/testing/records';
import { pressButton } from '../../../dev/testing/renderRoute';
import { renderSetup } from '../../../dev/testing/renderSetup';

const EMPTY_SELECTION = 'Choose at least one group or store.';
const group = buildGroup();
const isOn = buildFormField({ type: 'yes_no', label: 'Power' });
const fault = buildFormField({
  label: 'Fault',
  showIf: { fieldId: isOn.id, value: false },
});
const form = buildForm({ fields: [isOn, fault], groupIds: [group.id] });

const renderBuilder = () =>
  renderSetup({ storeGroups: [group], forms: [form] }, 'Forms', form.title);
const chooseAudience = name =>
  userEvent.press(screen.getByRole('radio', { name }));

async function findPushedForm({ api }) {
  await waitFor(() => expect(api.listRequests(/sync\/push/)).toHaveLength(1));
  return api.listRequests(/sync\/push/)[0].body.items[0].data;
}

test('an emptied selection is refused instead of publishing to all stores', async () => {
  const { api } = await renderBuilder();
  await pressButton('Clear Groups');

  await pressButton('Save form');

  expect(await screen.findByText(EMPTY_SELECTION)).toBeOnTheScreen();
  expect(api.listRequests(/sync\/push/)).toEqual([]);
});

test('a group that is deleted while the form is open does not widen it to all stores', async () => {
  const { api } = await renderBuilder();
  await act(async () => {
    const deletedAt = '2027-01-12T09:00:00.000Z';
    api.saveRecord('storeGroups', { id: group.id, deletedAt });
    api.saveRecord('forms', { id: form.id, published: false, groupIds: [] });
    api.announceChange();
  });

  await pressButton('Publish form');

  expect(await screen.findByText(EMPTY_SELECTION)).toBeOnTheScreen();
});

test('the selection survives a detour through All stores and a draft', async () => {
  const phone = await renderBuilder();
  await chooseAudience('All stores');
  await chooseAudience('No one');

  await pressButton('Unpublish form');

  expect(await findPushedForm(phone)).toMatchObject({
    published: false,
    groupIds: [group.id],
  });
});

test('deleting a field first names the field that depends on it', async () => {
  const phone = await renderBuilder();

  await pressButton('Delete Power');
  expect(
    screen.getByText('“Fault” loses its condition and will always be shown.'),
  ).toBeOnTheScreen();
  await pressButton('Delete field');
  await pressButton('Save form');

  expect((await findPushedForm(phone)).fields).toEqual([
    { ...fault, showIf: null },
  ]);
});

test('a duplicated field moves up, and every field keeps its id', async () => {
  const phone = await renderBuilder();

  await pressButton('Duplicate Fault');
  await pressButton('Move Fault (2) up');
  await pressButton('Save form');

  const [first, copy, last] = (await findPushedForm(phone)).fields;
  expect([first, last]).toEqual([isOn, fault]);
  expect(copy).toEqual({
    ...fault,
    id: expect.not.stringMatching(fault.id),
    label: 'Fault (2)',
  });
});

test('a refused edit reopens from Settings with what was entered', async () => {
  const { api } = await renderBuilder();
  api.refuseRecord(form.id, 'Someone else changed this form.', 'conflict');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Freezer check');
  await pressButton('Save form');
  await screen.findByText('Not saved · Form: Freezer check');

  await pressButton('Back');
  await userEvent.press(await screen.findByRole('tab', { name: /^Settings/ }));
  await pressButton(/^Edit/);

  expect(await screen.findByDisplayValue('Freezer check')).toBeOnTheScreen();
});

test('correcting the minimum clears the error on the maximum', async () => {
  const doors = buildFormField({ type: 'number', label: 'Doors', maximum: 4 });
  await renderSetup(
    { forms: [buildForm({ fields: [doors] })] },
    'Forms',
    form.title,
    'Doors',
  );
  await fireEvent.changeText(screen.getByLabelText('Minimum'), '5');
  await pressButton('Update field');
  await screen.findByText('This is below the minimum.');

  await fireEvent.changeText(screen.getByLabelText('Minimum'), '1');

  await waitFor(() =>
    expect(screen.queryByText('This is below the minimum.')).toBeNull(),
  );
});
