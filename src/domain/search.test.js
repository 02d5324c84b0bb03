import { createSearchIndex, searchRecords } from './search';

const STORES = [
  { name: 'Café Núñez', code: '0042' },
  { name: 'Großmarkt Łódź', code: null },
  { name: 'Joe’s Market (East)', code: 'E-7' },
];
const index = createSearchIndex(STORES, store => [store.name, store.code]);

test.each([
  ['CAFE nunez', 0],
  ['0042 café', 0],
  ['grossmarkt lodz', 1],
  ["joe's", 2],
  ['márket (', 2],
])('the query %p matches only record %i', (query, recordIndex) => {
  expect(searchRecords(index, query)).toEqual([STORES[recordIndex]]);
});

test.each(['cafe east', 'null', '.*'])(
  'the query %p matches nothing',
  query => {
    expect(searchRecords(index, query)).toEqual([]);
  },
);

test('a blank query returns the same array', () => {
  expect(searchRecords(index, '  ')).toBe(STORES);
});
