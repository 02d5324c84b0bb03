import { describeMarkedPhoto } from '../../domain/markerOverlay';
import { PhotoThumbnail } from '../display/PhotoThumbnail';
import { usePhotoSource } from './usePhotoSource';

/** A PhotoThumbnail of a `photo` that `usePhotoSource` resolves; `isLarge` loads the original. */
export function PhotoTile({ photo, label, isLarge = false, ...props }) {
  const { uri, notice } = usePhotoSource(photo, { isThumbnail: !isLarge });
  const markers = photo.overlay?.markers;
  return (
    <PhotoThumbnail
      {...props}
      label={describeMarkedPhoto(label, markers?.length)}
      markers={markers}
      uri={uri}
      notice={notice}
    />
  );
}
