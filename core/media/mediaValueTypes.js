import { z } from 'zod';

const attachmentListType = {
  itemSchema: z.looseObject({}),
  format: attachments => String(attachments.length),
};

export const mediaValueTypes = {
  photo: attachmentListType,
  video: attachmentListType,
  voice: attachmentListType,
  signature: attachmentListType,
};
