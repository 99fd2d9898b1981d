import { Platform } from 'react-native';
import { AndroidQrCamera } from './AndroidQrCamera';
import { IosQrCamera } from './IosQrCamera';

/**
 * `QrCamera` fills its parent and runs while it is mounted. It calls `onReady({ hasTorch,
 * setTorch })` once it runs, `onScan(text)` repeatedly while a code is in view, and `onError`.
 */
export function createNativeScannerAdapters() {
  return { scanner: { QrCamera: Platform.OS === 'ios' ? IosQrCamera : AndroidQrCamera } };
}
