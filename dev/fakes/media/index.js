import { createFakePermissions } from './fakePermissions.js';

export function createFakeMediaAdapters() {
  return { permissions: createFakePermissions() };
}
