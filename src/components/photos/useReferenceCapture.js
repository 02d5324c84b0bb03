import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { queuePhotoUpload } from '../../store/captureThunks';
import { useUnsavedPhotos } from './useUnsavedPhotos';

/**
 * Captures reference images for a stack screen, which may call this hook once.
 * `openCamera(title)` leads to `onCapture(imageKey)`. Await `queueImage(imageKey)` before saving
 * the record: it queues the upload of a new image and ignores any other key, null included.
 * The files of images that were not queued that way are removed when the screen closes.
 */
export function useReferenceCapture(onCapture) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const unsavedPhotos = useUnsavedPhotos();
  const capturedImageKey = route.params?.capturedImageKey;

  const receiveImage = useEffectEvent(imageKey => {
    navigation.setParams({ capturedImageKey: undefined });
    unsavedPhotos.add(imageKey);
    onCapture(imageKey);
  });
  useEffect(() => {
    if (capturedImageKey) {
      receiveImage(capturedImageKey);
    }
  }, [capturedImageKey]);

  return {
    openCamera(title) {
      Keyboard.dismiss();
      navigation.navigate('Camera', { title, returnRouteKey: route.key });
    },
    async queueImage(imageKey) {
      if (unsavedPhotos.has(imageKey)) {
        await unsavedPhotos.save(imageKey, () =>
          dispatch(queuePhotoUpload(imageKey, null)),
        );
      }
    },
  };
}
