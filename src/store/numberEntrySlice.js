import { createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const initialState = {
  // The field that the keypad bar belongs to.
  activeFieldId: null,
  // `{ fieldId, initialEntry, hasWarning }` from a field's first keystroke until it is settled.
  typing: null,
  // `{ fieldId, label, message, isFinal, related? }` for each field whose last value was not saved.
  refusals: [],
};

function replaceRefusal(state, fieldId, refusal) {
  const index = state.refusals.findIndex(other => other.fieldId === fieldId);
  if (index !== -1) {
    state.refusals.splice(index, 1);
  }
  for (const other of state.refusals) {
    if (other.related?.fieldId === fieldId) {
      delete other.related;
    }
  }
  if (refusal) {
    state.refusals.push(refusal);
  }
}

/** The transient state of the open Shelf, Stock or Price Check screen. Rows are recycled, so they hold none of it. */
export const numberEntrySlice = createSlice({
  name: 'numberEntry',
  initialState,
  reducers: {
    fieldActivated(state, { payload: fieldId }) {
      state.activeFieldId = fieldId;
    },
    fieldEdited(state, { payload: { fieldId, typing, refusal } }) {
      // An equal but new state would run every mounted selector a second time for this input.
      if (!shallowEqual(original(state).typing, typing)) {
        state.typing = typing;
      }
      replaceRefusal(state, fieldId, refusal);
    },
    typingSettled(state) {
      state.typing = null;
    },
    numberEntryClosed: () => initialState,
  },
  selectors: {
    selectActiveFieldId: state => state.activeFieldId,
    selectTyping: state => state.typing,
    selectRefusals: state => state.refusals,
    /** Returns the field's error, or null. An error that further digits can fix waits until the field is settled. */
    selectFieldError(state, fieldId) {
      const refusal = state.refusals.find(other => other.fieldId === fieldId);
      if (refusal) {
        const isPending = !refusal.isFinal && state.typing?.fieldId === fieldId;
        return isPending ? null : refusal.message;
      }
      return (
        state.refusals.find(other => other.related?.fieldId === fieldId)
          ?.related.message ?? null
      );
    },
  },
});

export const { fieldActivated, fieldEdited, typingSettled, numberEntryClosed } =
  numberEntrySlice.actions;
export const {
  selectActiveFieldId,
  selectTyping,
  selectRefusals,
  selectFieldError,
} = numberEntrySlice.selectors;
