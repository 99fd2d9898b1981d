import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackCamera } from './BackCamera';
import { decodeQrPixels } from './decodeQrPixels';

const DECODED_SIZE_PX = 400;
// Decoding blocks the JavaScript thread; the pause keeps the buttons responsive.
const SCAN_PAUSE_MS = 250;

/** Decodes the centre square of the preview, where the Scanner draws its frame. */
async function scanPreview(camera) {
  const snapshot = await camera.takeSnapshot();
  let square, scaledSquare;
  try {
    const size = Math.min(snapshot.width, snapshot.height);
    const left = Math.floor((snapshot.width - size) / 2);
    const top = Math.floor((snapshot.height - size) / 2);
    square = await snapshot.cropAsync(left, top, left + size, top + size);
    scaledSquare = await square.resizeAsync(DECODED_SIZE_PX, DECODED_SIZE_PX);
    return decodeQrPixels(await scaledSquare.toRawPixelDataAsync());
  } finally {
    // An image shares its source's bitmap when the size is unchanged, so none is freed earlier.
    [snapshot, square, scaledSquare].forEach(image => image?.dispose());
  }
}

/** Scans snapshots of the preview: VisionCamera's own Android scanner needs Google's ML Kit. */
export function AndroidQrCamera({ onScan, onReady, onError }) {
  const cameraRef = useRef(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isScanning = isPreviewRunning;

    async function scanUntilStopped() {
      while (isScanning) {
        const text = await scanPreview(cameraRef.current);
        if (isScanning && text) {
          reportScan(text);
        }
        await new Promise(resolve => setTimeout(resolve, SCAN_PAUSE_MS));
      }
    }

    scanUntilStopped().catch(error => isScanning && reportError(error));
    return () => {
      isScanning = false;
    };
  }, [isPreviewRunning]);

  return (
    <BackCamera
      cameraRef={cameraRef}
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onReady={onReady}
      onError={onError}
    />
  );
}
