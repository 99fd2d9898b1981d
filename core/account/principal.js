/**
 * Returns the string under which the data of `principal` is stored. A principal is the identity
 * behind a draft or request: a member, a session guest or the holder of a public token.
 */
export function getPrincipalKey({ type, instanceHost, userId, publicToken }) {
  return [instanceHost, type, type === 'anonymous' ? publicToken : userId].join('|');
}

/** Returns whether both principals are the same identity. `otherPrincipal` may be null. */
export function isSamePrincipal(principal, otherPrincipal) {
  return Boolean(otherPrincipal) && getPrincipalKey(principal) === getPrincipalKey(otherPrincipal);
}
