import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { formatNumberInput } from '../../domain/numberInput';
import { COMPACT_FONT_SCALE } from '../../theme';
import { NUMBER_KINDS } from './numberKinds';

/**
 * Holds the typed text of a table input while it has focus; afterwards the input shows `value`.
 * Valid and blank text goes to `onChange(value)`, other text to `onInvalid(message)`.
 */
export function useNumberDraft({
  ref,
  label,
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
  const [draft, setDraft] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(
    ref,
    () => ({ focus: () => inputRef.current.focus() }),
    [],
  );

  // A new `label` means that FlashList recycled the row: typing must not reach the new record.
  useEffect(() => {
    if (inputRef.current.isFocused()) {
      inputRef.current.blur();
    }
  }, [label]);

  const changeText = text => {
    const parsed = parseText(text);
    setDraft({ text, error: parsed.error });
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
