import {
  buildForm,
  buildFormField,
  buildPhoto,
  buildVisitDocument,
} from '../../dev/testing/records';
import {
  getFormAnswers,
  removeHiddenAnswers,
  setFormAnswer,
  validateAnswers,
} from './formAnswers';

const gate = buildFormField({ id: 'gate', type: 'yes_no' });
const showIf = { fieldId: 'gate', value: true };
const buildRequiredField = overrides =>
  buildFormField({ id: 'field', required: true, ...overrides });

test.each([
  ['number', 0],
  ['yes_no', false],
])('a required %s field accepts %s', (type, value) => {
  expect(
    validateAnswers([buildRequiredField({ type })], { field: value }),
  ).toEqual({});
});

test('whitespace does not answer a required field', () => {
  expect(validateAnswers([buildRequiredField()], { field: ' \n' })).toEqual({
    field: 'Enter an answer.',
  });
});

test.each([
  [-1, { field: 'Enter 0 or more.' }],
  [0, {}],
  [10, {}],
  [10.5, { field: 'Enter 10 or less.' }],
])('%s against a range of 0 to 10', (value, expected) => {
  const field = buildRequiredField({ type: 'number', minimum: 0, maximum: 10 });

  expect(validateAnswers([field], { field: value })).toEqual(expected);
});

test('a hidden field is not required', () => {
  const fields = [gate, buildRequiredField({ showIf })];

  expect(validateAnswers(fields, { gate: false })).toEqual({});
});

test('a field that depends on a hidden field is hidden', () => {
  const fields = [
    gate,
    buildFormField({ id: 'middle', type: 'yes_no', showIf }),
    buildRequiredField({ showIf: { fieldId: 'middle', value: true } }),
  ];

  expect(validateAnswers(fields, { gate: false, middle: true })).toEqual({});
});

describe('removeHiddenAnswers', () => {
  const form = buildForm({
    fields: [
      gate,
      buildFormField({ id: 'note', showIf }),
      buildFormField({ id: 'photo', type: 'photo', showIf }),
    ],
  });
  const photos = [
    buildPhoto({ ownerType: 'form', ownerId: form.id, ownerKey: 'photo' }),
  ];
  const withNote = setFormAnswer(
    buildVisitDocument({ forms: [form] }, { photos }),
    form,
    'note',
    'Dented',
  );
  const finalize = gateValue =>
    removeHiddenAnswers(setFormAnswer(withNote, form, 'gate', gateValue));

  test('drops the answer of a hidden field', () => {
    expect(getFormAnswers(finalize(false), form.id)).toEqual({ gate: false });
  });

  test('drops the photo of a hidden field', () => {
    expect(finalize(false).photos).toEqual([]);
  });

  test('keeps what is visible', () => {
    expect(finalize(true)).toMatchObject({
      photos,
      formResponses: [{ answers: { gate: true, note: 'Dented' } }],
    });
  });
});
