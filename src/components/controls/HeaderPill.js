import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** A pill button on a PageHeader; `hasMenu` adds the chevron of a filter. */
export function HeaderPill({
  icon,
  title,
  label = title,
  hasMenu = false,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} size={18} color="onHeader" />
        <Text
          variant="label"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={18} color="onHeader" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    maxWidth: 220,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  title: { flexShrink: 1 },
}));
