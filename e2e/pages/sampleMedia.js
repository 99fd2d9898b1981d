import sharp from 'sharp';

const WALL_COLORS = ['#E7E0D2', '#D5DDE3', '#DDE3D5', '#E9DAD3'];

function drawRoom(index) {
  const windowX = 30 + (index % 50) * 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="${WALL_COLORS[index % WALL_COLORS.length]}"/>
    <path d="M340 0H400V260L340 225Z" fill="#000" opacity=".09"/>
    <path d="M0 225H340L400 260V300H0Z" fill="#B08A5F"/>
    <path d="M0 222H340L400 257" fill="none" stroke="#FAFAF7" stroke-width="8"/>
    <path d="M0 248H372M0 274H400" stroke="#96724A"/>
    <g transform="translate(${windowX} 45)" stroke="#FAFAF7" stroke-width="7">
      <rect width="110" height="115" fill="#B9D8EE"/><path d="M55 0V115"/>
    </g>
    <path d="M236 70l9 22-7 14 14 19-3 20 11 17M252 125l17 5" fill="none" stroke="#5B5248" stroke-width="1.6"/>
    <rect x="290" y="190" width="18" height="18" rx="3" fill="#FAFAF7"/>
  </svg>`;
}

/** Returns a JPEG of a room for a file chooser. Each `index` below 100 gives another picture. */
export async function createSamplePhoto(index = 0, { width = 1200, orientation = 1 } = {}) {
  const buffer = await sharp(Buffer.from(drawRoom(index)))
    .resize(width)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: `room-${index}.jpg`, mimeType: 'image/jpeg', buffer };
}

export function createSamplePhotos(count, firstIndex = 0) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => createSamplePhoto(firstIndex + index)),
  );
}

async function recordImage({ svg, durationMs }) {
  const image = Object.assign(new Image(), {
    src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const intervalId = setInterval(
    () => canvas.getContext('2d').drawImage(image, 0, 0, 640, 480),
    100,
  );
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
  const { data } = await new Promise(resolve => {
    recorder.ondataavailable = resolve;
    recorder.onstart = () => setTimeout(() => recorder.stop(), durationMs);
    recorder.start();
  });
  clearInterval(intervalId);
  return [...new Uint8Array(await data.arrayBuffer())];
}

/** Returns a short MP4, which the browser of `phone` encodes, for a file chooser. */
export async function createSampleVideo({ page }) {
  const bytes = await page.evaluate(recordImage, { svg: drawRoom(1), durationMs: 2500 });
  return { name: 'room.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
}
