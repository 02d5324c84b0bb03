import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildStore } from '../../../dev/testing/records';
import { renderRoute } from '../../../dev/testing/renderRoute';

const SKIPPED = { status: 'skipped', skipReason: 'closed' };

async function renderHistory(options) {
  await renderRoute(options);
  await userEvent.press(screen.getByRole('tab', { name: 'History' }));
}

test('a planned visit is not history', async () => {
  await renderHistory();

  expect(await screen.findByText('No finished visits yet')).toBeOnTheScreen();
});

test('search keeps the matching visits under their dates', async () => {
  const store = buildStore();
  const otherStore = buildStore({ code: 'S2', name: 'Café Central' });
  await renderHistory({
    store,
    records: { stores: [store, otherStore] },
    visits: [
      SKIPPED,
      { ...SKIPPED, storeId: otherStore.id, date: '2027-01-11' },
    ],
  });

  await fireEvent.changeText(
    await screen.findByLabelText('Search by store'),
    'cafe',
  );

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Café Central')).toBeOnTheScreen();
  expect(screen.queryByText('Today')).toBeNull();
});
