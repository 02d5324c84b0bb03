import { useId } from 'react';
import styles from './ChoiceGroup.module.css';

/**
 * Radio buttons, or with `isMultiple` checkboxes whose `value` is an array. Each of `options` is
 * `{ value, label, description }`.
 */
export function ChoiceGroup({
  label,
  options,
  value,
  onChange,
  error,
  isMultiple = false,
}) {
  const name = useId();
  const selectedValues = isMultiple ? value : [value];
  const toggleValue = item =>
    value.includes(item)
      ? value.filter(other => other !== item)
      : [...value, item];

  return (
    <fieldset className={styles.group}>
      <legend>{label}</legend>
      {options.map(option => (
        <label key={option.value}>
          <input
            type={isMultiple ? 'checkbox' : 'radio'}
            name={name}
            checked={selectedValues.includes(option.value)}
            onChange={() =>
              onChange(isMultiple ? toggleValue(option.value) : option.value)
            }
          />
          <span className={styles.texts}>
            {option.label}
            <span className="secondary">{option.description}</span>
          </span>
        </label>
      ))}
      {error && (
        <p role="alert" className={styles.error}>
          {error}
        </p>
      )}
    </fieldset>
  );
}
