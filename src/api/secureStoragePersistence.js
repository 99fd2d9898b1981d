/**
 * Returns `{ persistence, restoreUser }`. `persistence` is a Firebase Auth persistence class that
 * keeps the SDK's one entry, the signed-in user with its tokens, in `secureStorage` under
 * `storageKey`.
 *
 * It has the shape of the class that `getReactNativePersistence` returns. That function exists in
 * the SDK's React Native build only, and derives its key from the API key, so that rotating an
 * instance's API key would sign everyone out and leave their tokens in the keychain.
 *
 * While it initialises, the SDK verifies a stored user over the network and deletes it after any
 * error reply, a 503 included. So the entry reads as empty until `restoreUser()`, which reports it
 * as a storage change: the SDK adopts that user without a request.
 *
 * The SDK also writes when a request finishes after `deleteApp`; `isClosed` discards that write.
 */
export function createSecureStoragePersistence({ secureStorage, storageKey, isClosed }) {
  let isInitializing = true;
  let reportStorageChange;
  const isAccessible = () => !isInitializing && !isClosed();

  class SecureStoragePersistence {
    static type = 'LOCAL';
    type = 'LOCAL';

    async _isAvailable() {
      return true;
    }

    async _get() {
      const json = isAccessible() && (await secureStorage.getItem(storageKey));
      return json ? JSON.parse(json) : null;
    }

    async _set(_key, user) {
      if (isAccessible()) {
        await secureStorage.setItem(storageKey, JSON.stringify(user));
      }
    }

    async _remove() {
      if (isAccessible()) {
        await secureStorage.removeItem(storageKey);
      }
    }

    _addListener(_key, listener) {
      reportStorageChange = listener;
    }

    _removeListener() {}
  }

  async function restoreUser() {
    isInitializing = false;
    await reportStorageChange?.();
  }

  return { persistence: SecureStoragePersistence, restoreUser };
}
