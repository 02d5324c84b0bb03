import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { formatNumberInput } from '../../domain/numberInput';
import { COMPACT_FONT_SCALE } from '../../theme';
import { NUMBER_KINDS } from './numberKinds';

/**
 * Holds the typed text of a table input while it has focus; afterwards the input shows `value`.
 * `fieldId` identifies the edited field in a recycled row, where labels can repeat.
 * Valid and blank text goes to `onChange(value)`, other text to `onInvalid(message)`.
 */
export function useNumberDraft({
  ref,
  label,
  fieldId = label,
  kind = 'count',
  value,
  onChange,
  onInvalid,
  onFocus,
  onBlur,
  isDisabled = false,
}) {
  const { parseText, keyboardType } = NUMBER_KINDS[kind];
  const inputRef = useRef(null);
  const [lastDraft, setDraft] = useState(null);
  const draft = lastDraft?.fieldId === fieldId ? lastDraft : null;
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(
    ref,
    () => ({ focus: () => inputRef.current.focus() }),
    [],
  );

  // A new `fieldId` means that FlashList recycled the row: typing must not reach the new record.
  useEffect(() => {
    if (inputRef.current.isFocused()) {
      inputRef.current.blur();
    }
  }, [fieldId]);

  const changeText = text => {
    // A lone separator is the start of a value such as ".99".
    const parsed = parseText(text.replace(/^[.,]$/, ''));
    setDraft({ fieldId, text, error: parsed.error });
    if (parsed.error) {
      onInvalid?.(parsed.error);
    } else {
      onChange(parsed.value);
    }
  };

  return {
    isFocused,
    isInvalid: Boolean(draft?.error),
    clearDraft: () => setDraft(null),
    inputProps: {
      ref: inputRef,
      'aria-label': label,
      value: draft?.text ?? formatNumberInput(value),
      keyboardType,
      readOnly: isDisabled,
      selectTextOnFocus: true,
      maxFontSizeMultiplier: COMPACT_FONT_SCALE,
      onChangeText: changeText,
      onFocus: () => {
        setIsFocused(true);
        onFocus?.();
      },
      onBlur: () => {
        setIsFocused(false);
        setDraft(null);
        onBlur?.();
      },
    },
  };
}
