import { AxiosError } from 'axios';

const ABNORMAL_CLOSURE = 1006;

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** A WebSocket whose connection attempt fails. */
class UnreachableWebSocket extends EventTarget {
  readyState = 0;

  constructor() {
    super();
    Promise.resolve().then(() => {
      this.readyState = 3;
      this.emitEvent('error');
      this.emitEvent('close', { code: ABNORMAL_CLOSURE });
    });
  }

  emitEvent(type, fields) {
    const event = Object.assign(new Event(type), fields);
    this[`on${type}`]?.(event);
    this.dispatchEvent(event);
  }

  send() {
    throw new Error('The WebSocket is not open.');
  }

  close() {}
}

/** The transport of a phone that cannot reach the server. */
export const offlineTransport = {
  httpAdapter: config => Promise.reject(createNetworkError(config)),
  createWebSocket: () => new UnreachableWebSocket(),
};
