import { buildStore, buildVisitDocument } from '../../dev/testing/records';
import { getDocumentFlags, getVisitDurationS } from './flags';
import { createCheckIn } from './geofence';

const { checkIn } = buildVisitDocument();
const getCheckInFlags = changes =>
  getDocumentFlags(
    buildVisitDocument({}, { checkIn: { ...checkIn, ...changes } }),
  );
const getCheckOutFlags = checkOutAt =>
  getDocumentFlags(buildVisitDocument({}, { checkOutAt }));

test('a check-in on the edge of the geofence is not flagged', () => {
  expect(getCheckInFlags({ distanceM: 150 })).toEqual([]);
});

test('a check-in past the geofence is flagged', () => {
  expect(getCheckInFlags({ distanceM: 151 })).toEqual(['outside_geofence']);
});

test('a position coarser than the geofence leaves the location unverified', () => {
  expect(getCheckInFlags({ accuracyM: 150 })).toEqual([]);
  expect(getCheckInFlags({ accuracyM: 151 })).toEqual(['location_unverified']);
});

test('a mocked position is flagged', () => {
  expect(getCheckInFlags({ isMocked: true })).toEqual(['mock_location']);
});

test.each([
  ['no position', buildStore(), null],
  [
    'a store without coordinates',
    buildStore({ lat: null, lng: null }),
    checkIn,
  ],
])('%s leaves the location unverified', (_name, store, position) => {
  expect(getCheckInFlags(createCheckIn(store, position, new Date()))).toEqual([
    'location_unverified',
  ]);
});

test('a visit of exactly 180 s is not short', () => {
  expect(getCheckOutFlags('2027-01-12T09:03:00.000Z')).toEqual([]);
});

test('a visit under 180 s is short', () => {
  expect(getCheckOutFlags('2027-01-12T09:02:59.900Z')).toEqual(['short_visit']);
});

test('fault 12: a clock that jumps back gives no negative duration', () => {
  expect(getVisitDurationS(checkIn, '2027-01-11T09:00:00.000Z')).toBe(0);
});
