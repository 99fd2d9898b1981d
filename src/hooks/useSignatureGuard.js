import { useCallback, useEffect, useMemo } from 'react';
import { useConfirm } from '../components';
import { listAffectedSignatures } from '../controllers/formFill/listAffectedSignatures';
import { createTypingTracker } from '../controllers/formFill/typingTracker';
import { joinNames } from '../i18n/joinNames';
import { useDraftEditor } from './useDraftEditor';
import { useTranslation } from './useTranslation';

/**
 * Returns `confirmSignedEdits(edits)`. It returns null if `edits` affect no signature, so that the
 * caller can apply them synchronously; otherwise it asks, and returns a promise of the answer.
 */
export function useSignatureGuard() {
  const { t } = useTranslation('review');
  const editor = useDraftEditor();
  const confirm = useConfirm();
  const typing = useMemo(() => createTypingTracker(editor.form), [editor]);
  useEffect(() => editor.onEdits(typing.recordEdits), [editor, typing]);

  return useCallback(
    edits => {
      // The check hashes all signed answers. A text's first keystroke has already passed it.
      const signatures = typing.isContinuation(edits) ? [] : listAffectedSignatures(editor, edits);
      if (signatures.length === 0) {
        return null;
      }
      const names = new Set(signatures.map(({ attachment }) => attachment.signing.signerName));
      return confirm({
        title: t('signature.editTitle'),
        message: t('signature.editMessage', { names: joinNames([...names], t) }),
        confirmLabel: t('signature.editConfirm'),
      });
    },
    [confirm, editor, t, typing],
  );
}
