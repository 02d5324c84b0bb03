/** Returns `value` out of `max` as 0 to 100; a null `value` or a `max` of 0 gives 0. */
export function toProgressPercent(value, max) {
  return value > 0 && max > 0 ? Math.min(100, (value / max) * 100) : 0;
}

/** Returns the accessibility props of a progress indicator; native values must be integers. */
export function getProgressProps(label, percent) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  };
}
