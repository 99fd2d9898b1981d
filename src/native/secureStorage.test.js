import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const secureStorage = createSecureStorage();

test('setItem stores the value under its key, for this device only', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('constata', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('getItem returns the password of the service', async () => {
  getGenericPassword.mockImplementation(async ({ service }) => ({ password: `${service} value` }));

  expect(await secureStorage.getItem('tokens')).toBe('tokens value');
});

test('getItem returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

test('removeItem resets only the service of its key', async () => {
  await secureStorage.removeItem('tokens');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'tokens' });
});
