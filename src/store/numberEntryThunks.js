/** Edits of the fields in src/domain/numberFields.js. */
import { formatNumberInput } from '../domain/numberInput';
import { setAvailability } from '../domain/shelf';
import { findEntry, setEntry } from '../domain/visitDocument';
import { editVisit } from './captureThunks';
import { fieldEdited, selectTyping, typingSettled } from './numberEntrySlice';
import { selectVisitDocument } from './visitSelectors';

function createRefusal(field, subject, error) {
  return {
    ...error,
    fieldId: field.id,
    label: field.label,
    message: `${subject} wasn’t saved. ${error.message}`,
  };
}

/** Returns the document to save for `value`, which is `visitDocument` when it is refused. */
function applyValue(visitDocument, field, value) {
  const editedDocument = field.setValue(visitDocument, value);
  const error = value !== null && field.validate(editedDocument, value);
  return error
    ? {
        nextDocument: visitDocument,
        refusal: createRefusal(field, formatNumberInput(value), error),
        hasWarning: true,
      }
    : {
        nextDocument: editedDocument,
        refusal: null,
        hasWarning: value !== null && field.hasWarning(value),
      };
}

/** Ends the typing in progress, with a haptic when its last value is flagged or refused. */
export const settleTyping =
  () =>
  (dispatch, getState, { services }) => {
    const typing = selectTyping(getState());
    if (typing) {
      dispatch(typingSettled());
    }
    if (typing?.hasWarning) {
      services.haptics.triggerWarning();
    }
  };

// Each keystroke applies to the entry as it was before the first one, so that a refused "50"
// restores that entry and does not leave the "5" saved.
const applyKeystroke = (visitId, field, getOutcome) => (dispatch, getState) => {
  const { id: fieldId, listName, key } = field;
  const visitDocument = selectVisitDocument(getState(), visitId);
  const typing = selectTyping(getState());
  const initialEntry =
    typing?.fieldId === fieldId
      ? typing.initialEntry
      : (findEntry(visitDocument, listName, key) ?? null);
  const { nextDocument, refusal, hasWarning } = getOutcome(
    setEntry(visitDocument, listName, key, initialEntry),
  );
  dispatch(
    fieldEdited({
      fieldId,
      typing: { fieldId, initialEntry, hasWarning },
      refusal,
    }),
  );
  return dispatch(editVisit(visitId, () => nextDocument));
};

/** Saves the `value` of the text typed so far; null clears the field. */
export const typeValue = (visitId, field, value) =>
  applyKeystroke(visitId, field, initialDocument =>
    applyValue(initialDocument, field, value),
  );

/** Refuses typed text that is not a number, for the reason in `message`. */
export const typeInvalidText = (visitId, field, message) =>
  applyKeystroke(visitId, field, initialDocument => ({
    nextDocument: initialDocument,
    refusal: createRefusal(field, 'That', { message, isFinal: false }),
    hasWarning: true,
  }));

/** Saves a stepper's `value`. Only a refusal, or the step that raises the flag, gives a haptic. */
export const stepValue =
  (visitId, field, value, previousValue) =>
  (dispatch, getState, { services }) => {
    const { nextDocument, refusal, hasWarning } = applyValue(
      selectVisitDocument(getState(), visitId),
      field,
      value,
    );
    const hadWarning =
      previousValue !== null && field.hasWarning(previousValue);
    if (hasWarning && !hadWarning) {
      services.haptics.triggerWarning();
    }
    dispatch(fieldEdited({ fieldId: field.id, typing: null, refusal }));
    return dispatch(editVisit(visitId, () => nextDocument));
  };

/** Answers "available" for the product of `facingsField`, and clears that field's refusal. */
export const answerAvailability =
  (visitId, facingsField, isAvailable) => dispatch => {
    const { id: fieldId, key: productId } = facingsField;
    dispatch(fieldEdited({ fieldId, typing: null, refusal: null }));
    return dispatch(
      editVisit(visitId, visitDocument =>
        setAvailability(visitDocument, productId, isAvailable),
      ),
    );
  };
