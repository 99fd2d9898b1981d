import { getAnnotationPaths, listAttachments } from '@constata/core';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { getUploadBlobId } from '../../media/uploadStore.js';

// 360 dpi at the printed size. At under a third of a photo's edge, libjpeg decodes at half size.
const LONG_EDGE_PIXELS = 800;
const JPEG_QUALITY = 72;
const PARALLEL_IMAGE_COUNT = 6;
const IMAGE_FIELD_TYPES = ['photo', 'signature'];

function buildAnnotationLayer(attachment, { width, height }) {
  const paths = getAnnotationPaths(attachment).map(
    ({ pathData, stroke, strokeWidth }) =>
      `<path d="${pathData}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${attachment.width} ${attachment.height}" preserveAspectRatio="none"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  return { input: Buffer.from(svg) };
}

async function convertToJpeg(bytes, attachment) {
  const { data, info } = await sharp(bytes, { failOn: 'none', autoOrient: true })
    .resize(LONG_EDGE_PIXELS, LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const layers = attachment.annotations?.length ? [buildAnnotationLayer(attachment, info)] : [];
  const jpeg = await sharp(data, { raw: info })
    .composite(layers)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { jpeg, width: info.width, height: info.height };
}

/**
 * Returns a Map from each photo and signature attachment in `values` to `{ jpeg, width, height }`:
 * upright, reduced and with its annotations. A file that cannot be decoded maps to null, so that it
 * does not cost everyone the report.
 */
export async function loadImages({ blobStore, logError }, form, values) {
  const entries = listAttachments(form, values).filter(({ field }) =>
    IMAGE_FIELD_TYPES.includes(field.type),
  );
  async function loadImage({ attachment }) {
    const bytes = await blobStore.readBlob(getUploadBlobId(attachment.remoteKey));
    try {
      return [attachment, await convertToJpeg(bytes, attachment)];
    } catch (error) {
      logError(new Error(`Upload ${attachment.remoteKey} cannot be decoded`, { cause: error }));
      return [attachment, null];
    }
  }
  return new Map(await pLimit(PARALLEL_IMAGE_COUNT).map(entries, loadImage));
}
