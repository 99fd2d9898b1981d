import { createPermissions } from './permissions';

export function createNativeMediaAdapters() {
  return { permissions: createPermissions() };
}
