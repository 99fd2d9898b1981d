import { useSelector } from 'react-redux';
import { EmptyState } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsOnline } from '../../store/connectivitySlice';

/** Says that the phone is offline, or else that the instance did not answer. */
export function LoadFailure({ onRetry }) {
  const { t } = useTranslation('sent');
  return useSelector(selectIsOnline) ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('failed.title')}
      hint={t('failed.hint')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('offline.title')}
      hint={t('offline.hint')}
    />
  );
}
