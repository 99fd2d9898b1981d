const SHA256 = 'a'.repeat(64);

export const REMOTE_KEY = 'b'.repeat(64);
export const LOCAL_PROPERTIES = { localUri: `media/${SHA256}.jpg`, status: 'uploaded' };

/** Returns the edit value of a photo that has not been uploaded. */
export function buildPhoto(overrides) {
  const file = { mime: 'image/jpeg', bytes: 100, sha256: SHA256, width: 4, height: 3 };
  return { sortIndex: 0, ...file, ...overrides };
}

/** Returns the edit value of an uploaded signature by `signerId`. */
export function buildUploadedSignature(signerId) {
  const signedAt = '2027-01-08T09:00:00.000Z';
  return buildPhoto({
    mime: 'image/png',
    remoteKey: REMOTE_KEY,
    signing: { signerId, signerName: signerId, signedAt, contentHash: SHA256 },
  });
}
