import { createErrorReply, matchRoute } from './createFakeRouter.js';

const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Wi-Fi login</title>';

function throwNetworkError() {
  throw new TypeError('Network request failed');
}

/** Each fault receives `send`, which delivers the request to its server. */
const FAULTS = {
  droppedRequest: throwNetworkError,
  droppedReply: send => send().then(throwNetworkError),
  noReply: () => new Promise(() => {}),
  rateLimited: () => createErrorReply(429, 'rateLimited'),
  unavailable: () => new Response('Service Unavailable', { status: 503 }),
  captivePortal: () =>
    new Response(CAPTIVE_PORTAL_HTML, { headers: { 'content-type': 'text/html' } }),
};

export const NETWORK_FAULT_NAMES = Object.keys(FAULTS);

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

/** A `fetch` that passes each `Request` to `handleRequest`, unless offline or given a fault. */
export function createFakeNetwork({ handleRequest, connectivity }) {
  let injections = [];

  function takeFault(request) {
    const injection = injections.find(
      ({ route, count }) => count > 0 && (!route || matchRoute(route, request)),
    );
    if (!injection) {
      return null;
    }
    injection.count -= 1;
    return FAULTS[injection.faultName];
  }

  return {
    async fetch(url, { signal, ...options } = {}) {
      signal?.throwIfAborted();
      if (!connectivity.isOnline()) {
        throwNetworkError();
      }
      const request = new Request(url, options);
      const send = async () => handleRequest(request);
      const applyFault = takeFault(request);
      return Promise.race([applyFault ? applyFault(send) : send(), rejectOnAbort(signal)]);
    },

    /** Applies `faultName` to the next `count` requests that match `route` (default: any). */
    injectFault(faultName, { route, count = 1 } = {}) {
      if (!NETWORK_FAULT_NAMES.includes(faultName)) {
        throw new RangeError(`faultName "${faultName}" is not one of ${NETWORK_FAULT_NAMES}`);
      }
      injections.push({ faultName, route, count });
    },

    clearFaults() {
      injections = [];
    },
  };
}
