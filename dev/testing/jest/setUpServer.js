import { EMULATOR_ENVIRONMENT } from '../../scripts/environment.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

// The Firestore emulator closes the connection after a WebChannel reply without announcing it.
// Unlike a browser, Node does not repeat a request that it has sent on such a connection.
const nodeFetch = global.fetch;
global.fetch = function fetchWithoutKeepAlive(resource, options) {
  const request = new Request(resource, options);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};
