import { useCallback, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getFieldValue } from '../../domain/numberFields';
import {
  fieldActivated,
  selectFieldError,
  selectTyping,
} from '../../store/numberEntrySlice';
import {
  settleTyping,
  stepValue,
  typeInvalidText,
  typeValue,
} from '../../store/numberEntryThunks';
import { useDocumentSelector, VisitContext } from '../tasks/VisitContext';
import { KeypadContext } from './KeypadContext';

/** Binds a field of src/domain/numberFields.js to a NumberInput or Stepper, through `inputProps`. */
export function useNumberField(field) {
  const { id, label } = field;
  const dispatch = useDispatch();
  const { visitId, previousDocument } = useContext(VisitContext);
  const { registerInput, closeKeypad } = useContext(KeypadContext);
  const value = useDocumentSelector(visitDocument =>
    getFieldValue(visitDocument, field),
  );
  const error = useSelector(state => selectFieldError(state, id));
  const isSettled = useSelector(state => selectTyping(state)?.fieldId !== id);
  const ref = useCallback(
    input => registerInput(id, input),
    [registerInput, id],
  );

  return {
    value,
    previousValue: previousDocument && getFieldValue(previousDocument, field),
    error,
    isSettled,
    inputProps: {
      ref,
      fieldId: id,
      label,
      value,
      onFocus: () => dispatch(fieldActivated(id)),
      onBlur: () => dispatch(settleTyping()),
      onChange: typedValue => dispatch(typeValue(visitId, field, typedValue)),
      onInvalid: message => dispatch(typeInvalidText(visitId, field, message)),
      onStep(count) {
        closeKeypad();
        dispatch(stepValue(visitId, field, count, value));
      },
    },
  };
}
