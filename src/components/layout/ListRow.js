import { PixelRatio, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const MIN_TEXT_WIDTH = 100;

function Trailing({ content, isPressable }) {
  const styles = useStyles();
  if (content === undefined) {
    return isPressable ? <Icon name="chevron-right" /> : null;
  }
  if (typeof content !== 'string') {
    return content ? <View style={styles.trailing}>{content}</View> : null;
  }
  return (
    <Text variant="caption" align="right" style={styles.trailingText}>
      {content}
    </Text>
  );
}

/** A row: `icon` tile or `leading`, texts above `children`, then `trailing` (by default a chevron if pressable). */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  isHighlighted = false,
  onPress,
  label,
  style,
  children,
}) {
  const styles = useStyles();
  // Wide trailing controls move below the texts on a narrow screen or at a large text size.
  const canWrap = !icon && !leading;
  const textBasis = { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() };
  const rowStyle = [
    styles.row,
    canWrap && styles.wrapping,
    isHighlighted && styles.highlighted,
    style,
  ];
  const content = (
    <>
      {icon ? (
        <View style={[styles.tile, isHighlighted && styles.highlightedTile]}>
          <Icon
            name={icon}
            size={22}
            color={isHighlighted ? 'danger' : 'primary'}
          />
        </View>
      ) : (
        leading
      )}
      <View style={[styles.texts, textBasis]}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={isHighlighted ? 'danger' : undefined}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      <Trailing content={trailing} isPressable={Boolean(onPress)} />
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={rowStyle}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  highlighted: { backgroundColor: colors.dangerBackground },
  pressed: { backgroundColor: colors.divider },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.infoBackground,
  },
  highlightedTile: { backgroundColor: colors.card },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  details: { marginTop: 5 },
  trailingText: { maxWidth: '50%' },
}));
