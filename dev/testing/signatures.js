import { calculateContentHash } from '@constata/core';

/** Returns the value of an edit that signs `values` at `signaturePath`. It has no image file. */
export function buildSignature(form, values, signaturePath, signerName = 'Luca Rossi') {
  return {
    sortIndex: 0,
    mime: 'image/png',
    bytes: 100,
    sha256: '5'.repeat(64),
    width: 450,
    height: 180,
    signing: {
      signerId: 'member-1',
      signerName,
      signedAt: '2027-01-08T09:30:00.000Z',
      contentHash: calculateContentHash(form, values, signaturePath),
    },
  };
}
