import { LIMITS } from '../limits.js';
import { listAttachments } from './answers.js';

const textEncoder = new TextEncoder();

/** Returns how many rows or attachments `field` may hold. */
export function getMaxItemCount(field) {
  const typeLimit = field.type === 'table' ? LIMITS.tableRowCount : LIMITS.attachmentCount;
  return Math.min(field.maxCount ?? typeLimit, typeLimit);
}

/** Returns an error if `items`, the value of `field`, holds more items than it may; else null. */
export function findItemCountError(field, items) {
  const limit = getMaxItemCount(field);
  const code = field.type === 'table' ? 'tooManyRows' : 'tooManyAttachments';
  return items.length > limit ? { code, params: { limit } } : null;
}

/** Returns an error if `values` holds more attachments than one response may; else null. */
export function findAttachmentTotalError(form, values) {
  return listAttachments(form, values).length > LIMITS.attachmentCount
    ? { code: 'tooManyResponseAttachments', params: { limit: LIMITS.attachmentCount } }
    : null;
}

/** Returns an error if a response of `byteCount` bytes exceeds the size limit; else null. */
export function findResponseSizeError(byteCount) {
  return byteCount > LIMITS.responseBytes
    ? { code: 'responseTooLarge', params: { limit: LIMITS.responseBytes / 1024 } }
    : null;
}

/** Returns the size of `value` as UTF-8 encoded JSON. */
export function measureJsonBytes(value) {
  return textEncoder.encode(JSON.stringify(value)).length;
}
