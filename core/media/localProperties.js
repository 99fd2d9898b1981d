import { listAttachments } from '../forms/answers.js';
import { applyEdits } from '../forms/edits.js';

/** Returns `attachment` without the properties that only mean something on the capturing device. */
export function omitLocalProperties({ localUri, status, ...attachment }) {
  return attachment;
}

/** Returns the edit that replaces the attachment at `fieldPath` with `attachment`. */
export function createAttachmentEdit(fieldPath, { id, ...attachment }) {
  return { fieldPath, value: attachment };
}

export function omitLocalPropertiesFromValues(form, values) {
  const edits = listAttachments(form, values).map(({ fieldPath, attachment }) =>
    createAttachmentEdit(fieldPath, omitLocalProperties(attachment)),
  );
  return applyEdits(form, values, edits);
}

/** Returns `attachment` as the other participants receive it, or null until it is uploaded. */
export function getSharedAttachment(attachment) {
  return attachment.remoteKey ? omitLocalProperties(attachment) : null;
}

/** Returns `sharedAttachment` with the local file of `localAttachment`, if it has the same content. */
export function mergeSharedAttachment(localAttachment, sharedAttachment) {
  const attachment = omitLocalProperties(sharedAttachment);
  return localAttachment?.localUri && localAttachment.sha256 === attachment.sha256
    ? { ...attachment, localUri: localAttachment.localUri, status: 'uploaded' }
    : attachment;
}
