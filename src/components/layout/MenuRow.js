import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/formatting';
import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { ListRow } from './ListRow';

/** A ListRow that opens a list, with the list's optional `count` before the chevron. */
export function MenuRow({ count, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View style={styles.trailing}>
          {count !== undefined && (
            <Text variant="value" color="textSecondary">
              {formatNumber(count)}
            </Text>
          )}
          <Icon name="chevron-right" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
