import { z } from 'zod';
import { annotationsSchema } from './annotations.js';
import { MEDIA_RULES } from './mediaFormats.js';
import { MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from './waveform.js';

export const MAX_CAPTION_LENGTH = 300;

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const captionSchema = z.string().max(MAX_CAPTION_LENGTH).optional();
const pixelCountSchema = z.int().min(1).max(100000);

const signingSchema = z.strictObject({
  signerId: z.string().max(200),
  signerName: z.string().max(200),
  signedAt: z.iso.datetime(),
  contentHash: sha256Schema,
});

function createDurationSchema(fieldType) {
  return z.int().min(0).max(MEDIA_RULES[fieldType].maxDurationMs);
}

function createAttachmentListType(fieldType, properties) {
  const { mimes, maxBytes } = MEDIA_RULES[fieldType];
  return {
    itemSchema: z.strictObject({
      mime: z.enum(mimes),
      bytes: z.int().min(1).max(maxBytes),
      sha256: sha256Schema,
      remoteKey: sha256Schema.optional(),
      // Relative to the documents directory, whose absolute path changes with an iOS app update.
      localUri: z
        .string()
        .regex(/^([\w-]+\/)+[0-9a-f]{64}\.\w+$/)
        .optional(),
      status: z.enum(['pending', 'uploaded', 'failed']).optional(),
      ...properties,
    }),
    format: attachments => String(attachments.length),
  };
}

export const mediaValueTypes = {
  photo: createAttachmentListType('photo', {
    width: pixelCountSchema,
    height: pixelCountSchema,
    caption: captionSchema,
    annotations: annotationsSchema.optional(),
  }),
  video: createAttachmentListType('video', {
    durationMs: createDurationSchema('video'),
    caption: captionSchema,
  }),
  voice: createAttachmentListType('voice', {
    durationMs: createDurationSchema('voice'),
    waveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).max(WAVEFORM_BAR_COUNT),
  }),
  signature: createAttachmentListType('signature', {
    width: pixelCountSchema,
    height: pixelCountSchema,
    signing: signingSchema,
  }),
};
