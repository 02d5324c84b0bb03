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

/** The dashed tile that opens the camera; `isDanger` marks a missing required photo. */
export function TakePhotoTile({
  title = 'Take photo',
  label = title,
  isDanger = false,
  onPress,
}) {
  const styles = useStyles();
  const color = isDanger ? 'danger' : 'primary';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isDanger && styles.danger]}
    >
      <Icon name="camera-plus-outline" size={28} color={color} />
      <Text
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: sizes.photoWidth,
    minHeight: sizes.photoHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  danger: {
    borderColor: colors.danger,
    backgroundColor: colors.dangerBackground,
  },
}));
