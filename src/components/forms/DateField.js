import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatDate } from '../../domain/formatting';
import { useServices } from '../../services/ServicesContext';
import { PickerField } from './PickerField';

/** A Field for a `yyyy-MM-dd` date or null, on the platform's picker; `isClearable` adds a clear button. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  isClearable = false,
  ...fieldProps
}) {
  const { DatePicker } = useServices().pickers;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-month-outline"
      text={value && formatDate(value)}
      placeholder={placeholder}
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(true);
      }}
      onClear={isClearable ? () => onChange(null) : undefined}
    >
      <DatePicker
        isOpen={isOpen}
        value={value ?? null}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </PickerField>
  );
}
