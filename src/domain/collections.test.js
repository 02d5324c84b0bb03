import { createTextSorter, sortByText } from './collections';

const createStores = count =>
  Array.from({ length: count }, (_, index) => ({
    id: index,
    name: `Market ${(index * 37) % 400}`,
  }));

test.each([
  [
    'a few',
    stores => [
      ...stores.slice(3),
      { name: 'Épicerie' },
      { name: 'Market 9 B' },
      { name: 'Zeta' },
    ],
  ],
  ['all', stores => stores.map(({ id }) => ({ id, name: `Shop ${500 - id}` }))],
])('a text sorter agrees with sortByText after %s names change', (_, edit) => {
  const sortStores = createTextSorter();
  const stores = createStores(500);
  sortStores(stores, 'name');

  expect(sortStores(edit(stores), 'name')).toEqual(
    sortByText(edit(stores), 'name'),
  );
});

test('a text sorter compares only a new name', () => {
  const sortStores = createTextSorter();
  const stores = createStores(500);
  sortStores(stores, 'name');
  const compareSpy = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');

  sortStores([...stores, { name: 'Épicerie' }], 'name');

  const comparisonCount = compareSpy.mock.calls.length;
  compareSpy.mockRestore();
  expect(comparisonCount).toBe(Math.ceil(Math.log2(400)));
});
