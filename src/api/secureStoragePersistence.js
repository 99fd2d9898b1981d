/**
 * Returns a Firebase Auth persistence class that keeps the SDK's one entry, the signed-in user with
 * its tokens, in `secureStorage` under `storageKey`.
 *
 * It has the shape of the class that `getReactNativePersistence` returns. That function exists in
 * the SDK's React Native build only, and derives its key from the API key, so that rotating an
 * instance's API key would sign everyone out and leave their tokens in the keychain.
 *
 * The SDK also writes when a request finishes after `deleteApp`; `isClosed` discards that write.
 */
export function createSecureStoragePersistence({ secureStorage, storageKey, isClosed }) {
  return class SecureStoragePersistence {
    static type = 'LOCAL';
    type = 'LOCAL';

    async _isAvailable() {
      return true;
    }

    async _get() {
      const json = await secureStorage.getItem(storageKey);
      return json ? JSON.parse(json) : null;
    }

    async _set(_key, user) {
      if (!isClosed()) {
        await secureStorage.setItem(storageKey, JSON.stringify(user));
      }
    }

    async _remove() {
      if (!isClosed()) {
        await secureStorage.removeItem(storageKey);
      }
    }

    _addListener() {}

    _removeListener() {}
  };
}
