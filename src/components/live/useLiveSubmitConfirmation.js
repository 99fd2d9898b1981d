import { useTranslation } from 'react-i18next';
import { useConfirm } from '../ConfirmProvider';
import { useEndWarning } from './useEndWarning';

/** Returns a function that resolves to whether to submit. It asks only if entries could be lost. */
export function useLiveSubmitConfirmation(draftId) {
  const { t } = useTranslation('live', { keyPrefix: 'submitWarning' });
  const confirm = useConfirm();
  const getEndWarning = useEndWarning(draftId);

  return async function confirmLiveSubmit() {
    const warning = getEndWarning();
    if (!warning) {
      return true;
    }
    return confirm({
      title: t('title'),
      message: warning,
      confirmLabel: t('confirm'),
      cancelLabel: t('wait'),
      isDestructive: true,
    });
  };
}
