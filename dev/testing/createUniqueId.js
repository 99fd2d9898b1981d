import { randomUUID } from 'node:crypto';

export function createUniqueId(prefix) {
  return `${prefix}-${randomUUID().slice(-12)}`;
}
