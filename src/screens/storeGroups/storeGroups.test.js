import { act, screen, userEvent } from '@testing-library/react-native';
import {
  buildAssortmentItem,
  buildGroup,
  buildProduct,
  buildStore,
} from '../../../dev/testing/records';
import { pressButton } from '../../../dev/testing/renderRoute';
import { renderSetup } from '../../../dev/testing/renderSetup';

const group = buildGroup();

const renderGroup = (records, ...rowTitles) =>
  renderSetup(
    { storeGroups: [group], ...records },
    'Store groups',
    group.name,
    ...rowTitles,
  );

async function removeAll(noun) {
  await pressButton(`Remove ${noun}s`);
  await pressButton('Select all');
  await pressButton('Remove');
  await userEvent.press(
    (await screen.findAllByRole('button', { name: 'Remove' })).at(-1),
  );
}

test('removing every product lists all products again', async () => {
  const products = [buildProduct(), buildProduct({ name: 'Water' })];
  const assortmentItems = products.map(({ id }) =>
    buildAssortmentItem({ groupId: group.id, productId: id }),
  );
  await renderGroup({ products, assortmentItems }, 'Assortment');

  await removeAll('product');

  expect(await screen.findByText('All products are listed')).toBeOnTheScreen();
});

test('removed stores leave the group', async () => {
  await renderGroup({ stores: [buildStore({ groupId: group.id })] }, 'Stores');

  await removeAll('store');

  expect(await screen.findByText('No stores in this group')).toBeOnTheScreen();
});

test('a group that is deleted elsewhere says so', async () => {
  const { api } = await renderGroup();

  await act(async () => {
    api.saveRecord('storeGroups', {
      id: group.id,
      deletedAt: '2027-01-12T09:00:00Z',
    });
    api.announceChange();
  });

  expect(
    await screen.findByText('This group no longer exists'),
  ).toBeOnTheScreen();
});
