import { useSelector } from 'react-redux';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsOnline } from '../store/connectivitySlice';
import { Banner } from './Banner';

/** Renders nothing while the phone is online. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="inverse"
      icon="cloud-offline-outline"
      title={t('offline')}
      message={message ?? t('offlineHint')}
    />
  );
}
