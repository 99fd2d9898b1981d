const HOST_PATTERN = '[a-z0-9](?:[a-z0-9.-]{0,251}[a-z0-9])?(?::\\d{1,5})?';
const KEY_PATTERN = '[\\w-]{1,128}';
const SUFFIX_PATTERN = '/?(?:[?#].*)?';

// The path before `/api` is empty on a deployed instance and holds the project on an emulator.
const WEB_LINK = new RegExp(
  `^https?://(${HOST_PATTERN})(?:/[\\w-]+)*/api/(public|join)/(${KEY_PATTERN})${SUFFIX_PATTERN}$`,
  'i',
);
const APP_LINK = new RegExp(
  `^constata://open/(${HOST_PATTERN})/(public|join)/(${KEY_PATTERN})${SUFFIX_PATTERN}$`,
  'i',
);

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
  const trimmedText = text.trim();
  const match = WEB_LINK.exec(trimmedText) ?? APP_LINK.exec(trimmedText);
  if (!match) {
    return null;
  }
  const [, host, resource, key] = match;
  const instanceHost = host.toLowerCase();
  return resource.toLowerCase() === 'join'
    ? { type: 'session', instanceHost, code: key.toUpperCase() }
    : { type: 'publicForm', instanceHost, publicToken: key };
}
