import { useDraftProperty } from '../../hooks/useDraftProperty';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../Banner';

/** Tells the host that the session has expired, until they dismiss it or start another. */
export function ExpiryNotice({ draftId }) {
  const { t } = useTranslation('live');
  const { liveSessions } = useServices();
  if (!useDraftProperty('hasExpiryNotice')) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('ended.expired.title')}
      message={t('ended.expired.hostHint')}
      action={{
        label: t('common:close'),
        onPress: () => liveSessions.dismissExpiryNotice(draftId),
      }}
    />
  );
}
