import { parseLink } from '@constata/core';

const ROUTE_NAMES = { publicForm: 'PublicForm', session: 'JoinSession' };

/** Returns the `{ name, params }` of the screen that the link `text` opens, or null. */
export function findLinkRoute(text) {
  const target = parseLink(text);
  if (!target) {
    return null;
  }
  const { type, ...params } = target;
  return { name: ROUTE_NAMES[type], params };
}
