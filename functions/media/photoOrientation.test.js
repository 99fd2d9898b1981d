import sharp from 'sharp';
import { buildForm } from '../../dev/testing/formBuilders.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createMediaClient } from '../../dev/testing/serverUploads.js';
import { loadImages } from '../reports/pdf/images.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('regression 14: a JPEG with EXIF orientation 6 is upright for the PDF', async () => {
  const content = await sharp({
    create: { width: 80, height: 60, channels: 3, background: 'gray' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const file = await createMediaClient(server, await server.createMember()).uploadFile({ content });
  const photo = { ...file, id: 'photo1', width: 60, height: 80 };

  const images = await loadImages(server.context, buildForm([{ id: 'photos', type: 'photo' }]), {
    photos: [photo],
  });

  expect(await sharp(images.get(photo).jpeg).metadata()).toMatchObject({
    width: 60,
    height: 80,
  });
});
