import {
  zPhotoIds,
  zPullReply,
  zPushReply,
  zVisitRecord,
} from './generated/schemas';

const SYNC_TIMEOUT_MS = 90_000;
const MAXIMUM_PHOTO_ID_COUNT = 1000;

/** Returns whether the server refused the phone's cursor or epoch, and applied nothing. */
export function isStaleSyncStateError(error) {
  return ['sync_epoch_changed', 'invalid_cursor'].includes(error.code);
}

export function fetchChanges(client, since, syncEpoch) {
  return client.request({
    url: '/sync',
    params: { since, syncEpoch },
    schema: zPullReply,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}

export function pushChanges(client, items, { sentAt, syncEpoch }) {
  return client.request({
    method: 'post',
    url: '/sync/push',
    params: { syncEpoch },
    data: { items, sentAt },
    schema: zPushReply.refine(({ results }) => results.length === items.length),
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}

export function sendSubmission(
  client,
  visitId,
  submission,
  { sentAt, syncEpoch },
) {
  return client.request({
    method: 'post',
    url: `/visits/${visitId}/submit`,
    params: { syncEpoch },
    data: { ...submission, sentAt },
    schema: zVisitRecord,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}

export function sendVisitRecovery(client, visitId, recovery) {
  return client.request({
    method: 'post',
    url: `/visits/${visitId}/recover`,
    data: recovery,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}

/** Returns those of `photoIds` that the server lacks. */
export async function fetchMissingPhotoIds(client, photoIds) {
  const missingIds = [];
  for (
    let start = 0;
    start < photoIds.length;
    start += MAXIMUM_PHOTO_ID_COUNT
  ) {
    const reply = await client.request({
      method: 'post',
      url: '/sync/missing-photos',
      data: { photoIds: photoIds.slice(start, start + MAXIMUM_PHOTO_ID_COUNT) },
      schema: zPhotoIds,
    });
    missingIds.push(...reply.photoIds);
  }
  return missingIds;
}
