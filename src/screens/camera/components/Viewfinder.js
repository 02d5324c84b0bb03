import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Button, Text, Touchable } from '../../../components';
import { PhotoScreen } from '../../../components/photos/PhotoScreen';
import { useServices } from '../../../services/ServicesContext';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radius,
  spacing,
  useTheme,
} from '../../../theme';
import { useIsInForeground } from '../useIsInForeground';

const PREVIEW_ASPECT_RATIO = 3 / 4;
const SHUTTER_SIZE = 76;

function Shutter({ isReady, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label="Shutter"
      disabled={!isReady}
      onPress={onPress}
      style={styles.shutter}
    >
      <View style={styles.shutterCenter}>
        {!isReady && (
          <ActivityIndicator aria-hidden color={colors.photoBackground} />
        )}
      </View>
    </Touchable>
  );
}

function ReviewButtons({ capture }) {
  const styles = useStyles();
  return (
    <>
      <Button
        title="Retake"
        variant="secondary"
        isDisabled={capture.isBusy}
        onPress={capture.retakePhoto}
        style={styles.reviewButton}
      />
      <Button
        title="Use photo"
        isLoading={capture.isBusy}
        onPress={capture.savePhoto}
        style={styles.reviewButton}
      />
    </>
  );
}

/** The live preview with its torch and shutter, then the review of the photo that `capture` holds. */
export function Viewfinder({ title, instruction, capture, onError }) {
  const styles = useStyles();
  const { CameraView } = useServices().camera;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [device, setDevice] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [width, setWidth] = useState(0);
  const { cameraRef, photoUri } = capture;

  const torchAction = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-off',
    label: isTorchOn ? 'Turn torch off' : 'Turn torch on',
    onPress: () => setIsTorchOn(!isTorchOn),
    style: isTorchOn && styles.torchOn,
  };
  const fitPreview = ({ nativeEvent: { layout } }) =>
    setWidth(Math.min(layout.width, layout.height * PREVIEW_ASPECT_RATIO));

  return (
    <PhotoScreen
      title={title}
      action={device?.hasTorch && !photoUri ? torchAction : undefined}
      footer={
        <>
          <Text
            color="onPhotoSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.instruction}
          >
            {photoUri ? 'Is it sharp, with nothing cut off?' : instruction}
          </Text>
          <View style={styles.controls}>
            {photoUri ? (
              <ReviewButtons capture={capture} />
            ) : (
              <Shutter
                isReady={device !== null && !capture.isBusy}
                onPress={capture.takePhoto}
              />
            )}
          </View>
        </>
      }
    >
      {/* The session keeps running under the review, so that a retake is instant. */}
      <View onLayout={fitPreview} style={styles.stage}>
        <CameraView
          ref={cameraRef}
          style={{ width, height: width / PREVIEW_ASPECT_RATIO }}
          isActive={isFocused && isInForeground}
          isTorchOn={isTorchOn && !photoUri}
          onReady={setDevice}
          onError={onError}
        />
        {photoUri && (
          <Image
            accessible
            aria-label="The photo you took"
            source={{ uri: photoUri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, styles.review]}
          />
        )}
      </View>
    </PhotoScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  review: { backgroundColor: colors.photoBackground },
  torchOn: { backgroundColor: colors.headerTrack },
  // Two lines, so that the preview keeps its size in the review.
  instruction: { minHeight: 42 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: SHUTTER_SIZE,
    marginBottom: spacing.sm,
  },
  reviewButton: { flex: 1, paddingHorizontal: spacing.sm },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onPhoto,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPhoto,
  },
}));
