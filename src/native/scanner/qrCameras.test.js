import { act, render, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'qrcode';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { AndroidQrCamera } from './AndroidQrCamera';
import { IosQrCamera } from './IosQrCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useObjectOutput: jest.fn(options => ({ options })),
  isScannedCode: object => 'value' in object,
}));

const LINK = 'https://europe-west6-alpina.cloudfunctions.net/api/public/'.padEnd(90, '0123abcd');

const getCameraProps = () => Camera.mock.lastCall[0];

/** Returns RGBA pixels in which the QR code of LINK takes half the width. */
function drawQrPixels(width, height) {
  const { modules } = QRCode.create(LINK);
  const findModuleIndex = position => Math.floor((position / width - 0.25) * 2 * modules.size);
  const pixels = Uint32Array.from({ length: width * height }, (_, index) => {
    const indexes = [Math.floor(index / width), index % width].map(findModuleIndex);
    const isInCode = indexes.every(moduleIndex => moduleIndex >= 0 && moduleIndex < modules.size);
    return isInCode && modules.get(...indexes) ? 0xff000000 : 0xffffffff;
  });
  return { buffer: pixels.buffer, width, height, pixelFormat: 'RGBA' };
}

/** Returns the three react-native-nitro-image Images that one scan creates. */
function createImages() {
  const scaled = { dispose: jest.fn(), toRawPixelDataAsync: jest.fn() };
  const square = {
    dispose: jest.fn(),
    async resizeAsync(width, height) {
      scaled.toRawPixelDataAsync.mockResolvedValue(drawQrPixels(width, height));
      return scaled;
    },
  };
  const cropAsync = jest.fn(async () => square);
  return { snapshot: { width: 1080, height: 2000, dispose: jest.fn(), cropAsync }, square, scaled };
}

function renderCamera(QrCamera) {
  const callbacks = { onScan: jest.fn(), onReady: jest.fn(), onError: jest.fn() };
  const images = createImages();
  const camera = {
    takeSnapshot: jest.fn(async () => images.snapshot),
    controller: { device: { hasTorch: true }, setTorchMode: jest.fn() },
  };
  render(<QrCamera {...callbacks} />);
  getCameraProps().ref.current = camera;
  return { ...callbacks, camera, images };
}

const startPreview = () => act(async () => getCameraProps().onPreviewStarted());

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['iOS', IosQrCamera],
  ['Android', AndroidQrCamera],
])('%s', (_platform, QrCamera) => {
  test('runs the back camera', () => {
    renderCamera(QrCamera);

    expect(getCameraProps()).toMatchObject({ device: 'back', isActive: true });
  });

  test('maps setTorch to the torch mode of the running camera', () => {
    const { camera, onReady } = renderCamera(QrCamera);
    getCameraProps().onStarted();
    const [{ setTorch }] = onReady.mock.lastCall;

    setTorch(true);
    setTorch(false);

    expect(camera.controller.setTorchMode.mock.calls).toEqual([['on'], ['off']]);
  });

  test('reports a camera error', () => {
    const { onError } = renderCamera(QrCamera);
    const error = new Error('No back camera');

    getCameraProps().onError(error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

test('iOS asks for QR codes only', () => {
  renderCamera(IosQrCamera);

  expect(getCameraProps().outputs[0].options.types).toEqual(['qr']);
});

test('iOS reports only codes that have a value', () => {
  const { onScan } = renderCamera(IosQrCamera);

  getCameraProps().outputs[0].options.onObjectsScanned([
    { type: 'qr', value: undefined },
    { type: 'qr', value: LINK },
  ]);

  expect(onScan.mock.calls).toEqual([[LINK]]);
});

test('Android does not create the object output, which only iOS has', () => {
  renderCamera(AndroidQrCamera);

  expect(useObjectOutput).not.toHaveBeenCalled();
});

test('Android decodes the QR code in a snapshot', async () => {
  const { onScan } = renderCamera(AndroidQrCamera);

  await startPreview();

  expect(onScan).toHaveBeenCalledWith(LINK);
});

test('Android crops the centre square by its start and end coordinates', async () => {
  const { images } = renderCamera(AndroidQrCamera);

  await startPreview();

  expect(images.snapshot.cropAsync).toHaveBeenCalledWith(0, 460, 1080, 1540);
});

test('Android frees every bitmap of a scan', async () => {
  const { images } = renderCamera(AndroidQrCamera);

  await startPreview();

  Object.values(images).forEach(image => expect(image.dispose).toHaveBeenCalled());
});

test('Android reports a failed snapshot', async () => {
  const { camera, onError } = renderCamera(AndroidQrCamera);
  const error = new Error('PreviewView is not ready');
  camera.takeSnapshot.mockRejectedValue(error);

  await startPreview();

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});

describe('the Android scan loop', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('waits for the preview', async () => {
    const { camera } = renderCamera(AndroidQrCamera);

    await jest.advanceTimersByTimeAsync(1000);

    expect(camera.takeSnapshot).not.toHaveBeenCalled();
  });

  test('repeats until the camera is unmounted', async () => {
    const { camera } = renderCamera(AndroidQrCamera);
    await startPreview();
    await jest.advanceTimersByTimeAsync(300);

    screen.unmount();
    await jest.advanceTimersByTimeAsync(1000);

    expect(camera.takeSnapshot).toHaveBeenCalledTimes(2);
  });
});
