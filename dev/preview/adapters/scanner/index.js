import { ImageQrCamera } from './ImageQrCamera';

export function createBrowserScannerAdapters() {
  return { scanner: { QrCamera: ImageQrCamera } };
}
