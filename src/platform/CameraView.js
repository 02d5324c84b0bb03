import { useImperativeHandle, useRef, useState } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { savePhoto } from './savePhoto';

export function CameraView({
  ref,
  style,
  isActive,
  isTorchOn,
  onReady,
  onError,
}) {
  const cameraRef = useRef(null);
  const [isTorchAvailable, setIsTorchAvailable] = useState(false);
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

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setIsTorchAvailable(hasTorch);
    onReady({ hasTorch });
  }

  // On Android, setting any torchMode fails while the session is stopped or the device has no torch.
  const canSetTorch = isActive && isTorchAvailable;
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
      onStopped={() => setIsTorchAvailable(false)}
      onError={onError}
    />
  );
}
