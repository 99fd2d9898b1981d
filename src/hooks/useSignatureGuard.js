import { useCallback } from 'react';
import { useConfirm } from '../components';
import { listAffectedSignatures } from '../controllers/formFill/listAffectedSignatures';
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
  return useCallback(
    edits => {
      const signatures = listAffectedSignatures(editor, edits);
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
    [confirm, editor, t],
  );
}
