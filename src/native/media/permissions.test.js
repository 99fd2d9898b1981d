import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function createPermissionsOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPermissions();
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the iOS check result %s is the status %s', async (result, expectedStatus) => {
  checkMultiple.mockResolvedValue({ 'ios.permission.CAMERA': result });

  expect(await createPermissionsOn('ios').checkPermission('camera')).toBe(expectedStatus);
});

test('the coarse location alone counts as granted on Android', async () => {
  requestMultiple.mockImplementation(async names =>
    Object.fromEntries(names.map(name => [name, name.includes('COARSE') ? 'granted' : 'denied'])),
  );

  expect(await createPermissionsOn('android').requestPermission('location')).toBe('granted');
});

describe('after a refusal on Android', () => {
  let permissions;
  beforeEach(async () => {
    checkMultiple.mockResolvedValue({ 'android.permission.CAMERA': 'denied' });
    requestMultiple.mockResolvedValue({ 'android.permission.CAMERA': 'blocked' });
    permissions = createPermissionsOn('android');
    await permissions.requestPermission('camera');
  });

  test('a check reports the denial', async () => {
    expect(await permissions.checkPermission('camera')).toBe('denied');
  });

  test('a visit to Settings makes the permission requestable again', async () => {
    await permissions.openSettings();

    expect(await permissions.checkPermission('camera')).toBe('undetermined');
  });
});
