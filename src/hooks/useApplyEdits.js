import { useCallback } from 'react';
import { showToast } from '../components';
import { useDraftEditor } from './useDraftEditor';
import { useErrorText } from './useErrorText';
import { useSignatureGuard } from './useSignatureGuard';

/**
 * Returns `applyEdits(edits)` for the user's edits. It resolves to whether they were applied, and
 * tells the user why if they were refused.
 */
export function useApplyEdits() {
  const editor = useDraftEditor();
  const getErrorText = useErrorText();
  const confirmSignedEdits = useSignatureGuard();

  return useCallback(
    async edits => {
      // Without a question there is no `await`, so a keystroke is applied within its event.
      const confirmation = confirmSignedEdits(edits);
      if (confirmation && !(await confirmation)) {
        return false;
      }
      const refusal = editor.applyEdits(edits);
      if (refusal) {
        showToast({ tone: 'warning', message: getErrorText(refusal) });
      }
      return !refusal;
    },
    [editor, confirmSignedEdits, getErrorText],
  );
}
