import { formatNumber } from '../../src/domain/formatting';
import {
  buildThumbnailMarkers,
  describeBrand,
} from '../../src/domain/markerOverlay';
import { Chip } from './Chip';
import styles from './PhotoMarkers.module.css';

const SYMBOL_RADIUS = 10;
// Markers of about 20 pixels on a photo that fills the viewer.
const RADII_PER_WIDTH = 80;
const RADII_PER_HEIGHT = 58;

/** A marker around the origin: a circle for an own brand, a square for any other. */
function MarkerSymbol({ kind: { letter, isOwnBrand }, transform }) {
  return (
    <g className={isOwnBrand ? styles.own : styles.other} transform={transform}>
      {isOwnBrand ? (
        <circle r={SYMBOL_RADIUS} />
      ) : (
        <rect x="-9" y="-9" width="18" height="18" rx="2" />
      )}
      <text fontSize={letter.length > 1 ? 9 : 12}>{letter}</text>
    </g>
  );
}

/** `markers` with their letters, over an image of `imageSize` with `object-fit: contain`. */
export function MarkerLayer({ markers, imageSize: { width, height } }) {
  const scale =
    Math.max(width / RADII_PER_WIDTH, height / RADII_PER_HEIGHT) /
    SYMBOL_RADIUS;
  return (
    <svg
      aria-hidden
      data-testid="facing-markers"
      className={styles.layer}
      viewBox={`0 0 ${width} ${height}`}
    >
      {markers.map(({ x, y, kind }, index) => (
        <MarkerSymbol
          key={index}
          kind={kind}
          transform={`translate(${x * width} ${y * height}) scale(${scale})`}
        />
      ))}
    </svg>
  );
}

/** `markers` over an image of `imageSize` with `object-fit: cover`. */
export function ThumbnailMarkerLayer({ markers, imageSize }) {
  const { viewBox, strokeWidth, ownPath, otherPath } = buildThumbnailMarkers(
    markers,
    imageSize,
  );
  return (
    <svg
      aria-hidden
      className={styles.layer}
      viewBox={viewBox}
      preserveAspectRatio="xMidYMid slice"
    >
      <path className={styles.other} d={otherPath} style={{ strokeWidth }} />
      <path className={styles.own} d={ownPath} style={{ strokeWidth }} />
    </svg>
  );
}

/** The share, the changes by hand and the legend of `overlay`. */
export function MarkerLegend({ overlay }) {
  return (
    <>
      <div>
        <h3 className={styles.share}>{overlay.title}</h3>
        <p className="secondary">{overlay.details}</p>
      </div>
      {overlay.changes.map((change, index) => (
        <Chip key={index} {...change} />
      ))}
      <ul aria-label="Facings marked on this photo" className={styles.legend}>
        {overlay.legend.map(({ kind, count }) => (
          <li key={kind.productId}>
            <svg aria-hidden viewBox="-11 -11 22 22">
              <MarkerSymbol kind={kind} />
            </svg>
            <div>
              {kind.name}{' '}
              <span className="secondary">{describeBrand(kind)}</span>
            </div>
            <strong>{formatNumber(count)}</strong>
          </li>
        ))}
      </ul>
    </>
  );
}

export const getMarkerCount = photo =>
  photo.overlay?.markers.length ?? photo.markerCount ?? 0;
