import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { usePhotoPathGetter } from './usePhotoSource';

function createUnsavedPhotos(files, getPath) {
  const photoIds = new Set();
  let isClosed = false;

  function discard(photoId) {
    photoIds.delete(photoId);
    files
      .remove(getPath(photoId))
      .catch(error => console.warn(`Removing photo ${photoId} failed.`, error));
  }

  const add = photoId => (isClosed ? discard(photoId) : photoIds.add(photoId));

  return {
    add,
    discard,
    has: photoId => photoIds.has(photoId),
    /** Runs `savePhoto`. The file is kept from its start, and is unsaved again if it rejects. */
    async save(photoId, savePhoto) {
      photoIds.delete(photoId);
      try {
        await savePhoto();
      } catch (error) {
        add(photoId);
        throw error;
      }
    },
    open() {
      isClosed = false;
      return () => {
        isClosed = true;
        photoIds.forEach(discard);
      };
    },
  };
}

/** Tracks photo files that no record refers to yet, and removes them when the caller unmounts. */
export function useUnsavedPhotos() {
  const { files } = useServices();
  const getPath = usePhotoPathGetter();
  const [unsavedPhotos] = useState(() => createUnsavedPhotos(files, getPath));
  useEffect(() => unsavedPhotos.open(), [unsavedPhotos]);
  return unsavedPhotos;
}
