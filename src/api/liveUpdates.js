import { getRetryDelayMs, SOCKET_BACKOFF } from './backoff';

// The server sends a heartbeat every 25 s.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const SESSION_INVALID_CLOSE_CODE = 4401;
const SERVER_RESTART_CLOSE_CODE = 1012;
// A restart disconnects every phone, and each pulls on its return, so they return over 4 to 8 s.
const RESTART_FAILURE_COUNT = 2;

/**
 * Keeps a WebSocket open while the device is online, until `signal` aborts. Calls `onConnect` after
 * each connection, because changes may have been missed, and `onChange` on each announced change.
 */
export function createLiveUpdates({
  apiUrl,
  createWebSocket,
  sessionToken,
  signal,
  isOnline,
  onConnect,
  onChange,
  onUnauthorized,
}) {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect() {
    disconnect();
    failureCount += 1;
    restartTimer(connect, getRetryDelayMs(failureCount, SOCKET_BACKOFF));
  }

  function handleMessage({ data }) {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    const { type } = JSON.parse(data);
    if (type === 'ready') {
      failureCount = 0;
      onConnect();
    } else if (type === 'changed') {
      onChange();
    }
  }

  function handleClose({ code }) {
    if (code === SESSION_INVALID_CLOSE_CODE) {
      onUnauthorized();
      return;
    }
    if (code === SERVER_RESTART_CLOSE_CODE) {
      failureCount += RESTART_FAILURE_COUNT;
    }
    scheduleReconnect();
  }

  function connect() {
    if (socket || signal.aborted || !isOnline()) {
      return;
    }
    socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ sessionToken }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  signal.addEventListener('abort', disconnect);
  return { connect, disconnect };
}
