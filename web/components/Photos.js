// A photo is a report photo of the API with a `label`, and optionally a `caption` and the
// `referenceImageKeys` of what it should look like. One with facing markers has their `overlay`, or
// their `markerCount` and its `visit`.
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useGetPhotoUrlsQuery } from '../../src/api/photos';
import { useGetVisitReportQuery } from '../../src/api/reports';
import { formatDateTime, formatNumber } from '../../src/domain/formatting';
import { getMarkerOverlay } from '../../src/domain/markerOverlay';
import { formatPhotoPosition } from '../../src/domain/photos';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import {
  MarkerLayer,
  MarkerLegend,
  ThumbnailMarkerLayer,
} from './PhotoMarkers';
import styles from './Photos.module.css';
import { SegmentedControl } from './SegmentedControl';
import { QueryState, Skeleton } from './States';

const MISSING_PHOTO_LABELS = {
  pending: { label: 'Still uploading', icon: 'cloud-upload-outline' },
  lost: { label: 'Photo missing', icon: 'image-off-outline' },
  failed: { label: 'Couldn’t load the photo', icon: 'image-broken-variant' },
  loading: { label: 'Loading…', icon: 'image-outline' },
};
const INDEX_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

const getMarkerCount = photo =>
  photo.overlay?.markers.length ?? photo.markerCount ?? 0;

/** The image at `url`, or its `state`. A `Layer` component draws `markers` over it. */
function Picture({ url, state, alt, markers, Layer }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const [imageSize, setImageSize] = useState(null);
  if (url && url !== failedUrl) {
    return (
      <span className={styles.picture}>
        <img
          src={url}
          alt={alt}
          loading="lazy"
          onLoad={({ target }) =>
            setImageSize({
              width: target.naturalWidth,
              height: target.naturalHeight,
            })
          }
          onError={() => setFailedUrl(url)}
        />
        {markers && imageSize && (
          <Layer markers={markers} imageSize={imageSize} />
        )}
      </span>
    );
  }
  const { label, icon } = MISSING_PHOTO_LABELS[url ? 'failed' : state];
  return (
    <span className={styles.placeholder}>
      <Icon name={icon} size={24} />
      {label}
    </span>
  );
}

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

function ReferenceImages({ imageKeys }) {
  const [imageKey, setImageKey] = useState(imageKeys[0]);
  const { currentData, isError } = useGetPhotoUrlsQuery(imageKey, {
    refetchOnMountOrArgChange: true,
  });
  const options = imageKeys.map((value, index) => ({
    value,
    label: index + 1,
  }));
  return (
    <figure>
      <Picture
        url={currentData?.url}
        state={isError ? 'failed' : 'loading'}
        alt="Reference image"
      />
      <figcaption>
        Reference
        {options.length > 1 && (
          <SegmentedControl
            label="Reference image"
            options={options}
            value={imageKey}
            onChange={setImageKey}
          />
        )}
      </figcaption>
    </figure>
  );
}

/** `photo` above its stamp, and beside the legend of its markers. */
function PhotoFigure({ photo }) {
  const [areMarkersShown, setAreMarkersShown] = useState(true);
  const needsDocument = photo.markerCount > 0;
  const query = useGetVisitReportQuery(
    needsDocument ? photo.visit.id : skipToken,
  );
  const overlay = query.currentData
    ? getMarkerOverlay(query.currentData.document, photo)
    : photo.overlay;

  return (
    <>
      <figure>
        <Picture
          url={photo.urls?.url}
          state={photo.state}
          alt={photo.label}
          markers={areMarkersShown && overlay?.markers}
          Layer={MarkerLayer}
        />
        <figcaption>
          <Icon name="clock-outline" size={16} />
          {formatDateTime(photo.takenAt)}
          <Icon name="map-marker-outline" size={16} />
          {formatPhotoPosition(photo)}
        </figcaption>
      </figure>
      {getMarkerCount(photo) > 0 && (
        <section aria-label="Facing markers" className={styles.markerPanel}>
          {overlay ? (
            <>
              <MarkerLegend overlay={overlay} />
              <Button
                icon={areMarkersShown ? 'eye-off-outline' : 'eye-outline'}
                onClick={() => setAreMarkersShown(!areMarkersShown)}
              >
                {areMarkersShown ? 'Hide markers' : 'Show markers'}
              </Button>
            </>
          ) : (
            <QueryState query={query} skeleton={<Skeleton />}>
              {() => (
                <p className="secondary">The rep has removed the markers.</p>
              )}
            </QueryState>
          )}
        </section>
      )}
    </>
  );
}

/** Shows the photo `photoId` of `photos`. `renderDetails(photo)` adds to the footer. */
export function PhotoViewer({
  photos,
  photoId,
  onSelect,
  onClose,
  renderDetails,
}) {
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) {
    return null;
  }
  const moveBy = step => onSelect(photos.at((index + step) % photos.length).id);

  function moveOnArrowKey({ key, target, currentTarget: dialog }) {
    if (key in INDEX_STEPS) {
      // The controls of a figure or legend leave with their photo, and would take the focus with them.
      if (target.closest('figure, section')) {
        dialog.querySelector('button').focus();
      }
      moveBy(INDEX_STEPS[key]);
    }
  }

  return (
    <Dialog
      isWide
      title={photo.label}
      onClose={onClose}
      onKeyDown={moveOnArrowKey}
      actions={
        <>
          <div className={styles.details}>{renderDetails?.(photo)}</div>
          {photos.length > 1 && (
            <>
              <span className="secondary">
                {index + 1} of {photos.length}
              </span>
              <Button icon="arrow-left" onClick={() => moveBy(-1)}>
                Previous
              </Button>
              <Button icon="arrow-right" onClick={() => moveBy(1)}>
                Next
              </Button>
            </>
          )}
        </>
      }
    >
      <div className={styles.comparison}>
        <PhotoFigure key={photo.id} photo={photo} />
        {photo.referenceImageKeys?.length > 0 && (
          <ReferenceImages
            key={photo.id}
            imageKeys={photo.referenceImageKeys}
          />
        )}
      </div>
    </Dialog>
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
