import { useRef } from 'react';
import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import { BackCamera } from './BackCamera';

// A new array would make useObjectOutput reconfigure the camera on every render.
const SCANNED_TYPES = ['qr'];

/** Scans with AVFoundation's metadata output. */
export function IosQrCamera({ onScan, onReady, onError }) {
  const cameraRef = useRef(null);
  const output = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(object => isScannedCode(object) && object.value)
        .forEach(code => onScan(code.value)),
  });
  return (
    <BackCamera cameraRef={cameraRef} outputs={[output]} onReady={onReady} onError={onError} />
  );
}
