import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { NO_ZOOM, panZoom, scaleZoom } from '../zoom';

const DOUBLE_TAP_FACTOR = 2.5;
const SWIPE_DISTANCE = 60;

/** Zooms `children` on pinch and double tap. Unzoomed, a swipe calls `onSwipe` with 1 (next) or -1. */
export function ZoomView({ onSwipe, children }) {
  const size = useRef(null);
  const isSwiping = useRef(false);
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [swipeOffset, setSwipeOffset] = useState(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      isSwiping.current = false;
      setZoom(current =>
        scaleZoom(current, scaleChange, { x, y }, size.current),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SWIPE_DISTANCE / 2,
    onActivate: ({ x, y }) =>
      setZoom(current =>
        current.scale > 1
          ? NO_ZOOM
          : scaleZoom(current, DOUBLE_TAP_FACTOR, { x, y }, size.current),
      ),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      isSwiping.current = zoom.scale === 1 && numberOfPointers === 1;
    },
    onUpdate: ({ changeX, changeY, translationX }) => {
      setSwipeOffset(isSwiping.current ? translationX : 0);
      setZoom(current => panZoom(current, changeX, changeY, size.current));
    },
    onDeactivate: ({ translationX, canceled }) => {
      setSwipeOffset(0);
      const isSwipe =
        isSwiping.current &&
        !canceled &&
        Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, doubleTap, pan);

  const transform = [
    { translateX: zoom.x + swipeOffset },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          size.current = nativeEvent.layout;
        }}
        style={styles.fill}
      >
        <View style={[styles.fill, { transform }]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
