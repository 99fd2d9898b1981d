import { parseInstanceAddress } from '../account/index.js';

// The path before `/api` is empty on a deployed instance and holds the project on an emulator.
const WEB_LINK =
  /^https?:\/\/([\w.:-]+)(?:\/[\w-]+)*\/api\/(public|join)\/([\w-]{1,128})\/?(?:[?#].*)?$/i;
const APP_LINK = /^constata:\/\/open\/([\w.:-]+)\/(public|join)\/([\w-]{1,128})\/?(?:[?#].*)?$/i;

/** Returns the web link of a public form. `baseUrl` is the instance's API base URL. */
export function buildPublicFormLink({ baseUrl, publicToken }) {
  return `${baseUrl}/public/${publicToken}`;
}

/** Returns the web link of a live session. `baseUrl` is the instance's API base URL. */
export function buildSessionLink({ baseUrl, code }) {
  return `${baseUrl}/join/${code}`;
}

/** Returns the `constata://` link that opens `target`, a result of `parseLink`, in the app. */
export function buildAppLink(target) {
  const path = target.type === 'session' ? `join/${target.code}` : `public/${target.publicToken}`;
  return `constata://open/${target.instanceHost}/${path}`;
}

/**
 * Parses a web link or an app link. Returns `{ type: 'publicForm', instanceHost, publicToken }`,
 * `{ type: 'session', instanceHost, code }`, or null when `text` is neither.
 */
export function parseLink(text) {
  const match = WEB_LINK.exec(text.trim()) ?? APP_LINK.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, address, resource, key] = match;
  const { isValid, host: instanceHost } = parseInstanceAddress(address);
  if (!isValid) {
    return null;
  }
  return resource.toLowerCase() === 'join'
    ? { type: 'session', instanceHost, code: key.toUpperCase() }
    : { type: 'publicForm', instanceHost, publicToken: key };
}
