import { showToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns a handler that logs a failed write of the draft and tells the user. */
export function useStorageErrorHandler() {
  const { t } = useTranslation('formFill');
  const { logger } = useServices().adapters;
  return error => {
    logger.logError(error);
    showToast({ tone: 'error', message: t('storageFailure') });
  };
}
