import { SegmentedControl } from '../controls/SegmentedControl';
import { Field } from './Field';

/** A labelled SegmentedControl. */
export function SegmentedField({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}) {
  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
