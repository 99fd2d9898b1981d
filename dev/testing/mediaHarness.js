import { resolveFieldPath } from '@constata/core';

/**
 * Captures a fake photo or video, attaches it at `fieldPath` (which ends at a new attachment id)
 * and returns the attachment. `overrides` replaces properties of the picked file.
 */
export async function attachCapture({ services, adapters }, editor, fieldPath, overrides = {}) {
  const { type } = resolveFieldPath(editor.form, fieldPath).field;
  adapters.mediaPicker.setNextResult([overrides]);
  const [capture] = await adapters.mediaPicker.pickMedia({ mediaType: type });
  const value = await services.media.importCapture(editor.draftId, type, capture);
  editor.applyEdits([{ fieldPath, value }]);
  return editor.getValue(fieldPath);
}
