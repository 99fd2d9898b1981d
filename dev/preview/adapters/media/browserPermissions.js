const STORAGE_KEY = 'preview.deniedPermissions';

/**
 * Grants every permission except those named, comma-separated, in the localStorage entry
 * `preview.deniedPermissions`. `openSettings` acts as a user who allows them all and returns.
 */
export function createBrowserPermissions() {
  async function getStatus(name) {
    const deniedNames = localStorage.getItem(STORAGE_KEY)?.split(',') ?? [];
    return deniedNames.includes(name) ? 'denied' : 'granted';
  }

  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    async openSettings() {
      localStorage.removeItem(STORAGE_KEY);
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
