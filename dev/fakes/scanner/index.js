import { useEffect, useEffectEvent } from 'react';

function createFakeScanner() {
  let mountedCamera = null;
  let isTorchOn = false;

  async function setTorch(isOn) {
    isTorchOn = isOn;
  }

  function QrCamera({ onScan, onReady, onError }) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => {
      reportReady({ hasTorch: true, setTorch });
    }, []);

    useEffect(() => {
      mountedCamera = { onScan, onError };
      return () => {
        mountedCamera = null;
      };
    });
    return null;
  }

  return {
    QrCamera,
    showCode: text => mountedCamera.onScan(text),
    failCamera: () => mountedCamera.onError(new Error('The camera is in use')),
    isCameraRunning: () => mountedCamera !== null,
    isTorchOn: () => isTorchOn,
  };
}

export function createFakeScannerAdapters() {
  return { scanner: createFakeScanner() };
}
