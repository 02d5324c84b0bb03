import { useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { fieldActivated } from '../../store/numberEntrySlice';
import { settleTyping } from '../../store/numberEntryThunks';

/** Returns stable functions that move the focus among the inputs of a virtualized list. */
export function useKeypad(listRef) {
  const dispatch = useDispatch();
  const inputs = useRef(new Map());

  return useMemo(() => {
    /** Centers the row at `rowIndex`; null stands for the list's header. */
    const scrollToRow = (rowIndex, animated = true) =>
      rowIndex === null
        ? listRef.current.scrollToTop({ animated })
        : listRef.current.scrollToIndex({
            index: rowIndex,
            viewPosition: 0.5,
            animated,
          });

    const deactivateField = () => {
      dispatch(settleTyping());
      dispatch(fieldActivated(null));
    };

    return {
      scrollToRow,
      scrollToEnd: () => listRef.current.scrollToEnd({ animated: true }),
      deactivateField,
      registerInput(fieldId, input) {
        inputs.current.set(fieldId, input);
        return () => inputs.current.delete(fieldId);
      },
      async focusField({ id, rowIndex }) {
        // A mounted input takes the focus at once, so that the next keystroke reaches it.
        if (inputs.current.has(id)) {
          scrollToRow(rowIndex);
        } else {
          await scrollToRow(rowIndex, false);
        }
        inputs.current.get(id)?.focus();
      },
      closeKeypad() {
        Keyboard.dismiss();
        deactivateField();
      },
    };
  }, [dispatch, listRef]);
}
