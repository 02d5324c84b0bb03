/** Edits a form's fields so that each condition stays on an answer of an earlier field. */
import { describeRange } from './formAnswers';
import { formatCount } from './formatting';
import { FIELD_TYPE_LABELS } from './labels';
import { pickChangedFields } from './recordForms';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export const findField = (fields, fieldId) =>
  fields.find(field => field.id === fieldId);

/** Returns the `{ value, label }` answers of `field` that a condition can name. */
export function listConditionAnswers(field) {
  return field.type === 'yes_no'
    ? YES_NO_OPTIONS
    : field.options.map(option => ({ value: option, label: option }));
}

/** Returns the fields that the field `fieldId` can depend on. A new field goes after all `fields`. */
export function listConditionSources(fields, fieldId) {
  const index = fields.findIndex(field => field.id === fieldId);
  return (index === -1 ? fields : fields.slice(0, index)).filter(
    field => listConditionAnswers(field).length > 0,
  );
}

function findConditionAnswer(fields, { fieldId, value }) {
  const source = findField(fields, fieldId);
  return (
    source &&
    listConditionAnswers(source).find(answer => answer.value === value)
  );
}

/** Returns `fields` without the conditions that cannot hold, and the fields that had them. */
function removeBrokenConditions(fields) {
  const detachedFields = fields.filter(
    ({ showIf }) => showIf && !findConditionAnswer(fields, showIf),
  );
  return {
    fields: fields.map(field =>
      detachedFields.includes(field) ? { ...field, showIf: null } : field,
    ),
    detachedFields,
  };
}

/**
 * Replaces or appends `savedField`. Conditions on it follow `renamedOptions`, a Map from each kept
 * option's old text to its new one. Returns `{ fields, detachedFields }`, where the latter lost
 * their condition.
 */
export function saveField(fields, savedField, renamedOptions) {
  if (!findField(fields, savedField.id)) {
    return { fields: [...fields, savedField], detachedFields: [] };
  }
  const updateField = field => {
    const { id, showIf } = field;
    if (showIf?.fieldId === savedField.id && typeof showIf.value === 'string') {
      const value = renamedOptions.get(showIf.value);
      return { ...field, showIf: { ...showIf, value } };
    }
    return id === savedField.id ? savedField : field;
  };
  return removeBrokenConditions(fields.map(updateField));
}

/** Returns `{ fields, detachedFields }`, as `saveField` does. */
export function deleteField(fields, fieldId) {
  return removeBrokenConditions(fields.filter(field => field.id !== fieldId));
}

/** Moves the field at `index` by `offset`, 1 or -1. Returns `{ fields }`, or `{ error }` for the user. */
export function moveField(fields, index, offset) {
  const upperIndex = Math.min(index, index + offset);
  const [upperField, lowerField] = fields.slice(upperIndex);
  if (lowerField.showIf?.fieldId === upperField.id) {
    return {
      error: `“${lowerField.label}” depends on the answer to “${upperField.label}”, so it must come later.`,
    };
  }
  const movedFields = [...fields];
  movedFields.splice(upperIndex, 2, lowerField, upperField);
  return { fields: movedFields };
}

/** Inserts a copy with `copyId` and an unused label of up to `maxLabelLength` after the field at `index`. */
export function duplicateField(fields, index, copyId, maxLabelLength) {
  const field = fields[index];
  const labels = new Set(fields.map(({ label }) => label.toLowerCase()));
  let { label } = field;
  for (let copyNumber = 2; labels.has(label.toLowerCase()); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    label = field.label.slice(0, maxLabelLength - suffix.length) + suffix;
  }
  const copiedFields = [...fields];
  copiedFields.splice(index + 1, 0, { ...field, id: copyId, label });
  return copiedFields;
}

/** Returns "Number · From 0 to 30", "Single choice · 3 choices" or "Photo". */
export function describeField(field) {
  const { type, options } = field;
  return [
    FIELD_TYPE_LABELS[type].label,
    describeRange(field),
    options.length > 0 && formatCount(options.length, 'choice'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeCondition(fields, showIf) {
  const source = findField(fields, showIf.fieldId);
  return `If “${source.label}” is ${findConditionAnswer(fields, showIf).label}`;
}

/** Returns what happens to `detachedFields`, or undefined when there are none. */
export function describeDetachedFields(detachedFields) {
  if (detachedFields.length === 0) {
    return undefined;
  }
  const labels = detachedFields.map(({ label }) => `“${label}”`).join(', ');
  return detachedFields.length === 1
    ? `${labels} loses its condition and will always be shown.`
    : `${labels} lose their conditions and will always be shown.`;
}

/** Returns whether saving `title` and `fields` over `savedForm` makes a new version. */
export function isNewVersion({ title, fields }, savedForm) {
  const changes = pickChangedFields({ title: title.trim(), fields }, savedForm);
  return Object.keys(changes).length > 0;
}

/** Returns who gets `form`: 'draft', 'all' or 'selected'. */
export function getAudience({ published, groupIds, storeIds }) {
  if (!published) {
    return 'draft';
  }
  return groupIds.length + storeIds.length === 0 ? 'all' : 'selected';
}
