import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { useConfirm } from '../ConfirmProvider';
import { showToast } from '../Toast';
import { useEndWarning } from './useEndWarning';

/**
 * Returns a function that resolves to whether to submit. It asks only if entries could be lost, and
 * declines if a participant changes the validated values meanwhile.
 */
export function useLiveSubmitConfirmation(draftId) {
  const { t } = useTranslation('live', { keyPrefix: 'submitWarning' });
  const confirm = useConfirm();
  const editor = useDraftEditor();
  const getEndWarning = useEndWarning(draftId);

  function confirmWarning(message) {
    const labels = { title: t('title'), confirmLabel: t('confirm'), cancelLabel: t('wait') };
    return confirm({ ...labels, message, isDestructive: true });
  }

  return async function confirmLiveSubmit() {
    let hasRemoteEdits = false;
    const unsubscribe = editor.onEdits(({ origin }) => {
      hasRemoteEdits ||= origin === 'remote';
    });
    const warning = await getEndWarning();
    const isConfirmed = !warning || (await confirmWarning(warning));
    unsubscribe();
    if (isConfirmed && hasRemoteEdits) {
      showToast({ tone: 'warning', message: t('changed') });
    }
    return isConfirmed && !hasRemoteEdits;
  };
}
