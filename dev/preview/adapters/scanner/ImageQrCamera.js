import { useEffect, useEffectEvent, useState } from 'react';
import { decodeQrPixels } from '../../../../src/native/scanner/decodeQrPixels';

const SCAN_INTERVAL_MS = 250;

function readPixels(image) {
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0, width, height);
  return { buffer: context.getImageData(0, 0, width, height).data.buffer, width, height };
}

/** Shows a chosen image in place of the camera and reads it with the decoder used on Android. */
export function ImageQrCamera({ onScan, onReady, onError }) {
  const [imageUrl, setImageUrl] = useState(null);
  const [decodedText, setDecodedText] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const reportReady = useEffectEvent(onReady);
  const reportScan = useEffectEvent(() => decodedText && onScan(decodedText));

  useEffect(() => {
    reportReady({ hasTorch: true, setTorch: async isOn => setIsTorchOn(isOn) });
    const intervalId = setInterval(() => reportScan(), SCAN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function showFile(event) {
    const [file] = event.target.files;
    setImageUrl(file ? URL.createObjectURL(file) : null);
  }

  return (
    <div style={isTorchOn ? { ...styles.scene, ...styles.litScene } : styles.scene}>
      {imageUrl && (
        <img
          alt=""
          src={imageUrl}
          style={styles.image}
          onLoad={event => setDecodedText(decodeQrPixels(readPixels(event.target)))}
          onError={() => onError(new Error('The chosen file is not an image'))}
        />
      )}
      {!imageUrl && <span style={styles.prompt}>Choose a QR image</span>}
      <input
        type="file"
        accept="image/*"
        aria-label="QR image"
        style={styles.input}
        onChange={showFile}
      />
    </div>
  );
}

const styles = {
  scene: {
    position: 'absolute',
    inset: 0,
    display: 'grid',
    placeItems: 'center',
    background: '#3C434D',
  },
  litScene: { background: '#8D949E' },
  image: { width: '52%' },
  prompt: { color: 'white', font: '14px Inter-Medium', textDecoration: 'underline' },
  input: { position: 'absolute', width: '70%', height: '40%', opacity: 0, cursor: 'pointer' },
};
