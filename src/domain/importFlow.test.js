import { buildSalesPreview } from '../../dev/testing/imports';
import {
  getImportOptions,
  getImportStep,
  INITIAL_IMPORT_FLOW,
  listImportQuestions,
  reduceImportFlow,
} from './importFlow';

const DATE_QUESTION = { type: 'date_format', field: 'periodEnd' };
const PERIOD_QUESTION = { type: 'period_end', field: 'periodEnd' };

const applyActions = (...actions) =>
  actions.reduce(reduceImportFlow, INITIAL_IMPORT_FLOW);
const receivePreview = overrides => ({
  type: 'previewReceived',
  preview: buildSalesPreview(overrides),
});
const answerQuestion = (question, value) => ({
  type: 'questionAnswered',
  question,
  value,
});
const chooseColumn = (field, header) => ({
  type: 'columnChosen',
  field,
  header,
});

const ANSWERED_DATE_ACTIONS = [
  receivePreview({ questions: [DATE_QUESTION] }),
  answerQuestion(DATE_QUESTION, 'DD/MM/YYYY'),
  receivePreview(),
];

test('a file without questions goes straight to the preview', () => {
  expect(getImportStep(applyActions(receivePreview()))).toBe('preview');
});

test('sends each column as shown, except that of an unanswered question', () => {
  const flow = applyActions(
    receivePreview({
      headers: { sku: null },
      questions: [{ type: 'ambiguous_column', field: 'sku' }],
    }),
  );
  expect(getImportStep(flow)).toBe('columns');
  expect(getImportOptions(flow).columns).toStrictEqual({
    storeCode: 'Store',
    periodEnd: 'Week',
    unitsSold: 'Units',
    stockOnHand: null,
  });
});

test('keeps an answered question after the server stops asking it', () => {
  const flow = applyActions(...ANSWERED_DATE_ACTIONS);
  expect(getImportOptions(flow).dateFormat).toBe('DD/MM/YYYY');
  expect(listImportQuestions(flow)).toMatchObject([
    { ...DATE_QUESTION, answer: 'DD/MM/YYYY', isOpen: false },
  ]);
});

test('does not apply a date format to another column', () => {
  const actions = [
    ...ANSWERED_DATE_ACTIONS,
    chooseColumn('periodEnd', 'Shipped'),
  ];
  expect(getImportOptions(applyActions(...actions)).dateFormat).toBeUndefined();

  const flow = applyActions(
    ...actions,
    receivePreview({
      headers: { periodEnd: 'Shipped' },
      questions: [DATE_QUESTION],
    }),
  );
  expect(listImportQuestions(flow)).toMatchObject([
    { header: 'Shipped', isOpen: true },
  ]);
});

test('drops the given period end once a date column is chosen', () => {
  const flow = applyActions(
    receivePreview({
      headers: { periodEnd: null },
      questions: [PERIOD_QUESTION],
    }),
    answerQuestion(PERIOD_QUESTION, '2026-09-30'),
    chooseColumn('periodEnd', 'Week'),
  );
  expect(getImportOptions(flow).periodEnd).toBeUndefined();
  expect(listImportQuestions(flow)).toEqual([]);
});

test('a stock column answers the question for units sold', () => {
  const flow = applyActions(
    receivePreview({
      headers: { unitsSold: null },
      questions: [{ type: 'missing_column', field: 'unitsSold' }],
    }),
    chooseColumn('stockOnHand', 'Units'),
  );
  expect(listImportQuestions(flow)).toMatchObject([{ isOpen: false }]);
});

test('closing the columns restores the options of the preview', () => {
  const flow = applyActions(
    ...ANSWERED_DATE_ACTIONS,
    { type: 'columnsOpened' },
    chooseColumn('periodEnd', 'Shipped'),
    { type: 'columnsClosed' },
  );
  expect(getImportStep(flow)).toBe('preview');
  expect(getImportOptions(flow)).toEqual(
    getImportOptions(applyActions(...ANSWERED_DATE_ACTIONS)),
  );
});

test('ignores an answer that is given during a request', () => {
  const flow = applyActions(
    ...ANSWERED_DATE_ACTIONS,
    { type: 'requestSent' },
    answerQuestion(DATE_QUESTION, 'MM/DD/YYYY'),
  );
  expect(getImportOptions(flow).dateFormat).toBe('DD/MM/YYYY');
});
