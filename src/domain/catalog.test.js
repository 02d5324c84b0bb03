import {
  buildGroup,
  buildProduct,
  buildStore,
} from '../../dev/testing/records';
import {
  describeAssortmentRemoval,
  describeProductDeletion,
  findGroupErrors,
  findProductErrors,
  findStoreErrors,
  getNextSortIndex,
  listDistinctTexts,
  moveChecklistItem,
} from './catalog';

const store = buildStore();
const listErrorFields = errors =>
  Object.keys(errors).filter(name => errors[name]);
const createItems = (...sortIndexes) =>
  sortIndexes.map((sortIndex, id) => ({ id, sortIndex }));

test.each([
  ['its own code', {}, []],
  ['another store’s code in another case', { id: 'new', code: 's1' }, ['code']],
  ['coordinates of 0', { lat: 0, lng: 0 }, []],
  ['only a latitude', { lng: null }, ['lng']],
  ['only a longitude', { lat: null }, ['lat']],
  ['a deleted group', { groupId: 'deleted' }, ['groupId']],
])('findStoreErrors with %s', (_case, overrides, expected) => {
  const values = { ...store, ...overrides };

  const errors = findStoreErrors(values, values.id, {
    stores: [store],
    groups: [],
  });

  expect(listErrorFields(errors)).toEqual(expected);
});

test('a price of 0 is refused', () => {
  const product = buildProduct({ suggestedPrice: '0.00' });

  expect(listErrorFields(findProductErrors(product, product.id, []))).toEqual([
    'suggestedPrice',
  ]);
});

test('a group’s name is unique, ignoring case', () => {
  expect(
    findGroupErrors({ name: 'SUPERMARKETS' }, 'new', [buildGroup()]).name,
  ).toBe('There is already a group called “Supermarkets”.');
});

test('listDistinctTexts sorts and omits blanks', () => {
  const products = ['Water', '', 'Juice', 'Water'].map(brand => ({ brand }));

  expect(listDistinctTexts(products, 'brand')).toEqual(['Juice', 'Water']);
});

test('a new checklist item goes after the highest index', () => {
  expect([[], createItems(0, 5)].map(getNextSortIndex)).toEqual([0, 6]);
});

test('a move changes only the swapped items', () => {
  expect(moveChecklistItem(createItems(0, 1, 2), 2, -1)).toEqual([
    { id: 2, sortIndex: 1 },
    { id: 1, sortIndex: 2 },
  ]);
});

test('a move separates items with equal indexes', () => {
  expect(moveChecklistItem(createItems(0, 0), 0, 1)).toEqual([
    { id: 0, sortIndex: 1 },
  ]);
});

test('deleting an assortment’s last product warns that all products get listed', () => {
  expect(
    describeProductDeletion([{ groupName: 'Kiosks', productCount: 1 }]),
  ).toContain('“Kiosks” will then list all products.');
});

test('emptying an assortment warns that all products get listed', () => {
  expect(describeAssortmentRemoval(0)).toContain('will check all products');
});
