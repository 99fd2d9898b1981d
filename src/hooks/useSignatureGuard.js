import {
  applyEdits,
  getSignableFields,
  isEditWellFormed,
  isValueFilled,
  listSignatures,
} from '@constata/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components';
import { useDraftEditor } from './useDraftEditor';

/** Returns the signatures that are valid now and would be outdated or hidden after `edits`. */
function listAffectedSignatures({ form, getValue, getValues }, edits) {
  // Runs on every keystroke, so an unsigned form must not reach the hashing.
  const canBeSigned = getSignableFields(form).some(field => isValueFilled(getValue(field.id)));
  if (!canBeSigned || !edits.every(edit => isEditWellFormed(form, edit))) {
    return [];
  }
  const listValidSignatures = values =>
    listSignatures(form, values).filter(signature => !signature.isOutdated);
  const signatures = listValidSignatures(getValues());
  const nextSignatures =
    signatures.length > 0 ? listValidSignatures(applyEdits(form, getValues(), edits)) : [];
  const unaffectedPaths = [...nextSignatures, ...edits].map(({ fieldPath }) => fieldPath);
  return signatures.filter(({ fieldPath }) => !unaffectedPaths.includes(fieldPath));
}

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
        message: t('signature.editMessage', { names: [...names].join(', ') }),
        confirmLabel: t('signature.editConfirm'),
      });
    },
    [confirm, editor, t],
  );
}
