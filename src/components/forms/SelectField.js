import { useState } from 'react';
import { formatNumber } from '../../domain/formatting';
import { SelectSheet } from '../overlays/SelectSheet';
import { PickerField } from './PickerField';

const MAX_LISTED_LABELS = 2;

function describeSelection(options, values) {
  if (values.length > MAX_LISTED_LABELS) {
    return `${formatNumber(values.length)} selected`;
  }
  return options
    .filter(option => values.includes(option.value))
    .map(option => option.label)
    .join(', ');
}

/** A Field that opens a SelectSheet; with `isMultiple`, `value` is an array. */
export function SelectField({
  value,
  onChange,
  options,
  isMultiple = false,
  emptyTitle,
  placeholder = 'Choose',
  isClearable = false,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...fieldProps}
      icon="chevron-down"
      text={describeSelection(options, isMultiple ? value : [value])}
      placeholder={placeholder}
      onPress={() => setIsOpen(true)}
      onClear={isClearable ? () => onChange(isMultiple ? [] : null) : undefined}
    >
      <SelectSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        isMultiple={isMultiple}
        emptyTitle={emptyTitle}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </PickerField>
  );
}
