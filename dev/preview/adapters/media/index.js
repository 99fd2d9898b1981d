import { createBrowserPermissions } from './browserPermissions';

export function createBrowserMediaAdapters() {
  return { permissions: createBrowserPermissions() };
}
