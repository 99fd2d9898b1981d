import { buildForm } from '../../dev/testing/formBuilders.js';
import { LIMITS, isEditWellFormed } from '../index.js';

const FORM = buildForm([{ id: 'photos', type: 'photo' }]);
const SHA256 = 'a'.repeat(64);
const PHOTO = { mime: 'image/jpeg', bytes: 100, sha256: SHA256, width: 4, height: 3 };

const isPhotoWellFormed = overrides =>
  isEditWellFormed(FORM, { fieldPath: 'photos.a', value: { ...PHOTO, ...overrides } });

test('a photo with a relative localUri is well-formed', () => {
  expect(isPhotoWellFormed({ localUri: `media/drafts/draft-1/${SHA256}.jpg` })).toBe(true);
});

test.each([
  ['an absolute localUri', { localUri: `/var/mobile/${SHA256}.jpg` }],
  ['a localUri that leaves its directory', { localUri: `media/../${SHA256}.jpg` }],
  ['a remoteKey that is a path', { remoteKey: '../responses/draft-1' }],
  ['a format that can hold scripts', { mime: 'image/svg+xml' }],
  ['too many bytes', { bytes: LIMITS.photoBytes + 1 }],
  ['an unknown property', { url: 'https://example.test' }],
])('a photo with %s is malformed', (_description, overrides) => {
  expect(isPhotoWellFormed(overrides)).toBe(false);
});
