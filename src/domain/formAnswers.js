import { formatDate, formatNumber } from './formatting';
import { findEntry, hasPhoto, setEntry } from './visitDocument';

const NO_ANSWERS = {};

export function getFormAnswers(visitDocument, formId) {
  const response = findEntry(visitDocument, 'formResponses', formId);
  return response?.answers ?? NO_ANSWERS;
}

/** A null `value` clears the answer. */
export function setFormAnswer(visitDocument, form, fieldId, value) {
  const answers = { ...getFormAnswers(visitDocument, form.id) };
  if (value === null) {
    delete answers[fieldId];
  } else {
    answers[fieldId] = value;
  }
  return setEntry(visitDocument, 'formResponses', form.id, {
    formVersion: form.formVersion,
    answers,
  });
}

/** Returns the fields whose condition holds. A condition on a hidden field never holds. */
export function listVisibleFields(fields, answers) {
  const visibleFields = [];
  for (const field of fields) {
    const { showIf } = field;
    const isVisible =
      showIf === null ||
      (answers[showIf.fieldId] === showIf.value &&
        visibleFields.some(({ id }) => id === showIf.fieldId));
    if (isVisible) {
      visibleFields.push(field);
    }
  }
  return visibleFields;
}

/** 0 and "no" are answers; whitespace is not. */
export function isBlankAnswer(value) {
  return value === undefined || String(value).trim() === '';
}

const ANSWER_FORMATTERS = {
  number: formatNumber,
  yes_no: value => (value ? 'Yes' : 'No'),
  date: formatDate,
};

/** Formats an answer that is not blank. */
export function formatAnswer({ type }, value) {
  return (ANSWER_FORMATTERS[type] ?? String)(value);
}

/** Returns the hint for a number field's limits, or undefined when it has none. */
export function describeRange({ minimum, maximum }) {
  if (minimum === null) {
    return maximum === null ? undefined : `${formatNumber(maximum)} or less`;
  }
  return maximum === null
    ? `${formatNumber(minimum)} or more`
    : `From ${formatNumber(minimum)} to ${formatNumber(maximum)}`;
}

function getRangeError({ minimum, maximum }, value) {
  if (Number.isNaN(value)) {
    return 'Enter a number.';
  }
  if (minimum !== null && value < minimum) {
    return `Enter ${minimum} or more.`;
  }
  if (maximum !== null && value > maximum) {
    return `Enter ${maximum} or less.`;
  }
  return null;
}

const REQUIRED_MESSAGES = {
  text: 'Enter an answer.',
  number: 'Enter a number.',
  yes_no: 'Choose yes or no.',
  single_choice: 'Choose an option.',
  photo: 'Take a photo.',
  date: 'Choose a date.',
};

function getFieldError(field, value) {
  if (isBlankAnswer(value)) {
    return field.required ? REQUIRED_MESSAGES[field.type] : null;
  }
  return field.type === 'number' ? getRangeError(field, value) : null;
}

/** Returns a message by field id for each invalid visible field. */
export function validateAnswers(fields, answers) {
  return Object.fromEntries(
    listVisibleFields(fields, answers)
      .map(field => [field.id, getFieldError(field, answers[field.id])])
      .filter(([, message]) => message !== null),
  );
}

/** Returns a form's answers, with `true` for each photo field that has a photo. */
export function getAnswersWithPhotos(visitDocument, form) {
  const photoAnswers = form.fields
    .filter(({ id }) =>
      hasPhoto(visitDocument, { ownerId: form.id, ownerKey: id }),
    )
    .map(({ id }) => [id, true]);
  return {
    ...getFormAnswers(visitDocument, form.id),
    ...Object.fromEntries(photoAnswers),
  };
}

function removeHiddenAnswersOfForm(visitDocument, form) {
  const answers = getFormAnswers(visitDocument, form.id);
  const visibleIds = listVisibleFields(form.fields, answers).map(
    field => field.id,
  );
  const keptAnswers = Object.entries(answers).filter(
    ([fieldId, value]) => visibleIds.includes(fieldId) && !isBlankAnswer(value),
  );
  const photos = visitDocument.photos.filter(
    photo => photo.ownerId !== form.id || visibleIds.includes(photo.ownerKey),
  );
  const isAnswered =
    keptAnswers.length > 0 || photos.some(photo => photo.ownerId === form.id);
  const response = isAnswered
    ? {
        formVersion: form.formVersion,
        answers: Object.fromEntries(keptAnswers),
      }
    : null;
  return {
    ...setEntry(visitDocument, 'formResponses', form.id, response),
    photos,
  };
}

/** Drops blank answers, and the answers and photos of hidden fields, before a submit. */
export function removeHiddenAnswers(visitDocument) {
  return visitDocument.configSnapshot.forms.reduce(
    removeHiddenAnswersOfForm,
    visitDocument,
  );
}
