import { useCallback } from 'react';
import { showToast } from '../components';
import { useDraftEditor } from './useDraftEditor';
import { useErrorText } from './useErrorText';

/**
 * Returns `applyEdits(edits)` for the user's edits. It resolves to whether they were applied, and
 * tells the user why if they were refused.
 */
export function useApplyEdits() {
  const editor = useDraftEditor();
  const getErrorText = useErrorText();

  return useCallback(
    async edits => {
      const refusal = editor.applyEdits(edits);
      if (refusal) {
        showToast({ tone: 'warning', message: getErrorText(refusal) });
      }
      return !refusal;
    },
    [editor, getErrorText],
  );
}
