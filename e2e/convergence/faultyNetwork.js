import axios from 'axios';
import {
  createNetworkError,
  offlineTransport,
} from '../../dev/fakes/offlineTransport';

const FAULT_PROBABILITY = 0.2;
const MAXIMUM_REQUEST_COUNT = 200_000;
const LOGIN_PAGE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Sign in to the store’s Wi-Fi</body></html>',
};

const sendFetch = axios.getAdapter('fetch');
const waitForever = () => new Promise(() => {});

function truncateUpload(config, random) {
  const data = new FormData();
  for (const [name, value] of config.data) {
    if (typeof value === 'string') {
      data.append(name, value);
    } else {
      const size = random.drawInteger(0, value.size - 1);
      data.append(name, value.slice(0, size, value.type), value.name);
    }
  }
  return { ...config, data };
}

/** Returns each fault as a function from `{ config, crashApp }` to the reply that the app gets. */
function createFaults({ random, countEvent }, sendRequest) {
  // One delay in five can outlast a request's timeout, so that the retry overtakes the request.
  const waitForDelay = () =>
    new Promise(resolve =>
      setTimeout(
        resolve,
        random.drawInteger(1, random.drawBoolean(0.2) ? 240 : 15) * 1000,
      ),
    );
  const sendAndDiscardReply = config =>
    Promise.allSettled([sendRequest(config)]);

  return {
    async droppedRequest({ config }) {
      countEvent('droppedRequest');
      throw createNetworkError(config);
    },
    async droppedReply({ config }) {
      await sendRequest(config);
      countEvent('droppedReply');
      throw createNetworkError(config);
    },
    async unansweredRequest({ config }) {
      await sendRequest(config);
      countEvent('unansweredRequest');
      return waitForever();
    },
    async delayedRequest({ config }) {
      await waitForDelay();
      countEvent('delayedRequest');
      return sendRequest(config);
    },
    async delayedReply({ config }) {
      const reply = await sendRequest(config);
      await waitForDelay();
      countEvent('delayedReply');
      return reply;
    },
    concurrentDuplicate({ config }) {
      countEvent('concurrentDuplicate');
      sendAndDiscardReply(config);
      return sendRequest(config);
    },
    lateDuplicate({ config }) {
      waitForDelay().then(() => {
        countEvent('lateDuplicate');
        return sendAndDiscardReply(config);
      });
      return sendRequest(config);
    },
    async truncatedUpload({ config }) {
      const reply = await sendRequest(truncateUpload(config, random));
      countEvent('truncatedUpload');
      return reply;
    },
    async truncatedReply({ config }) {
      const reply = await sendRequest(config);
      countEvent('truncatedReply');
      return { ...reply, data: reply.data.slice(0, reply.data.length / 2) };
    },
    async loginPage({ config }) {
      countEvent('loginPage');
      return { ...LOGIN_PAGE, config };
    },
    crashDuringRequest({ config, crashApp }) {
      const reply = sendRequest(config);
      crashApp('crashDuringRequest');
      return reply;
    },
  };
}

/** Rejects when the app aborts the request. The request itself may still reach the server. */
function waitForAbort(config) {
  return new Promise((_resolve, reject) =>
    config.signal.addEventListener('abort', () =>
      reject(createNetworkError(config)),
    ),
  );
}

/**
 * The network between all phones and the server. Its mode is one of:
 * - 'faulty': a share of the requests meets a fault
 * - 'down': nothing gets through, while the phones believe that they are online
 * - 'httpOnly': requests get through, and WebSockets do not
 */
export function createFaultyNetwork(context) {
  const { random, activity } = context;
  const sockets = new Set();
  let mode = 'httpOnly';
  let requestCount = 0;

  function sendRequest(config) {
    requestCount += 1;
    if (requestCount > MAXIMUM_REQUEST_COUNT) {
      throw new Error(`The run exceeded ${MAXIMUM_REQUEST_COUNT} requests.`);
    }
    // The adapter changes the headers, which a duplicate shares.
    const headers = config.headers.concat();
    return activity.trackWork(
      sendFetch({ ...config, headers, signal: undefined }),
    );
  }

  const { truncatedUpload, ...generalFaults } = createFaults(
    context,
    sendRequest,
  );
  const drawFault = ({ data }) =>
    data instanceof FormData && random.drawBoolean(0.25)
      ? truncatedUpload
      : random.drawItem(Object.values(generalFaults));

  return {
    getRequestCount: () => requestCount,

    setMode(newMode) {
      mode = newMode;
      sockets.forEach(socket => socket.close());
    },

    /** Returns the `transport` service of one app process. */
    createTransport({ isOnline, crashApp }) {
      return {
        httpAdapter(config) {
          if (mode === 'down' || !isOnline()) {
            return offlineTransport.httpAdapter(config);
          }
          // A sign-in is awaited, and simulated time stands still meanwhile.
          const hasFault =
            mode === 'faulty' &&
            !config.url.startsWith('/auth/') &&
            random.drawBoolean(FAULT_PROBABILITY);
          const reply = hasFault
            ? drawFault(config)({ config, crashApp })
            : sendRequest(config);
          return Promise.race([reply, waitForAbort(config)]);
        },
        createWebSocket(url) {
          if (mode !== 'faulty' || !isOnline()) {
            return offlineTransport.createWebSocket(url);
          }
          const socket = new WebSocket(url);
          sockets.add(socket);
          socket.addEventListener('close', () => sockets.delete(socket));
          return socket;
        },
      };
    },
  };
}
