import {
  buildForm,
  buildFormField,
  buildMission,
  buildPopMaterial,
  buildProduct,
  buildVisitDocument,
} from '../../dev/testing/records';
import { listAnswerSections, listProblemSections } from './answerSections';

const cola = buildProduct({ suggestedPrice: '20.00', minStock: 5 });
const lime = buildProduct({
  name: 'Lime',
  suggestedPrice: '1.00',
  minStock: 5,
});

const COUNTS = {
  shelfEntries: [
    { productId: cola.id, facings: 10, available: true },
    { productId: lime.id, facings: 0, available: false },
  ],
  shelfTotals: [{ category: 'Soft drinks', totalFacings: 40 }],
  stockEntries: [
    { productId: cola.id, units: 5 },
    { productId: lime.id, units: 0 },
  ],
  priceEntries: [{ productId: cola.id, price: '21.50' }],
};

const listSections = (snapshot, answers) =>
  listAnswerSections(buildVisitDocument(snapshot, answers), 'USD');

const formatRow = ({ title, details, text, value, verdict }) =>
  [title, details, text, value, verdict?.label].filter(Boolean).join(' | ');

const formatSections = sections =>
  Object.fromEntries(
    sections.map(({ title, rows }) => [title, rows.map(formatRow)]),
  );

test('counts show each product against its threshold', () => {
  const sections = listSections({ products: [cola, lime] }, COUNTS);

  expect(formatSections(sections)).toEqual({
    'Shelf Share & Availability': [
      'Soft drinks | 10 own of 40 facings | 25%',
      'Cola 600 ml | 10 facings',
      'Lime | 0 facings | Not available',
    ],
    Stock: [
      'Cola 600 ml | Minimum 5 | 5 units',
      'Lime | Minimum 5 | 0 units | Below minimum',
    ],
    'Price Check': [
      'Cola 600 ml | Suggested $20.00 · +7.5% | $21.50 | Out of range',
      'Lime | Not available',
    ],
  });
});

test('the problem sections keep failed answers only', () => {
  const sections = listSections({ products: [cola, lime] }, COUNTS);

  const titles = listProblemSections(sections).map(({ rows }) =>
    rows.map(row => row.title),
  );

  expect(titles).toEqual([['Lime'], ['Lime'], ['Cola 600 ml']]);
});

test('a blank count is not shown as zero', () => {
  const sections = listSections({ products: [cola] });

  expect(formatSections(sections).Stock).toEqual(['Cola 600 ml | No answer']);
});

test.each([
  [true, true, 'In place'],
  [true, false, 'Misplaced'],
  [false, false, 'Missing'],
  [false, null, 'Missing'],
  [true, null, 'No answer'],
])('POP with present %s and correct %s is %s', (present, correct, label) => {
  const material = buildPopMaterial();

  const [section] = listSections(
    { popMaterials: [material] },
    { popAnswers: [{ materialId: material.id, present, correct }] },
  );

  expect(section.rows[0].verdict.label).toBe(label);
});

test('a mission that is not done shows its note', () => {
  const mission = buildMission();
  const answer = { missionId: mission.id, done: false, note: 'No delivery' };

  const [section] = listSections(
    { missions: [mission] },
    { missionAnswers: [answer] },
  );

  expect(section.summary).toBe('0 of 1 done');
  expect(section.rows.map(formatRow)).toEqual([
    'Restock Cola 600 ml | Sold 96, stock 0 | No delivery | Not done',
  ]);
});

test('a placement shows its type, products and facings', () => {
  const placements = [
    { id: 'p1', type: 'end_cap', productIds: [cola.id, lime.id], facings: 8 },
  ];

  const sections = listSections({ products: [cola, lime] }, { placements });

  expect(sections.at(-1).rows.map(formatRow)).toEqual([
    'End cap | Cola 600 ml, Lime | 8 facings',
  ]);
});

test('a form shows 0 and no as answers, and omits a hidden field', () => {
  const showIf = { fieldId: 'a', value: true };
  const form = buildForm({
    fields: [
      buildFormField({ id: 'a', type: 'yes_no', label: 'Broken' }),
      buildFormField({ id: 'b', label: 'Fault', showIf }),
      buildFormField({ id: 'c', type: 'number', label: 'Degrees' }),
      buildFormField({ id: 'd', type: 'date', label: 'Serviced' }),
      buildFormField({ id: 'e', type: 'photo', label: 'Door' }),
    ],
  });
  const answers = { a: false, c: 0, d: '2027-01-04' };

  const sections = listSections(
    { forms: [form] },
    { formResponses: [{ formId: form.id, formVersion: 1, answers }] },
  );

  expect(formatSections(sections)).toEqual({
    'Cooler check': [
      'Broken | No',
      'Degrees | 0',
      'Serviced | Jan 4, 2027',
      'Door | No answer',
    ],
  });
});
