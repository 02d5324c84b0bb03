import { StyleSheet, View } from 'react-native';
import { Text } from '../base/Text';
import { FieldError } from './FieldError';

/** A `label` with its required mark above a control, and the `error` text or else the `hint` below it. */
export function Field({
  label,
  isRequired = false,
  hint,
  error,
  style,
  children,
}) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">
        {label}
        {isRequired && (
          <Text variant="label" color="danger">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
