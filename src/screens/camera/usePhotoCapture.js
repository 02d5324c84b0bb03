import { useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { showSaveFailure, showToast } from '../../components';
import { usePhotoPathGetter } from '../../components/photos/usePhotoSource';
import { useUnsavedPhotos } from '../../components/photos/useUnsavedPhotos';
import { useServices } from '../../services/ServicesContext';

/** Takes a photo with `cameraRef` and holds it for review. `onSave({ id, takenAt })` keeps it. */
export function usePhotoCapture(onSave) {
  const { clock, files } = useServices();
  const getPath = usePhotoPathGetter();
  const unsavedPhotos = useUnsavedPhotos();
  const cameraRef = useRef(null);
  const [photo, setPhoto] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  async function takePhoto() {
    const id = uuid.v4();
    const takenAt = clock.now().toISOString();
    setIsBusy(true);
    try {
      await cameraRef.current.capturePhoto(getPath(id));
      unsavedPhotos.add(id);
      setPhoto({ id, takenAt });
    } catch (error) {
      console.warn(`Capturing photo ${id} failed.`, error);
      unsavedPhotos.discard(id);
      showToast({
        tone: 'danger',
        title: 'The photo wasn’t saved',
        message: 'Try again. If it keeps failing, free up storage.',
      });
    }
    setIsBusy(false);
  }

  function retakePhoto() {
    unsavedPhotos.discard(photo.id);
    setPhoto(null);
  }

  // Stays busy after a success, so that the photo cannot be retaken while the screen closes.
  async function savePhoto() {
    setIsBusy(true);
    try {
      await unsavedPhotos.save(photo.id, () => onSave(photo));
    } catch (error) {
      showSaveFailure(error);
      setIsBusy(false);
    }
  }

  return {
    cameraRef,
    photoUri: photo && files.resolveUri(getPath(photo.id)),
    isBusy,
    takePhoto,
    retakePhoto,
    savePhoto,
  };
}
