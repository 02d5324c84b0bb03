const JITTER_RATIO = 0.2;

export const QUEUE_BACKOFF = { minimumMs: 30_000, maximumMs: 15 * 60_000 };
export const SOCKET_BACKOFF = { minimumMs: 1000, maximumMs: 60_000 };

/** Returns a delay that doubles with each of `failureCount` failures, with jitter, within the bounds. */
export function getRetryDelayMs(failureCount, { minimumMs, maximumMs }) {
  const baseDelayMs = Math.min(
    minimumMs * 2 ** (failureCount - 1),
    maximumMs / (1 + JITTER_RATIO),
  );
  return baseDelayMs * (1 + JITTER_RATIO * Math.random());
}
