const ACCOUNT_KEY = 'account';

const getInstanceKey = host => `instance:${host}`;

// Connecting and signing in again rewrites both kinds of entry.
function ignoreCorruptEntry(error) {
  if (error instanceof SyntaxError) {
    return null;
  }
  throw error;
}

/** Stores who is signed in and the known instances. Tokens are in the keychain, never here. */
export function createAccountStorage(storage) {
  return {
    readAccount: () => storage.getItem(ACCOUNT_KEY).catch(ignoreCorruptEntry),
    writeAccount: ({ instanceHost, member }) =>
      storage.setItem(ACCOUNT_KEY, { schemaVersion: 1, instanceHost, member }),
    removeAccount: () => storage.removeItems([ACCOUNT_KEY]),
    readInstance: host => storage.getItem(getInstanceKey(host)).catch(ignoreCorruptEntry),
    writeInstance: instance => storage.setItem(getInstanceKey(instance.host), instance),
  };
}
