import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { ProgressBar } from './ProgressBar';

/** A ProgressBar beside its count, such as "3 of 6 `suffix`". */
export function ProgressCount({ label, value, max, suffix }) {
  return (
    <View style={styles.row}>
      <ProgressBar label={label} value={value} max={max} style={styles.bar} />
      <Text variant="captionStrong">
        {value} of {max} {suffix}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
