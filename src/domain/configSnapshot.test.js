import {
  buildAssortmentItem,
  buildForm,
  buildPlanogramItem,
  buildProduct,
  buildStore,
  SCORE_TARGETS,
} from '../../dev/testing/records';
import { buildConfigSnapshot } from './configSnapshot';

const store = buildStore({ groupId: 'group' });
const cola = buildProduct({
  name: 'Cola',
  suggestedPrice: '2.00',
  minStock: 6,
});
const water = buildProduct({ name: 'Water' });

const buildSnapshot = catalog =>
  buildConfigSnapshot({
    store,
    missions: [],
    scoreTargets: SCORE_TARGETS,
    catalog: {
      products: [water, cola],
      assortmentItems: [],
      planogramItems: [],
      popMaterials: [],
      forms: [],
      ...catalog,
    },
  });
const listCola = overrides =>
  buildAssortmentItem({ groupId: 'group', productId: cola.id, ...overrides });

test('a group without an assortment lists all products by name', () => {
  const assortmentItems = [listCola({ groupId: 'other' })];

  expect(buildSnapshot({ assortmentItems }).products).toEqual([cola, water]);
});

test('an assortment lists only its products', () => {
  expect(buildSnapshot({ assortmentItems: [listCola()] }).products).toEqual([
    cola,
  ]);
});

test('overrides replace the price and the minimum, also with 0', () => {
  const assortmentItems = [listCola({ suggestedPrice: '2.50', minStock: 0 })];

  expect(buildSnapshot({ assortmentItems }).products).toEqual([
    { ...cola, suggestedPrice: '2.50', minStock: 0 },
  ]);
});

test('planogram items are those of the group, in order', () => {
  const planogramItems = [
    buildPlanogramItem({ groupId: 'group', text: 'Second', sortIndex: 1 }),
    buildPlanogramItem({ groupId: 'other', text: 'Foreign' }),
    buildPlanogramItem({ groupId: 'group', text: 'First', sortIndex: 0 }),
  ];

  const snapshot = buildSnapshot({ planogramItems });

  expect(snapshot.planogramItems.map(item => item.text)).toEqual([
    'First',
    'Second',
  ]);
});

test.each([
  ['all stores', {}, 1],
  ['the store', { storeIds: [store.id] }, 1],
  ['its group', { groupIds: ['group'] }, 1],
  ['another group', { groupIds: ['other'] }, 0],
  ['nobody', { published: false }, 0],
])('a form published to %s', (_name, overrides, expectedCount) => {
  const { forms } = buildSnapshot({ forms: [buildForm(overrides)] });

  expect(forms).toHaveLength(expectedCount);
});
