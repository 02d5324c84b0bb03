// A photo is a report photo of the API with a `label`, and optionally a `caption` and the
// `referenceImageKeys` of what it should look like. One with facing markers has their `overlay`, or
// their `markerCount` and its `visit`.
import { useState } from 'react';
import { formatNumber } from '../../src/domain/formatting';
import { getMarkerCount, ThumbnailMarkerLayer } from './PhotoMarkers';
import styles from './Photos.module.css';
import { PhotoViewer } from './PhotoViewer';
import { Picture } from './Picture';

/** With `isCompact` it fits a table row, and only screen readers get its label. */
export function PhotoThumbnail({ photo, isCompact = false, onClick }) {
  const markerCount = getMarkerCount(photo);
  return (
    <button
      type="button"
      className={isCompact ? styles.compactThumbnail : styles.thumbnail}
      onClick={onClick}
    >
      <Picture
        url={photo.urls?.thumbnailUrl}
        state={photo.state}
        alt=""
        markers={photo.overlay?.markers}
        Layer={ThumbnailMarkerLayer}
      />
      <span className={isCompact ? 'visually-hidden' : styles.label}>
        {photo.label}
      </span>
      {photo.caption && <span className="secondary">{photo.caption}</span>}
      {markerCount > 0 && (
        <span className={styles.badge}>{formatNumber(markerCount)} marked</span>
      )}
    </button>
  );
}

/** Thumbnails that open the viewer. */
export function PhotoGrid({ photos, renderDetails }) {
  const [photoId, setPhotoId] = useState(null);
  return (
    <>
      <div className={styles.grid}>
        {photos.map(photo => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            onClick={() => setPhotoId(photo.id)}
          />
        ))}
      </div>
      <PhotoViewer
        photos={photos}
        photoId={photoId}
        onSelect={setPhotoId}
        onClose={() => setPhotoId(null)}
        renderDetails={renderDetails}
      />
    </>
  );
}
