import { useState } from 'react';
import { Icon } from './Icon';
import styles from './Photos.module.css';

const MISSING_PHOTO_LABELS = {
  pending: { label: 'Still uploading', icon: 'cloud-upload-outline' },
  lost: { label: 'Photo missing', icon: 'image-off-outline' },
  failed: { label: 'Couldn’t load the photo', icon: 'image-broken-variant' },
  loading: { label: 'Loading…', icon: 'image-outline' },
};

/** The image at `url`, or its `state`. A `Layer` component draws `markers` over it. */
export function Picture({ url, state, alt, markers, Layer }) {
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
