/** A zoom is `{ scale, x, y }`: the image is scaled about its center, then moved by `x` and `y`. */
export const NO_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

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
