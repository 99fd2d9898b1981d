/** Grants each permission at its first request, unless a test has called `setStatus`. */
export function createFakePermissions() {
  const statusesByName = new Map();
  const requestedNames = [];
  let settingsOpenCount = 0;

  return {
    checkPermission: async name => statusesByName.get(name) ?? 'undetermined',
    async requestPermission(name) {
      requestedNames.push(name);
      statusesByName.set(name, statusesByName.get(name) ?? 'granted');
      return statusesByName.get(name);
    },
    async openSettings() {
      settingsOpenCount += 1;
    },

    setStatus: (name, status) => statusesByName.set(name, status),
    getRequestedNames: () => [...requestedNames],
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
