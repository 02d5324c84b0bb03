import { useEffect, useEffectEvent, useId, useState } from 'react';
import { MAXIMUM_SEARCH_LENGTH } from '../../src/api/limits';
import styles from './Fields.module.css';
import { Icon } from './Icon';

const SEARCH_DELAY_MS = 250;

function Field({ as: Control, label, hint, error, onChange, ...props }) {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        onChange={event => onChange(event.target.value)}
        {...props}
      />
      {error && (
        <p id={messageId} role="alert" className={styles.error}>
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={messageId} className="secondary">
          {hint}
        </p>
      )}
    </div>
  );
}

/** A labelled input with its `hint` or `error`. `onChange` receives the text. */
export function TextField({ isMultiline = false, ...props }) {
  return <Field as={isMultiline ? 'textarea' : 'input'} {...props} />;
}

/** Each of `options` is `{ value, label }`, with a string value. */
export function SelectField({ options, ...props }) {
  return (
    <Field as="select" {...props}>
      {options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </Field>
  );
}

/** Calls `onChange` with the text once typing pauses. */
export function SearchField({ label, value, onChange, ...props }) {
  const [draft, setDraft] = useState(null);
  const reportText = useEffectEvent(onChange);
  if (draft === value) {
    setDraft(null);
  }
  useEffect(() => {
    if (draft === null) {
      return undefined;
    }
    const timer = setTimeout(() => reportText(draft), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return (
    <label className={styles.search}>
      <Icon name="magnify" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAXIMUM_SEARCH_LENGTH}
        value={draft ?? value}
        onChange={event => setDraft(event.target.value)}
        {...props}
      />
    </label>
  );
}
