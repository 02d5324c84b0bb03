import { zPullReply, zPushReply, zVisitRecord } from './generated/schemas';

const SYNC_TIMEOUT_MS = 90_000;

export function fetchChanges(client, since) {
  return client.request({
    url: '/sync',
    params: { since },
    schema: zPullReply,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}

export function pushChanges(client, items, sentAt) {
  return client.request({
    method: 'post',
    url: '/sync/push',
    data: { items, sentAt },
    schema: zPushReply.refine(({ results }) => results.length === items.length),
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}

export function sendSubmission(client, visitId, submission, sentAt) {
  return client.request({
    method: 'post',
    url: `/visits/${visitId}/submit`,
    data: { ...submission, sentAt },
    schema: zVisitRecord,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}
