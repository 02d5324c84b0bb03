import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useGetPhotoUrlsQuery } from '../../src/api/photos';
import { useGetVisitReportQuery } from '../../src/api/reports';
import { formatDateTime } from '../../src/domain/formatting';
import { getMarkerOverlay } from '../../src/domain/markerOverlay';
import { formatPhotoPosition } from '../../src/domain/photos';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { getMarkerCount, MarkerLayer, MarkerLegend } from './PhotoMarkers';
import styles from './Photos.module.css';
import { Picture } from './Picture';
import { SegmentedControl } from './SegmentedControl';
import { QueryState, Skeleton } from './States';

const INDEX_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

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
