import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectivitySlice';
import { selectSubmission } from '../store/submissionsSlice';
import { selectUploadProgress } from '../store/uploadsSlice';
import { useTranslation } from './useTranslation';

/**
 * Returns `{ status, message?, uploadPercent? }` for `draft`. `status` is `editing`, `sending`,
 * `offline`, `retrying`, `storageFull`, `refused` or `sent`; `message` explains it to the user.
 */
export function useDeliveryStatus(draft) {
  const { t } = useTranslation('formList');
  const { phase, hasStorageFailure } = useSelector(state => selectSubmission(state, draft.id));
  const upload = useSelector(state => selectUploadProgress(state, draft.id));
  const isOnline = useSelector(selectIsOnline);

  if (phase === 'sent') {
    return { status: 'sent' };
  }
  if (draft.status === 'editing') {
    return { status: 'editing' };
  }
  if (draft.status === 'refused') {
    return { status: 'refused', message: t([`refusals.${draft.failureCode}`, 'refusals.unknown']) };
  }
  if (!isOnline) {
    return { status: 'offline', message: t('delivery.offline') };
  }
  if (hasStorageFailure) {
    return { status: 'storageFull', message: t('delivery.storageFull') };
  }
  if (phase === 'waiting') {
    return { status: 'retrying', message: t('delivery.retrying') };
  }
  if (!upload) {
    return { status: 'sending', message: t('delivery.keepOpen') };
  }
  const { uploadedCount, totalCount, fraction } = upload;
  return {
    status: 'sending',
    message: t('media:uploadProgress', { uploadedCount, count: totalCount }),
    uploadPercent: fraction * 100,
  };
}
