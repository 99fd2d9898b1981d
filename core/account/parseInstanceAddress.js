const MAX_HOST_NAME_LENGTH = 253;
const MAX_PORT = 65535;
const HTTPS_PORT = 443;
// Mail clients and messengers insert zero-width spaces into long addresses.
const WHITESPACE_PATTERN = /[\s\u200b]/g;
const ADDRESS_PATTERN = /^(?:https?:\/\/)?([a-z0-9.-]+?)\.?(?::(\d{1,5}))?(?:[/?#].*)?$/;
const LABEL_PATTERN = /^[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;

function isValidHostName(hostName) {
  return (
    hostName.length <= MAX_HOST_NAME_LENGTH &&
    hostName.split('.').every(label => LABEL_PATTERN.test(label))
  );
}

/**
 * Extracts the host, with its port unless that is 443, from an address as people type or paste it.
 * Returns `{ isValid: true, host }` or `{ isValid: false }`. An address with user information
 * (`a.ch@b.ch`) is invalid, because it disguises the host that would receive the request.
 */
export function parseInstanceAddress(text) {
  const match = ADDRESS_PATTERN.exec(text.replace(WHITESPACE_PATTERN, '').toLowerCase());
  if (!match) {
    return { isValid: false };
  }
  const hostName = match[1];
  const port = Number(match[2] ?? HTTPS_PORT);
  if (!isValidHostName(hostName) || port < 1 || port > MAX_PORT) {
    return { isValid: false };
  }
  return { isValid: true, host: port === HTTPS_PORT ? hostName : `${hostName}:${port}` };
}
