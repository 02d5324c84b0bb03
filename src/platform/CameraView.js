import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { savePhoto } from './savePhoto';

const START_TIMEOUT_MS = 10_000;

export function CameraView({
  ref,
  style,
  isActive,
  isTorchOn,
  onReady,
  onError,
}) {
  const cameraRef = useRef(null);
  // `{ hasTorch }` while the session runs, and null otherwise.
  const [runningDevice, setRunningDevice] = useState(null);
  // Well above the saved size, and a fraction of the memory of a full-resolution frame.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: async path =>
        savePhoto(
          await photoOutput.capturePhoto({ flashMode: 'off' }, {}),
          path,
        ),
    }),
    [photoOutput],
  );

  // A camera that another app holds is an interruption, for which the library reports no error.
  const isStarting = isActive && runningDevice === null;
  const reportTimeout = useEffectEvent(() =>
    onError(new Error(`The camera did not start in ${START_TIMEOUT_MS} ms.`)),
  );
  useEffect(() => {
    if (!isStarting) {
      return undefined;
    }
    const timer = setTimeout(() => reportTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting]);

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setRunningDevice({ hasTorch });
    onReady({ hasTorch });
  }

  // On Android, setting any torchMode fails while the session is stopped or the device has no torch.
  const canSetTorch = isActive && runningDevice?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setRunningDevice(null)}
      onError={onError}
    />
  );
}
