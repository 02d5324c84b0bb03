/** Converts between a form field and the values that its editor holds. */

export const NEW_FIELD = {
  type: 'text',
  label: '',
  required: false,
  options: [],
  minimum: null,
  maximum: null,
  showIf: null,
};

/** Each of the draft's `choices` keeps its `savedText`, which tells a renamed one from a new one. */
export function createFieldDraft({ options, showIf, ...field }) {
  return {
    ...field,
    choices: options.map((text, key) => ({ key, text, savedText: text })),
    sourceId: showIf?.fieldId ?? null,
    sourceAnswer: showIf?.value ?? null,
  };
}

export function addChoice(choices) {
  const key = Math.max(-1, ...choices.map(choice => choice.key)) + 1;
  return [...choices, { key, text: '', savedText: null }];
}

function listFilledChoices({ type, choices }) {
  return (type === 'single_choice' ? choices : [])
    .map(choice => ({ ...choice, text: choice.text.trim() }))
    .filter(choice => choice.text !== '');
}

/** Returns the field of `draft`, without the settings of other types. */
export function buildField(draft) {
  const { id, type, label, required, sourceId, sourceAnswer } = draft;
  return {
    id,
    type,
    label,
    required,
    options: listFilledChoices(draft).map(choice => choice.text),
    minimum: type === 'number' ? draft.minimum : null,
    maximum: type === 'number' ? draft.maximum : null,
    showIf:
      sourceId === null ? null : { fieldId: sourceId, value: sourceAnswer },
  };
}

/**
 * Returns a Map from each kept option's saved text to its text in `draft`. A text that is still
 * listed maps to itself, whichever row holds it, so retyping the rows in another order renames nothing.
 */
export function mapRenamedOptions(draft) {
  const choices = listFilledChoices(draft);
  return new Map([
    ...choices.map(({ savedText, text }) => [savedText, text]),
    ...choices.map(({ text }) => [text, text]),
  ]);
}

const hasDuplicate = texts =>
  new Set(texts.map(text => text.toLowerCase())).size < texts.length;

function findChoiceError({ type, options }) {
  if (type === 'single_choice' && options.length === 0) {
    return 'Enter at least one choice.';
  }
  return hasDuplicate(options) && 'Each choice must be different.';
}

/** Returns a message, or a falsy value, by the name of each of the draft's values. */
export function findFieldErrors(draft, fields) {
  const field = buildField(draft);
  const { id, label, minimum, maximum, showIf } = field;
  const isRangeEmpty =
    minimum !== null && maximum !== null && minimum > maximum;
  return {
    label:
      fields.some(
        other => other.id !== id && hasDuplicate([other.label, label]),
      ) &&
      'Another field has this label, and reports couldn’t tell them apart.',
    choices: findChoiceError(field),
    minimum: Number.isNaN(minimum) && 'Enter a number.',
    maximum:
      (Number.isNaN(maximum) && 'Enter a number.') ||
      (isRangeEmpty && 'This is below the minimum.'),
    sourceAnswer: showIf?.value === null && 'Choose an answer.',
  };
}
