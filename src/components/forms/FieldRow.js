import { Children } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

const MIN_FIELD_WIDTH = 120;

/** Short fields side by side. They stack at a large text size. */
export function FieldRow({ children }) {
  const basis = { flexBasis: MIN_FIELD_WIDTH * PixelRatio.getFontScale() };
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.field, basis]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  field: { flexGrow: 1 },
});
