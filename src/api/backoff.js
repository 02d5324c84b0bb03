export const QUEUE_BACKOFF = {
  minimumMs: 30_000,
  maximumMs: 15 * 60_000,
  jitterRatio: 0.2,
};
// All of a server's sockets close at the same moment, so their delays vary more.
export const SOCKET_BACKOFF = {
  minimumMs: 1000,
  maximumMs: 60_000,
  jitterRatio: 1,
};

/** Returns a delay that doubles with each of `failureCount` failures, with jitter, within the bounds. */
export function getRetryDelayMs(
  failureCount,
  { minimumMs, maximumMs, jitterRatio },
) {
  const baseDelayMs = Math.min(
    minimumMs * 2 ** (failureCount - 1),
    maximumMs / (1 + jitterRatio),
  );
  return baseDelayMs * (1 + jitterRatio * Math.random());
}
