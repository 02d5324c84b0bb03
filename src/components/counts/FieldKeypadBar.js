import { useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveFieldId } from '../../store/numberEntrySlice';
import { KeypadBar } from '../forms/KeypadBar';
import { KeypadContext } from './KeypadContext';
import { usePageActions } from './usePageActions';

/**
 * Shows the keypad bar while one of `fields` is active, else `children`. Previous and Next skip
 * optional fields. Next leaves the last field of a `page`, which is null in search results.
 */
export function FieldKeypadBar({ fields, page, children }) {
  const { advanceFromLastField } = usePageActions(fields, page);
  const { focusField, closeKeypad, scrollToRow } = useContext(KeypadContext);
  const activeFieldId = useSelector(selectActiveFieldId);
  const activeIndex = fields.findIndex(field => field.id === activeFieldId);
  const activeField = fields[activeIndex];

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (activeField) {
        scrollToRow(activeField.rowIndex);
      }
    });
    return () => subscription.remove();
  }, [activeField, scrollToRow]);

  if (!activeField) {
    return children;
  }
  const isRequired = field => !field.isOptional;
  const previousField = fields.slice(0, activeIndex).filter(isRequired).at(-1);
  const nextField = fields.slice(activeIndex + 1).find(isRequired);
  return (
    <KeypadBar
      label={activeField.label}
      onPrevious={previousField && (() => focusField(previousField))}
      onNext={
        nextField ? () => focusField(nextField) : page && advanceFromLastField
      }
      onClose={closeKeypad}
    />
  );
}
