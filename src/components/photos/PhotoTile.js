import { PhotoThumbnail } from '../display/PhotoThumbnail';
import { usePhotoSource } from './usePhotoSource';

/** A PhotoThumbnail of a `photo` that `usePhotoSource` resolves; `isLarge` loads the original. */
export function PhotoTile({ photo, isLarge = false, ...props }) {
  const { uri, notice } = usePhotoSource(photo, { isThumbnail: !isLarge });
  return <PhotoThumbnail {...props} uri={uri} notice={notice} />;
}
