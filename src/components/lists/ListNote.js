import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../base/Text';

/** A sentence of guidance above the rows of a list. */
export function ListNote({ children }) {
  return (
    <Text variant="caption" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
