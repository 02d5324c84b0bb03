import { memo, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MARKER_SIZE,
  MarkerSymbol,
} from '../../../components/photos/MarkerSymbol';
import { fitImage, locateOnImage } from '../zoom';
import { FullPhoto } from './FullPhoto';
import { RoundedScaleContext, ZoomView } from './ZoomView';

// Markers shrink on a photo whose long edge has fewer points.
const FULL_MARKER_EDGE = 520;

function MarkerContent({ left, top, kind, scale }) {
  return (
    <MarkerSymbol
      kind={kind}
      style={[styles.marker, { left, top, transform: [{ scale }] }]}
    />
  );
}

const Marker = memo(MarkerContent);

function MarkerLayer({ markers, frame }) {
  const longEdge = Math.max(frame.width, frame.height);
  const unzoomedScale = Math.min(1, Math.sqrt(longEdge / FULL_MARKER_EDGE));
  // Markers grow more slowly than the photo, so that zooming uncovers the products.
  const scale = unzoomedScale / Math.sqrt(useContext(RoundedScaleContext));
  return (
    <View aria-hidden testID="facing-markers" style={[styles.layer, frame]}>
      {markers.map(({ x, y, kind }, index) => (
        <Marker
          key={index}
          left={x * frame.width}
          top={y * frame.height}
          kind={kind}
          scale={scale}
        />
      ))}
    </View>
  );
}

/**
 * `photo` under its overlay `markers`, in a ZoomView. `onTap(position, shownSize)` gets fractions of
 * the image and its zoomed size in points, once the image has loaded.
 */
export function ZoomablePhoto({ photo, markers = [], onTap, ...zoomProps }) {
  const [viewSize, setViewSize] = useState(null);
  const [imageSize, setImageSize] = useState(null);
  const frame = viewSize && imageSize && fitImage(imageSize, viewSize);

  function reportTap(point, scale) {
    if (frame) {
      onTap(locateOnImage(point, frame), {
        width: frame.width * scale,
        height: frame.height * scale,
      });
    }
  }

  return (
    <ZoomView
      {...zoomProps}
      size={viewSize}
      onResize={setViewSize}
      onTap={onTap && reportTap}
    >
      <FullPhoto photo={photo} onLoad={setImageSize}>
        {frame && <MarkerLayer markers={markers} frame={frame} />}
      </FullPhoto>
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2 },
});
