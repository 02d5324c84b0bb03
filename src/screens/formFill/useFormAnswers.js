import { useState } from 'react';
import { useDocumentSelector, useEditVisit } from '../../components/tasks';
import {
  getAnswersWithPhotos,
  listVisibleFields,
  setFormAnswer,
} from '../../domain/formAnswers';

/** The open visit's answers to `form`. A number field with invalid text is NaN here and saved as blank. */
export function useFormAnswers(form) {
  const visitDocument = useDocumentSelector(current => current);
  const applyEdit = useEditVisit();
  const [invalidFieldIds, setInvalidFieldIds] = useState([]);
  const answers = {
    ...getAnswersWithPhotos(visitDocument, form),
    ...Object.fromEntries(invalidFieldIds.map(fieldId => [fieldId, NaN])),
  };
  const visibleFields = listVisibleFields(form.fields, answers);

  function changeAnswer(fieldId, value) {
    const isInvalid = Number.isNaN(value);
    // A hidden field has lost its text, so it comes back blank.
    setInvalidFieldIds(
      visibleFields
        .map(field => field.id)
        .filter(id =>
          id === fieldId ? isInvalid : invalidFieldIds.includes(id),
        ),
    );
    applyEdit(setFormAnswer, form, fieldId, isInvalid ? null : value);
  }

  return { answers, changeAnswer };
}
