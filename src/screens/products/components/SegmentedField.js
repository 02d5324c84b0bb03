import { Field, SegmentedControl } from '../../../components';

/** A labelled SegmentedControl. */
export function SegmentedField({ label, hint, options, value, onChange }) {
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
