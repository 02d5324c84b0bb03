import { SelectField } from '../../components';

const UNCHOSEN_OPTION = { value: '', label: 'Choose a column' };

/** Chooses among `options`, whose values are headers or null. Any other `value` shows as unchosen. */
export function ColumnField({ options, value, onChange, ...props }) {
  const selectedIndex = options.findIndex(option => option.value === value);
  const indexedOptions = options.map(({ label }, index) => ({
    value: String(index),
    label,
  }));
  return (
    <SelectField
      {...props}
      options={
        selectedIndex < 0
          ? [UNCHOSEN_OPTION, ...indexedOptions]
          : indexedOptions
      }
      value={selectedIndex < 0 ? '' : String(selectedIndex)}
      onChange={index => onChange(options[index].value)}
    />
  );
}
