import { View } from 'react-native';
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from '../../theme';
import { Text } from '../base/Text';

/** A screen's main action under a `hint` line; `summary` puts the buttons in a row beside it. */
export function Footer({ hint, hintColor, summary, children }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {hint ? (
        <Text
          aria-live="polite"
          variant="caption"
          color={hintColor}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {hint}
        </Text>
      ) : null}
      {summary ? (
        <View style={styles.row}>
          <Text aria-live="polite" variant="value" style={styles.summary}>
            {summary}
          </Text>
          {children}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  summary: { flexGrow: 1 },
}));
