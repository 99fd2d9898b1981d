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
