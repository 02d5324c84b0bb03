import { StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
  tones,
  useTheme,
} from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** A tinted notice: a card, or with `isStrip` a full-width line; `onPress` makes `trailing` a button. */
export function Banner({
  tone = 'info',
  icon = tones[tone].icon,
  title,
  message,
  trailing,
  onPress,
  isStrip = false,
}) {
  const { colors } = useTheme();
  const { color, background } = tones[tone];
  const trailingText = trailing ? (
    <Text
      variant="captionStrong"
      color={color}
      align="right"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {trailing}
    </Text>
  ) : null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        isStrip ? styles.strip : styles.card,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={isStrip ? 20 : 24} color={color} />
      {isStrip ? (
        <Text
          variant="caption"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.stripText}
        >
          <Text variant="captionStrong" color={color}>
            {title}
          </Text>
          {message ? ` ${message}` : null}
        </Text>
      ) : (
        <View style={styles.cardTexts}>
          <Text variant="rowTitle">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
      )}
      {trailing && onPress ? (
        <Touchable onPress={onPress} style={[styles.trailing, styles.action]}>
          {trailingText}
        </Touchable>
      ) : (
        trailingText && <View style={styles.trailing}>{trailingText}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  strip: { gap: spacing.sm, minHeight: 40, paddingHorizontal: 14 },
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  stripText: { flex: 1, paddingVertical: spacing.sm },
  cardTexts: { flex: 1, gap: 1, paddingVertical: 13 },
  trailing: { maxWidth: '40%' },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
