import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../base/Text';

/** The heading above a card, with a `right` slot; `isInList` adds the gap that a ScrollBody gives. */
export function SectionTitle({ title, right, isInList = false }) {
  return (
    <View style={[styles.row, isInList && styles.inList]}>
      <Text role="heading" variant="captionStrong" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  inList: { marginTop: 14, marginBottom: 6 },
  title: { flex: 1 },
});
