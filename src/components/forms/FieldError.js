import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** The error `message` beside a control; renders nothing without one. */
export function FieldError({ message }) {
  // iOS ignores `aria-live`.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);

  return message ? (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
