import { buildForm, buildFormField } from '../../dev/testing/records';
import {
  buildField,
  createFieldDraft,
  findFieldErrors,
  mapRenamedOptions,
} from './fieldDraft';
import {
  deleteField,
  duplicateField,
  isNewVersion,
  listConditionSources,
  moveField,
  saveField,
} from './formDefinition';

const isOn = buildFormField({ id: 'on', type: 'yes_no', label: 'Is it on?' });
const state = buildFormField({
  id: 'state',
  type: 'single_choice',
  label: 'State',
  options: ['Good', 'Broken'],
  showIf: { fieldId: 'on', value: false },
});
const fault = buildFormField({
  id: 'fault',
  label: 'Fault',
  showIf: { fieldId: 'state', value: 'Broken' },
});
const comment = buildFormField({ id: 'comment' });
const FIELDS = [isOn, state, fault, comment];

const listIds = fields => fields.map(field => field.id);
const createDraft = (field, changes) => ({
  ...createFieldDraft(field),
  ...changes,
});
const saveDraft = draft =>
  saveField(FIELDS, buildField(draft), mapRenamedOptions(draft));

/** Returns the draft of `state` with `texts` typed into its rows. */
function typeChoices(...texts) {
  const { choices } = createFieldDraft(state);
  return createDraft(state, {
    choices: texts.map((text, index) => ({ ...choices[index], text })),
  });
}

describe('saving a field', () => {
  test.each(FIELDS)('an unchanged $label changes nothing', field => {
    expect(saveDraft(createDraft(field))).toEqual({
      fields: FIELDS,
      detachedFields: [],
    });
  });

  test('a condition follows its renamed choice', () => {
    const { fields } = saveDraft(typeChoices('Good', ' Out of order '));
    expect(fields[2].showIf).toEqual({
      fieldId: 'state',
      value: 'Out of order',
    });
  });

  test('a condition keeps its choice when the rows are retyped in another order', () => {
    const { fields } = saveDraft(typeChoices('Broken', 'Good'));
    expect(fields[2]).toEqual(fault);
  });

  test.each([
    ['a removed choice', typeChoices('Good'), fault],
    ['a cleared choice', typeChoices('Good', ' '), fault],
    [
      'a choice that became yes/no',
      createDraft(state, { type: 'yes_no' }),
      fault,
    ],
    ['a yes/no that became text', createDraft(isOn, { type: 'text' }), state],
  ])('%s reports and detaches its dependent', (_, draft, dependent) => {
    const { fields, detachedFields } = saveDraft(draft);
    expect(listIds(detachedFields)).toEqual([dependent.id]);
    expect(fields).toContainEqual({ ...dependent, showIf: null });
  });

  test('the settings of another type are dropped', () => {
    const draft = createDraft(state, {
      type: 'date',
      minimum: NaN,
      maximum: 3,
    });
    expect(buildField(draft)).toMatchObject({
      options: [],
      minimum: null,
      maximum: null,
    });
  });
});

test.each([
  ['label', createDraft(comment, { label: 'STATE' })],
  ['choices', typeChoices('', ' ')],
  ['choices', typeChoices('Good', 'good ')],
  ['minimum', createDraft(comment, { type: 'number', minimum: NaN })],
  ['maximum', createDraft(comment, { type: 'number', minimum: 1, maximum: 0 })],
  ['sourceAnswer', createDraft(comment, { sourceId: 'on' })],
])('an invalid %s is the only error', (expectedName, draft) => {
  const errors = findFieldErrors(draft, FIELDS);
  expect(Object.keys(errors).filter(name => errors[name])).toEqual([
    expectedName,
  ]);
});

test('deleting a field detaches only the fields that depend on it directly', () => {
  expect(deleteField(FIELDS, 'on')).toEqual({
    fields: [{ ...state, showIf: null }, fault, comment],
    detachedFields: [state],
  });
});

test('a field swaps with an unrelated neighbor', () => {
  const { fields } = moveField(FIELDS, 3, -1);
  expect(listIds(fields)).toEqual(['on', 'state', 'comment', 'fault']);
});

test.each([
  [1, 1],
  [2, -1],
])('moving index %i by %i past its condition is refused', (index, offset) => {
  expect(moveField(FIELDS, index, offset)).toEqual({
    error: '“Fault” depends on the answer to “State”, so it must come later.',
  });
});

test('copies get their own id and a distinct label within the length limit', () => {
  const fields = duplicateField(duplicateField([state], 0, 'a', 8), 0, 'b', 8);
  expect(fields).toEqual([
    state,
    { ...state, id: 'b', label: 'Stat (3)' },
    { ...state, id: 'a', label: 'Stat (2)' },
  ]);
});

test('a copy’s label differs from the others by more than case', () => {
  const fields = [
    { id: 'a', label: 'Doors' },
    { id: 'b', label: 'doors (2)' },
  ];

  expect(duplicateField(fields, 0, 'c', 200)[1].label).toBe('Doors (3)');
});

test('only earlier yes/no and choice fields can be a condition’s source', () => {
  expect(listIds(listConditionSources(FIELDS, 'state'))).toEqual(['on']);
  expect(listIds(listConditionSources(FIELDS, 'new'))).toEqual(['on', 'state']);
});

test.each([
  [{ title: 'Freezer check' }, true],
  [{ fields: [isOn] }, true],
  [{ title: ' Cooler check ', published: false }, false],
])('changing %j makes a new version: %s', (changes, isExpected) => {
  const form = buildForm({ fields: FIELDS });
  expect(isNewVersion({ ...form, ...changes }, form)).toBe(isExpected);
});
