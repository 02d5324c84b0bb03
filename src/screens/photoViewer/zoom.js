/** A zoom is `{ scale, x, y }`: the image is scaled about its center, then moved by `x` and `y`. */
export const NO_ZOOM = { scale: 1, x: 0, y: 0 };

export const MAX_SCALE = 5;

const clampValue = (value, minimum, maximum) =>
  Math.min(Math.max(value, minimum), maximum);

/** Moves `zoom` by `dx` and `dy`, no further than keeps a view of `size` covered. */
export function panZoom({ scale, x, y }, dx, dy, size) {
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + dx, -maxX, maxX),
    y: clampValue(y + dy, -maxY, maxY),
  };
}

/** Scales `zoom` by `factor`, keeping what is under `point`, in view coordinates, in position. */
export function scaleZoom(zoom, factor, point, size) {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const shift = 1 - scale / zoom.scale;
  return panZoom(
    { ...zoom, scale },
    (point.x - size.width / 2 - zoom.x) * shift,
    (point.y - size.height / 2 - zoom.y) * shift,
    size,
  );
}

/** Returns the point of the unzoomed view of `size` that `zoom` shows at `point`. */
export function unzoomPoint({ scale, x, y }, point, { width, height }) {
  return {
    x: (point.x - width / 2 - x) / scale + width / 2,
    y: (point.y - height / 2 - y) / scale + height / 2,
  };
}

/** Returns the `{ left, top, width, height }` of an image that is centered in, and fits, a view. */
export function fitImage(imageSize, viewSize) {
  const scale = Math.min(
    viewSize.width / imageSize.width,
    viewSize.height / imageSize.height,
  );
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  return {
    left: (viewSize.width - width) / 2,
    top: (viewSize.height - height) / 2,
    width,
    height,
  };
}

/** Returns `point` of the unzoomed view as fractions of the image in `frame`. Outside it, they leave 0 to 1. */
export function locateOnImage(point, frame) {
  return {
    x: (point.x - frame.left) / frame.width,
    y: (point.y - frame.top) / frame.height,
  };
}
