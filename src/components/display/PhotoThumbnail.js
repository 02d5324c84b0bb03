import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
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

/** A photo tile named `label`; it shows a placeholder while `uri` is null or loading, and when it fails. */
export function PhotoThumbnail({ uri, label, onPress, style }) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState();
  const hasFailed = Boolean(uri) && failedUri === uri;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={hasFailed ? `${label}, unavailable` : label}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Icon name={hasFailed ? 'image-off-outline' : 'image-outline'} />
      {hasFailed && (
        <Text
          variant="small"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Unavailable
        </Text>
      )}
      {uri && !hasFailed ? (
        <Image
          key={uri}
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Container>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: sizes.photoWidth,
    height: sizes.photoHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.divider,
  },
}));
