import { buildStore } from '../../dev/testing/records';
import { zStoreInput } from '../api/generated/schemas';
import {
  describeIssue,
  hasConflictingChange,
  pickChangedFields,
  trimValues,
} from './recordForms';

test.each([
  [{ name: '' }, 'Fill in this field.'],
  [{ geofenceM: null }, 'Fill in this field.'],
  [{ geofenceM: 9 }, 'Enter 10 or more.'],
  [{ geofenceM: 10_001 }, 'Enter 10,000 or less.'],
  [{ code: 'x'.repeat(65) }, 'Use at most 64 characters.'],
  [{ lat: NaN }, 'Check this value.'],
])('describeIssue words %p', (overrides, expected) => {
  const { error } = zStoreInput.safeParse(buildStore(overrides), {
    error: describeIssue,
  });

  expect(error.issues.map(issue => issue.message)).toEqual([expected]);
});

test('trimValues turns only nullable blank texts into null', () => {
  expect(
    trimValues(zStoreInput, { code: ' 007 ', name: ' ', address: ' ', lat: 0 }),
  ).toEqual({
    code: '007',
    name: '',
    address: null,
    lat: 0,
  });
});

test('pickChangedFields compares arrays by content', () => {
  expect(
    pickChangedFields({ ids: [1], name: 'B' }, { ids: [1], name: 'A' }),
  ).toEqual({ name: 'B' });
});

test.each([
  ['another field changed', { name: 'Old', code: '2' }, false],
  ['the same change was made', { name: 'Mine', code: '1' }, false],
  ['the same field differs', { name: 'Theirs', code: '1' }, true],
])('hasConflictingChange when %s', (_case, currentValues, expected) => {
  expect(
    hasConflictingChange(
      { name: 'Mine' },
      { name: 'Old', code: '1' },
      currentValues,
    ),
  ).toBe(expected);
});
