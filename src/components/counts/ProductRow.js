import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { FieldError } from '../forms/FieldError';

const MINIMUM_NAME_WIDTH = 124;

/**
 * A product's name, `caption` and the last visit's `previousText` beside its controls, which wrap
 * where the name would be too narrow. An `error` replaces the `flag` below them.
 */
export function ProductRow({
  name,
  caption,
  previousText,
  flag,
  error,
  children,
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <View
          style={[styles.titles, { flexBasis: MINIMUM_NAME_WIDTH * fontScale }]}
        >
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption">
            {previousText ? `${caption} · last\u00a0${previousText}` : caption}
          </Text>
        </View>
        {children}
      </View>
      {error ? <FieldError message={error} /> : flag}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
  main: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, gap: 2 },
});
