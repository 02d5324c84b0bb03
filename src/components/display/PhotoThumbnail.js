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
import { ThumbnailMarkers } from '../photos/ThumbnailMarkers';

const FAILURE_NOTICE = { icon: 'image-off-outline', title: 'Unavailable' };

/** A photo tile named `label`, under its overlay `markers`; it shows a placeholder while `uri` is null or loading, or a `notice` (`{ icon, title }`). */
export function PhotoThumbnail({
  uri,
  notice,
  label,
  markers,
  onPress,
  style,
}) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState();
  const [imageSize, setImageSize] = useState(null);
  const hasFailed = Boolean(uri) && failedUri === uri;
  const shownNotice = hasFailed ? FAILURE_NOTICE : notice;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={
        shownNotice ? `${label}, ${shownNotice.title.toLowerCase()}` : label
      }
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Icon name={shownNotice?.icon ?? 'image-outline'} />
      {shownNotice && (
        <Text
          variant="small"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {shownNotice.title}
        </Text>
      )}
      {uri && !hasFailed ? (
        <>
          <Image
            key={uri}
            source={{ uri }}
            resizeMethod="resize"
            onError={() => setFailedUri(uri)}
            onLoad={({ nativeEvent: { source } }) =>
              setImageSize({ width: source.width, height: source.height })
            }
            style={StyleSheet.absoluteFill}
          />
          {markers && imageSize && (
            <ThumbnailMarkers markers={markers} imageSize={imageSize} />
          )}
        </>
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
