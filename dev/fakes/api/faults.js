import { CanceledError } from 'axios';
import { createNetworkError } from '../offlineTransport';

function waitForRelease(release, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new CanceledError()));
    release.then(resolve);
  });
}

/**
 * Scripted faults. Each applies to the next `count` requests whose "METHOD /path" matches
 * `pattern`, a RegExp.
 */
export function createFaults() {
  let faults = [];
  const addFault = (pattern, count, apply) =>
    faults.push({ pattern, count, apply });

  const replyWith = (pattern, reply, count = 1) =>
    addFault(pattern, count, async () => reply);

  const controls = {
    replyWith,
    fail: (pattern, count) => replyWith(pattern, { status: 500 }, count),
    refuse: (pattern, { status = 422, code = 'refused', message }, count) =>
      replyWith(pattern, { status, data: { code, message } }, count),

    /** Applies the request, then fails it as a network error. */
    dropReply: (pattern, count = 1) =>
      addFault(pattern, count, async (config, handleRequest) => {
        await handleRequest();
        throw createNetworkError(config);
      }),

    /** Holds the next request until the returned function is called. */
    delay(pattern) {
      let releaseRequest;
      const release = new Promise(resolve => {
        releaseRequest = resolve;
      });
      addFault(pattern, 1, async (config, handleRequest) => {
        await waitForRelease(release, config.signal);
        return handleRequest();
      });
      return releaseRequest;
    },

    clearFaults() {
      faults = [];
    },
  };

  function applyFault(requestLine, config, handleRequest) {
    const fault = faults.find(
      ({ pattern, count }) => count > 0 && pattern.test(requestLine),
    );
    if (!fault) {
      return handleRequest();
    }
    fault.count -= 1;
    return fault.apply(config, handleRequest);
  }

  return { controls, applyFault };
}
