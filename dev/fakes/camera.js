import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';

/**
 * A camera that faces a new scene after each photo.
 *
 * @param {object} dependencies
 * @param {(sceneIndex: number) => Promise<Blob>} dependencies.createJpeg
 * @param {Function} [dependencies.Viewfinder] Draws the props `sceneIndex` and `isTorchOn`.
 */
export function createCamera({ state, files, createJpeg, Viewfinder }) {
  const getPhotoCount = () => state.getValues().photoCount;

  function CameraView({ ref, style, isActive, isTorchOn, onReady, onError }) {
    const sceneIndex = useSyncExternalStore(state.subscribe, getPhotoCount);

    const reportStart = useEffectEvent(() => {
      if (state.getValues().isCameraAvailable) {
        onReady({ hasTorch: true });
      } else {
        onError(new Error('The camera is unavailable.'));
      }
    });
    useEffect(() => {
      if (isActive) {
        reportStart();
      }
    }, [isActive]);

    useImperativeHandle(ref, () => ({
      async capturePhoto(path) {
        if (!isActive || !state.getValues().isCameraAvailable) {
          throw new Error('The camera is not running.');
        }
        await files.writeBlob(path, await createJpeg(getPhotoCount()));
        state.update({ photoCount: getPhotoCount() + 1 });
      },
    }));

    return (
      <View style={style} testID="camera-view">
        {Viewfinder && (
          <Viewfinder sceneIndex={sceneIndex} isTorchOn={isTorchOn} />
        )}
      </View>
    );
  }

  return {
    CameraView,

    setAvailable: isCameraAvailable => state.update({ isCameraAvailable }),
  };
}
