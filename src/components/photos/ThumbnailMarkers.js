import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildThumbnailMarkers } from '../../domain/markerOverlay';
import { useTheme } from '../../theme';

/** Draws `markers` over a thumbnail of an image of `imageSize`, cropped as the image is. */
export function ThumbnailMarkers({ markers, imageSize }) {
  const { colors } = useTheme();
  const { viewBox, strokeWidth, ownPath, otherPath } = buildThumbnailMarkers(
    markers,
    imageSize,
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="xMidYMid slice"
        strokeWidth={strokeWidth}
      >
        <Path
          d={otherPath}
          fill={colors.otherMarker}
          stroke={colors.onOtherMarker}
        />
        <Path d={ownPath} fill={colors.ownMarker} stroke={colors.onOwnMarker} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
