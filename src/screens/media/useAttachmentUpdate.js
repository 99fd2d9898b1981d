import { createAttachmentEdit } from '@constata/core';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';

/** Returns a function that applies `changes` to the attachment at `attachmentPath`, if it exists. */
export function useAttachmentUpdate() {
  const editor = useDraftEditor();
  const applyEdits = useApplyEdits();

  return function updateAttachment(attachmentPath, changes) {
    const attachment = editor.getValue(attachmentPath);
    if (attachment) {
      applyEdits([createAttachmentEdit(attachmentPath, { ...attachment, ...changes })]);
    }
  };
}
