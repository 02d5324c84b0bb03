import {
  buildMission,
  buildPhoto,
  buildProduct,
  buildVisitDocument,
} from '../../dev/testing/records';
import { countRequiredTasks, describeTask } from './taskResults';
import { listTasks } from './tasks';

const products = ['Cola', 'Lime'].map(name =>
  buildProduct({ id: name, name, minStock: 6, suggestedPrice: '20.00' }),
);
const mission = buildMission({ requiresPhoto: false });
const buildDocument = answers =>
  buildVisitDocument({ products, missions: [mission] }, answers);
const buildEntries = (name, values) =>
  values.map((value, index) => ({
    productId: products[index].id,
    [name]: value,
  }));

test.each([
  [
    'shelf',
    '25% share · 50% available',
    {
      shelfEntries: [
        { productId: 'Cola', facings: 10, available: true },
        { productId: 'Lime', facings: 0, available: false },
      ],
      shelfTotals: [{ category: 'Soft drinks', totalFacings: 40 }],
      photos: [buildPhoto()],
    },
  ],
  [
    'stock',
    '1 of 2 below minimum',
    { stockEntries: buildEntries('units', [6, 5]) },
  ],
  [
    'stock',
    '1 product left to count',
    { stockEntries: buildEntries('units', [6]) },
  ],
  [
    'price',
    '1 of 2 out of range',
    { priceEntries: buildEntries('price', ['21.00', '21.50']) },
  ],
  [
    'price',
    'No available product needs a price',
    { shelfEntries: buildEntries('available', [false, false]) },
  ],
  ['placement', 'Optional', {}],
  ['mission', mission.reason, {}],
  [
    'mission',
    'Not done, with a note',
    { missionAnswers: [{ missionId: mission.id, done: false, note: 'None' }] },
  ],
])('the %s task reads "%s"', (type, expectedText, answers) => {
  const visitDocument = buildDocument(answers);
  const task = listTasks(visitDocument).find(each => each.type === type);

  expect(describeTask(visitDocument, task)).toBe(expectedText);
});

test('progress leaves optional tasks out', () => {
  const visitDocument = buildDocument({
    stockEntries: buildEntries('units', [0, 0]),
  });

  expect(countRequiredTasks(listTasks(visitDocument))).toEqual({
    requiredCount: 4,
    doneCount: 1,
  });
});
