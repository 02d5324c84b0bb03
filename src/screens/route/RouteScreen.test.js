import { screen } from '@testing-library/react-native';
import { buildVisitDocument } from '../../../dev/testing/records';
import { pressButton, renderRoute } from '../../../dev/testing/renderRoute';

test('a missed visit is listed, and today still counts as empty', async () => {
  await renderRoute({ visits: [{ date: '2027-01-11' }] });

  expect(await screen.findByText('Missed on earlier days')).toBeOnTheScreen();
  expect(screen.getByText('No visits assigned today.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Visits done today')).toBeNull();
});

test('an earlier rejected visit shows its note', async () => {
  await renderRoute({
    visits: [
      {
        date: '2027-01-08',
        status: 'in_progress',
        rejectionNote: 'Retake the shelf photo.',
        document: buildVisitDocument(),
      },
    ],
  });

  expect(await screen.findByText('Retake the shelf photo.')).toBeOnTheScreen();
  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});

test('returning to Route shows the distance', async () => {
  const { services, store } = await renderRoute();
  await pressButton(/Northgate Market/);
  services.location.setPositionNear(store, 1200);

  await pressButton('Back');

  expect(await screen.findByText('1.2 km')).toBeOnTheScreen();
});

test('Route does not ask for the location permission', async () => {
  const { services } = await renderRoute();
  await pressButton(/Northgate Market/);
  services.permissions.set('location', 'undetermined');

  await pressButton('Back');

  expect(await services.permissions.check('location')).toBe('denied');
});
