import {
  buildForm,
  buildFormField,
  buildMission,
  buildPhoto,
  buildPlanogramItem,
  buildPopMaterial,
  buildProduct,
  buildVisitDocument,
} from '../../dev/testing/records';
import { findBlockingTask, listTasks } from './tasks';
import { setPopPresent, updatePlacement } from './visitDocument';

const TAKE_PHOTO = 'Take a photo to finish this task';
const product = buildProduct({ suggestedPrice: '2.00', minStock: 6 });
const productId = product.id;

const getProblem = (type, visitDocument) =>
  listTasks(visitDocument).find(task => task.type === type).problem;
const buildProductDocument = answers =>
  buildVisitDocument({ products: [product] }, answers);

test('a visit with nothing configured has no blocking task', () => {
  expect(findBlockingTask(buildVisitDocument())).toBeUndefined();
});

test('a product without a minimum or a price adds no stock or price task', () => {
  const tasks = listTasks(buildVisitDocument({ products: [buildProduct()] }));

  expect(tasks.map(task => task.type)).toEqual(['shelf', 'placement']);
});

describe('the shelf task', () => {
  const shelfEntries = [{ productId, facings: 0, available: false }];
  const shelfTotals = [{ category: product.category, totalFacings: 0 }];

  test.each([
    [
      { shelfEntries: [{ productId, facings: null, available: true }] },
      '1 product left to count',
    ],
    [{ shelfEntries }, '1 category total left to enter'],
    [{ shelfEntries, shelfTotals }, TAKE_PHOTO],
    [{ shelfEntries, shelfTotals, photos: [buildPhoto()] }, null],
  ])('case %# has the expected problem', (answers, expected) => {
    expect(getProblem('shelf', buildProductDocument(answers))).toBe(expected);
  });
});

test('0 units answer the stock task', () => {
  const stockEntries = [{ productId, units: 0 }];

  expect(
    getProblem('stock', buildProductDocument({ stockEntries })),
  ).toBeNull();
});

test('an uncounted product needs a price', () => {
  expect(getProblem('price', buildProductDocument())).toBe(
    '1 price left to enter',
  );
});

test('an unavailable product needs no price', () => {
  const shelfEntries = [{ productId, facings: 0, available: false }];

  expect(
    getProblem('price', buildProductDocument({ shelfEntries })),
  ).toBeNull();
});

test('an answered planogram still needs its photo', () => {
  const item = buildPlanogramItem();
  const visitDocument = buildVisitDocument(
    { planogramItems: [item] },
    { planogramAnswers: [{ itemId: item.id, compliant: false }] },
  );

  expect(getProblem('planogram', visitDocument)).toBe(TAKE_PHOTO);
});

test.each([
  [true, '1 material left to check'],
  [false, '1 photo left to take'],
])('POP with present = %s has the expected problem', (present, expected) => {
  const material = buildPopMaterial();
  const visitDocument = buildVisitDocument({ popMaterials: [material] });

  expect(
    getProblem('pop', setPopPresent(visitDocument, material.id, present)),
  ).toBe(expected);
});

test('a half-filled placement blocks check-out', () => {
  const visitDocument = updatePlacement(buildVisitDocument(), 'id', {
    type: 'island',
  });

  expect(findBlockingTask(visitDocument).type).toBe('placement');
});

test.each([
  [
    'a why-not note answers it',
    { done: false, note: 'No stock in the back' },
    null,
  ],
  [
    'a blank note does not answer it',
    { done: false, note: ' ' },
    'Mark it done, or note why not',
  ],
  [
    'done needs the required photo',
    { done: true, note: 'Refilled' },
    TAKE_PHOTO,
  ],
])('a mission: %s', (_name, answer, expected) => {
  const mission = buildMission();
  const visitDocument = buildVisitDocument(
    { missions: [mission] },
    { missionAnswers: [{ missionId: mission.id, ...answer }] },
  );

  expect(getProblem('mission', visitDocument)).toBe(expected);
});

test('a form without a required field does not block check-out', () => {
  expect(
    findBlockingTask(buildVisitDocument({ forms: [buildForm()] })),
  ).toBeUndefined();
});

test('a photo answers a required photo field', () => {
  const field = buildFormField({ type: 'photo', required: true });
  const form = buildForm({ fields: [field] });
  const photos = [
    buildPhoto({ ownerType: 'form', ownerId: form.id, ownerKey: field.id }),
  ];

  expect(
    getProblem('form', buildVisitDocument({ forms: [form] }, { photos })),
  ).toBeNull();
});
