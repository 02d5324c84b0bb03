import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { listRenderedTexts } from '../../../dev/testing/listRenderedTexts';
import { buildGroup, buildStore } from '../../../dev/testing/records';
import { pressButton } from '../../../dev/testing/renderRoute';
import { renderSetup } from '../../../dev/testing/renderSetup';

const store = buildStore();

const renderEditor = () =>
  renderSetup({ stores: [store] }, 'Stores', store.name);
const changeField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function changeOnServer({ api }, changes) {
  await act(async () => {
    api.saveRecord('stores', { id: store.id, ...changes });
    api.announceChange();
  });
  await screen.findByText(changes.name);
}

test('the group filter keeps that group’s stores', async () => {
  const group = buildGroup();
  const groupedStore = buildStore({ name: 'Harbor Foods', groupId: group.id });
  await renderSetup(
    { storeGroups: [group], stores: [store, groupedStore] },
    'Stores',
  );

  await pressButton('Group: All groups');
  await userEvent.press(screen.getByRole('radio', { name: group.name }));

  expect(screen.getByText('1 of 2 stores')).toBeOnTheScreen();
  expect(screen.queryByText(store.name)).toBeNull();
});

test('a search keystroke renders no filter and no unchanged row', async () => {
  await renderSetup({ stores: [store] }, 'Stores');

  const texts = await listRenderedTexts(() =>
    changeField('Search name, code or address', store.name[0]),
  );

  expect(texts).toEqual(['1 store', 'Stores']);
});

test('saving keeps a field that changed elsewhere while the form was open', async () => {
  const phone = await renderEditor();
  await changeField('Address', '9 Pier Avenue');
  await changeOnServer(phone, { name: 'Theirs' });

  await pressButton('Save store');

  await waitFor(() =>
    expect(phone.api.listRequests(/sync\/push/)[0].body.items).toMatchObject([
      { data: { name: 'Theirs', address: '9 Pier Avenue' } },
    ]),
  );
});

test('saving asks before it replaces a newer change of the same field', async () => {
  const phone = await renderEditor();
  await changeField('Name', 'Mine');
  await changeOnServer(phone, { name: 'Theirs' });

  await pressButton('Save store');

  expect(
    await screen.findByText('Replace the newer change?'),
  ).toBeOnTheScreen();
});

test('leaving an edited store asks first', async () => {
  await renderEditor();
  await changeField('Name', 'Mine');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a blocked location permission leads to the phone’s settings', async () => {
  const { services } = await renderEditor();
  services.permissions.set('location', 'blocked');

  await pressButton('Use my location');
  await pressButton('Open Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('without a fix the coordinates stay', async () => {
  await renderEditor();

  await pressButton('Use my location');

  expect(
    await screen.findByText('Your location wasn’t found'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-122.6');
});
