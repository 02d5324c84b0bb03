import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Input } from '../base/Input';
import { Text } from '../base/Text';
import { Field } from './Field';
import { InputFrame } from './InputFrame';

/** A Field with a text input and an optional `unit`; other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  isRequired,
  hint,
  error,
  style,
  value,
  onChange,
  onFocus,
  onBlur,
  unit,
  multiline,
  isDisabled = false,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      style={style}
    >
      <InputFrame
        isFocused={isFocused}
        isDanger={Boolean(error)}
        isDisabled={isDisabled}
      >
        <Input
          {...inputProps}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          readOnly={isDisabled}
          multiline={multiline}
          // iOS keeps the caret above the keyboard only when the enclosing view does the scrolling.
          scrollEnabled={multiline ? false : undefined}
          style={[styles.input, multiline && styles.multiline]}
        />
        {unit ? (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.input, paddingHorizontal: spacing.md },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: spacing.md },
});
