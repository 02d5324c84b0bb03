import { buildStore, buildVisit, TODAY } from '../../dev/testing/records';
import {
  indexRouteVisitsByStore,
  sortStoresByDistance,
} from './unplannedVisits';

function sortNames(position, coordinatesByName) {
  const stores = Object.entries(coordinatesByName).map(([name, [lat, lng]]) =>
    buildStore({ name, lat, lng }),
  );
  return sortStoresByDistance(stores, position).map(store => store.name);
}

test('at 60° north, a degree of longitude (56 km) is nearer than 0.6° of latitude (67 km)', () => {
  const stores = { North: [60.6, 10], East: [60, 11], Here: [60, 10] };

  expect(sortNames({ lat: 60, lng: 10 }, stores)).toEqual([
    'Here',
    'East',
    'North',
  ]);
});

test('a store across the antimeridian is near', () => {
  const stores = { West: [-17, 178], East: [-17, -179.9] };

  expect(sortNames({ lat: -17, lng: 179.9 }, stores)).toEqual(['East', 'West']);
});

test('stores without coordinates come last, in their order', () => {
  const stores = { A: [null, null], B: [50, 50], C: [null, null] };

  expect(sortNames({ lat: 0, lng: 0 }, stores)).toEqual(['B', 'A', 'C']);
});

test('without a position, the order stays', () => {
  expect(sortNames(null, { A: [50, 50], B: [0, 0] })).toEqual(['A', 'B']);
});

test('a store opens today’s visit before an older unfinished one', () => {
  const visits = [
    buildVisit({ storeId: 's', status: 'in_progress', date: '2027-01-08' }),
    buildVisit({ storeId: 's' }),
  ];

  expect(indexRouteVisitsByStore(visits, TODAY).get('s')).toBe(visits[1]);
});

test.each([
  ['planned', '2027-01-11', true],
  ['synced', TODAY, true],
  ['synced', '2027-01-11', false],
  ['planned', '2027-01-13', false],
])('a store whose visit is %s on %s opens it: %s', (status, date, expected) => {
  const visits = [buildVisit({ storeId: 's', status, date })];

  expect(indexRouteVisitsByStore(visits, TODAY).has('s')).toBe(expected);
});
