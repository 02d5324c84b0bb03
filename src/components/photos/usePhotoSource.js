import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useGetPhotoUrlsQuery } from '../../api/photos';
import { getPhotoPath } from '../../domain/filePaths';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/deviceSlice';
import { selectUser } from '../../store/sessionSlice';

// A signed URL is valid for at least an hour.
const URL_MAX_AGE_SECONDS = 1800;

/** Why a photo cannot be shown: `title` fits a thumbnail and `message` explains it. */
export const PHOTO_NOTICES = {
  pending: {
    icon: 'cloud-upload-outline',
    title: 'Not uploaded yet',
    message: 'It appears once the phone that took it has synced.',
  },
  lost: {
    icon: 'image-off-outline',
    title: 'Given up',
    message: 'The rep’s phone could not upload this photo.',
  },
  // The server's 404 does not tell a pending photo from a lost one.
  missing: {
    icon: 'cloud-question-outline',
    title: 'Not uploaded',
    message: 'The phone that took this photo hasn’t sent it.',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'You’re offline',
    message: 'This photo isn’t on this phone. Reconnect to see it.',
  },
  failed: {
    icon: 'image-off-outline',
    title: 'Unavailable',
    message: 'This photo couldn’t be loaded.',
    canRetry: true,
  },
};

/** Returns a function from a photo's id to its path on this phone. */
export function usePhotoPathGetter() {
  const userId = useSelector(state => selectUser(state)?.id);
  return photoId => getPhotoPath(userId, photoId);
}

/** Returns whether a file exists at `path`, or undefined until that is known. */
function useFileExists(path, isOffline) {
  const { files } = useServices();
  const [result, setResult] = useState(null);

  // A reference image can have been downloaded by the time the connection drops.
  useEffect(() => {
    let isCurrent = true;
    files
      .exists(path)
      .catch(error => {
        console.warn(`Checking for the file ${path} failed.`, error);
        return false;
      })
      .then(exists => isCurrent && setResult({ path, exists }));
    return () => {
      isCurrent = false;
    };
  }, [files, path, isOffline]);

  return result?.path === path ? result.exists : undefined;
}

function getRemoteNotice({ state }, error, isOffline) {
  if (state === 'pending' || state === 'lost') {
    return PHOTO_NOTICES[state];
  }
  if (isOffline) {
    return PHOTO_NOTICES.offline;
  }
  if (error) {
    return error.status === 404 ? PHOTO_NOTICES.missing : PHOTO_NOTICES.failed;
  }
  return null;
}

/**
 * Resolves `photo`, `{ id }` or a report's photo with its `state` and `urls`, to the local file or
 * else a signed URL. Returns `{ uri, notice, retry }`; the first two are null while loading.
 */
export function usePhotoSource(photo, { isThumbnail = false } = {}) {
  const { apiUrl, files } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const path = usePhotoPathGetter()(photo.id);
  const isLocal = useFileExists(path, isOffline);
  const skip = isLocal !== false || photo.state !== undefined || isOffline;
  const query = useGetPhotoUrlsQuery(photo.id, {
    skip,
    refetchOnMountOrArgChange: URL_MAX_AGE_SECONDS,
  });

  const source = {
    uri: null,
    notice: null,
    retry: () => !skip && query.refetch(),
  };
  if (isLocal === undefined) {
    return source;
  }
  if (isLocal) {
    return { ...source, uri: files.resolveUri(path) };
  }
  const urls = photo.urls ?? query.currentData;
  if (urls) {
    const urlPath = isThumbnail ? urls.thumbnailUrl : urls.url;
    return { ...source, uri: `${apiUrl}${urlPath}` };
  }
  const error = query.isFetching ? undefined : query.error;
  return { ...source, notice: getRemoteNotice(photo, error, isOffline) };
}
