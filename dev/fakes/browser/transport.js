import axios from 'axios';
import { createNetworkError, offlineTransport } from '../offlineTransport';

const sendXhr = axios.getAdapter('xhr');

/** The browser's XHR and WebSocket, cut off while `state` is offline. */
export function createTransport(state) {
  let connection = new AbortController();
  state.subscribe(({ isOnline }) => {
    if (isOnline === false) {
      connection.abort();
      connection = new AbortController();
    }
  });

  const onlineTransport = {
    async httpAdapter(config) {
      const offlineSignal = connection.signal;
      const signal = AbortSignal.any(
        [offlineSignal, config.signal].filter(Boolean),
      );
      try {
        return await sendXhr({ ...config, signal });
      } catch (error) {
        throw offlineSignal.aborted ? createNetworkError(config) : error;
      }
    },
    createWebSocket(url) {
      const socket = new WebSocket(url);
      connection.signal.addEventListener('abort', () => socket.close());
      return socket;
    },
  };
  const selectTransport = () =>
    state.getValues().isOnline ? onlineTransport : offlineTransport;

  // The position control uses it to list the signed-in user's stores.
  function recordAuthorization(authorization) {
    if (authorization && authorization !== state.getValues().authorization) {
      state.update({ authorization });
    }
  }

  return {
    httpAdapter(config) {
      recordAuthorization(config.headers.get('Authorization'));
      return selectTransport().httpAdapter(config);
    },
    createWebSocket: url => selectTransport().createWebSocket(url),
  };
}
