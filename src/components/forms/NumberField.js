import { useState } from 'react';
import { formatNumberInput } from '../../domain/numberInput';
import { NUMBER_KINDS } from './numberKinds';
import { TextField } from './TextField';

/** A TextField for a number `kind`; `onChange` gets null when blank and NaN, which fails any schema, when invalid. */
export function NumberField({
  kind = 'decimal',
  value,
  onChange,
  onBlur,
  error,
  ...props
}) {
  const { parseText, keyboardType } = NUMBER_KINDS[kind];
  const [draft, setDraft] = useState(null);
  // A `value` that the draft did not produce, as after a form reset, replaces the typed text.
  const activeDraft =
    draft && Object.is(draft.value, value ?? null) ? draft : null;

  const changeText = text => {
    const parsed = parseText(text);
    const nextValue = parsed.error ? NaN : parsed.value;
    setDraft({ text, value: nextValue, error: parsed.error, isEditing: true });
    onChange(nextValue);
  };

  const finishEditing = () => {
    setDraft(activeDraft?.error ? { ...activeDraft, isEditing: false } : null);
    onBlur?.();
  };

  const isParseErrorShown =
    activeDraft?.error && (error || !activeDraft.isEditing);
  return (
    <TextField
      {...props}
      value={
        activeDraft?.text ??
        formatNumberInput(Number.isNaN(value) ? null : value)
      }
      error={isParseErrorShown ? activeDraft.error : error}
      onChange={changeText}
      onBlur={finishEditing}
      keyboardType={keyboardType}
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
