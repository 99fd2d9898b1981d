import jsQR from 'jsqr';

/** Returns the text of the QR code in the RGBA pixels of `buffer`, or null. */
export function decodeQrPixels({ buffer, width, height }) {
  // Constata's codes are dark on light; trying the inverse too would double the time.
  const code = jsQR(new Uint8ClampedArray(buffer), width, height, {
    inversionAttempts: 'dontInvert',
  });
  return code?.data || null;
}
