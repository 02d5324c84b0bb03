import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { RowGroup } from '../layout/RowGroup';
import { Skeleton } from './Skeleton';

/** The loading state of a list: a card of `rowCount` placeholder rows, for a ScrollBody. */
export function SkeletonList({ rowCount = 6 }) {
  return (
    <RowGroup accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} borderRadius={radius.input} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
            <Skeleton width="40%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  lines: { flex: 1, gap: spacing.sm },
});
