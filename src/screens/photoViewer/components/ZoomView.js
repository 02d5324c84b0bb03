import { createContext, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { IconButton } from '../../../components';
import { createThemedStyles, spacing } from '../../../theme';
import { MAX_SCALE, NO_ZOOM, panZoom, scaleZoom, unzoomPoint } from '../zoom';

const DOUBLE_TAP_FACTOR = 2.5;
const BUTTON_FACTOR = 1.75;
const SWIPE_DISTANCE = 60;

/** The scale as a whole number, so that a pinch renders its consumers only a few times. */
export const RoundedScaleContext = createContext(1);

function ZoomButtons({ scale, onScale }) {
  const styles = useStyles();
  const buttonProps = { color: 'onPhoto', style: styles.button };
  return (
    <View style={styles.buttons}>
      <IconButton
        {...buttonProps}
        icon="magnify-minus-outline"
        label="Zoom out"
        isDisabled={scale === 1}
        onPress={() => onScale(1 / BUTTON_FACTOR)}
      />
      <IconButton
        {...buttonProps}
        icon="magnify-plus-outline"
        label="Zoom in"
        isDisabled={scale === MAX_SCALE}
        onPress={() => onScale(BUTTON_FACTOR)}
      />
    </View>
  );
}

/**
 * Zooms `children` on pinch and double tap. `size` is what it last passed to `onResize`. Unzoomed,
 * a swipe calls `onSwipe` with 1 (next) or -1. With `onTap(point, scale)`, where `point` is in the
 * unzoomed view, buttons replace the double tap, and `tools` are at the other end of their row.
 */
export function ZoomView({ size, onResize, onSwipe, onTap, tools, children }) {
  const styles = useStyles();
  const isSwiping = useRef(false);
  const isMultiTouch = useRef(false);
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [swipeOffset, setSwipeOffset] = useState(0);
  const scaleAround = (point, factor) =>
    setZoom(current => scaleZoom(current, factor, point, size));

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      isSwiping.current = false;
      scaleAround({ x, y }, scaleChange);
    },
  });
  const tap = useTapGesture({
    testID: 'photo-tap',
    numberOfTaps: onTap ? 1 : 2,
    maxDistance: SWIPE_DISTANCE / 2,
    onActivate: ({ x, y }) => {
      // Two pointers that move too little for a pinch also activate a tap.
      if (isMultiTouch.current) {
        return;
      }
      if (onTap) {
        onTap(unzoomPoint(zoom, { x, y }, size), zoom.scale);
      } else if (zoom.scale > 1) {
        setZoom(NO_ZOOM);
      } else {
        scaleAround({ x, y }, DOUBLE_TAP_FACTOR);
      }
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onTouchesDown: ({ numberOfTouches }) => {
      isMultiTouch.current = numberOfTouches > 1;
    },
    onActivate: ({ numberOfPointers }) => {
      isSwiping.current =
        Boolean(onSwipe) && zoom.scale === 1 && numberOfPointers === 1;
    },
    onUpdate: ({ changeX, changeY, translationX }) => {
      setSwipeOffset(isSwiping.current ? translationX : 0);
      setZoom(current => panZoom(current, changeX, changeY, size));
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
  // A pinch or a pan cancels the tap, so that neither ends in one.
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pinch, pan),
    tap,
  );

  const transform = [
    { translateX: zoom.x + swipeOffset },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="zoom-view"
          onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}
          style={styles.viewport}
        >
          <View style={[styles.fill, { transform }]}>
            <RoundedScaleContext value={Math.round(zoom.scale)}>
              {children}
            </RoundedScaleContext>
          </View>
        </View>
      </GestureDetector>
      {onTap && (
        <View style={styles.toolbar}>
          {tools}
          <ZoomButtons
            scale={zoom.scale}
            onScale={factor =>
              scaleAround({ x: size.width / 2, y: size.height / 2 }, factor)
            }
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { backgroundColor: colors.headerControl },
}));
