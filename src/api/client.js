import axios from 'axios';
import { createReplyError, createUnreachableError } from './RequestError';

const DEFAULT_TIMEOUT_MS = 30_000;
const NO_CONTENT = 204;

/** Sends a request that ends after `timeoutMs`, or when one of `parentSignals` aborts. */
async function sendWithTimeout(http, config, timeoutMs, parentSignals) {
  // axios's own timeout does not fire on Android when the server accepts and never answers.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  parentSignals.forEach(signal =>
    signal.addEventListener('abort', abortRequest),
  );
  if (parentSignals.some(signal => signal.aborted)) {
    abortRequest();
  }
  try {
    return await http.request({ ...config, signal: controller.signal });
  } catch (error) {
    throw axios.isAxiosError(error) ? createUnreachableError(error) : error;
  } finally {
    clearTimeout(timer);
    parentSignals.forEach(signal =>
      signal.removeEventListener('abort', abortRequest),
    );
  }
}

function parseReply(response, schema) {
  const result = schema
    ? schema.safeParse(response.data)
    : { success: response.status === NO_CONTENT, data: null };
  if (!result.success) {
    // A Wi-Fi login page answers 200 with HTML.
    throw createUnreachableError(result.error);
  }
  return result.data;
}

/**
 * Returns an HTTP client that is bound to one session, or to none without `sessionToken`.
 * Aborting `signal` ends its requests, and a 401 calls `onUnauthorized`.
 */
export function createApiClient({
  apiUrl,
  httpAdapter,
  sessionToken,
  signal,
  onUnauthorized,
}) {
  const headers = sessionToken
    ? { Authorization: `Bearer ${sessionToken}` }
    : {};
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    headers,
    validateStatus: null,
  });

  return {
    headers,
    getUrl: (path, params) => http.getUri({ url: path, params }),

    /**
     * Sends an axios request and returns the reply as `schema` parses it. Without `schema`, the
     * reply must be 204. Rejects with a RequestError.
     */
    async request({ schema, timeoutMs = DEFAULT_TIMEOUT_MS, ...config }) {
      const signals = [signal, config.signal].filter(Boolean);
      const response = await sendWithTimeout(http, config, timeoutMs, signals);
      if (response.status < 300) {
        return parseReply(response, schema);
      }
      const error = createReplyError(response);
      if (error.kind === 'unauthorized') {
        onUnauthorized?.();
      }
      throw error;
    },
  };
}

/** Returns the request fields of a multipart POST. React Native needs the explicit type. */
export function createMultipartRequest(url, fields) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) {
      data.append(name, value);
    }
  }
  return {
    method: 'post',
    url,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
  };
}
