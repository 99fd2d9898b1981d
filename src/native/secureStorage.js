import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const USERNAME = 'constata';
const WRITE_OPTIONS = {
  // iOS: readable by an upload that continues on a locked phone, and never restored to another.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  // Android: encrypted with a Keystore key, without a biometric prompt.
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** A keychain service holds one value, so each `key` is a service of its own. */
export function createSecureStorage() {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    setItem: (key, value) =>
      setGenericPassword(USERNAME, value, { ...WRITE_OPTIONS, service: key }),
    removeItem: key => resetGenericPassword({ service: key }),
  };
}
