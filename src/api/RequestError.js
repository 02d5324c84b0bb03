import { zErrorReply } from './generated/schemas';

const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];
const PAYLOAD_TOO_LARGE = 413;

const UNREACHABLE_MESSAGE =
  'Can’t reach Aislemark. Check your connection and try again.';
const SERVER_FAILURE_MESSAGE =
  'Something went wrong on the server. Try again in a moment.';

/**
 * A failed request, whose `message` can be shown to the user. `kind` is one of:
 * - 'unreachable': no usable reply, so other requests would fail too
 * - 'server': the server failed on this request
 * - 'unauthorized': the session has ended
 * - 'refused': the server will never accept this request
 */
export class RequestError extends Error {
  constructor(kind, message, { status = null, code = null, cause } = {}) {
    super(message, { cause });
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

export function createUnreachableError(cause) {
  return new RequestError('unreachable', UNREACHABLE_MESSAGE, { cause });
}

/** Classifies a reply whose status is not 2xx. */
export function createReplyError({ status, data }) {
  // A body in another format comes from a proxy or a Wi-Fi login page, not from our server.
  const reply = zErrorReply.safeParse(data).data;
  const details = { status, code: reply?.code };
  if (TRANSIENT_STATUSES.includes(status)) {
    const message = reply?.message ?? UNREACHABLE_MESSAGE;
    return new RequestError('unreachable', message, details);
  }
  if (status >= 500) {
    return new RequestError('server', SERVER_FAILURE_MESSAGE, details);
  }
  if (reply) {
    const kind = status === 401 ? 'unauthorized' : 'refused';
    return new RequestError(kind, reply.message, details);
  }
  return status === PAYLOAD_TOO_LARGE
    ? new RequestError('refused', 'This is too large to upload.', details)
    : new RequestError('unreachable', UNREACHABLE_MESSAGE, details);
}
