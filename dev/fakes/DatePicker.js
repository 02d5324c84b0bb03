import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { DialogRow, SystemDialog, useSystemColors } from './SystemDialog';

const DATE_FORMAT = 'yyyy-MM-dd';

function DateDialog({ value, minimumDate, maximumDate, onSelect, onClose }) {
  const [dateText, setDateText] = useState(value ?? '');
  const colors = useSystemColors();
  const isSelectable =
    dateText.length === DATE_FORMAT.length &&
    isMatch(dateText, DATE_FORMAT) &&
    dateText >= (minimumDate ?? dateText) &&
    dateText <= (maximumDate ?? dateText);

  function selectDate() {
    onSelect(dateText);
    onClose();
  }

  return (
    <SystemDialog title="Select date" onClose={onClose}>
      <TextInput
        aria-label="Selected date"
        placeholder="YYYY-MM-DD"
        placeholderTextColor={colors.hint}
        value={dateText}
        onChangeText={setDateText}
        style={[styles.input, { color: colors.text, borderColor: colors.hint }]}
      />
      <DialogRow
        role="button"
        label="OK"
        disabled={!isSelectable}
        onPress={selectDate}
      />
    </SystemDialog>
  );
}

/** A dialog with a "Selected date" text field and an OK button. */
export function DatePicker({ isOpen, ...dialogProps }) {
  return isOpen ? <DateDialog {...dialogProps} /> : null;
}

const styles = StyleSheet.create({
  input: {
    marginHorizontal: 24,
    marginBottom: 8,
    padding: 12,
    borderWidth: 1,
    borderRadius: 8,
    fontSize: 20,
  },
});
