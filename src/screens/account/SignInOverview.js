import { Card, Divider, ListRow } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

/** Says what the browser session will ask for. */
export function SignInOverview({ requires2fa }) {
  const { t } = useTranslation('account', { keyPrefix: 'signIn' });
  return (
    <Card isPadded={false}>
      <ListRow icon="key-outline" title={t('password')} subtitle={t('passwordHint')} />
      <Divider />
      {requires2fa && (
        <>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('secondFactor')}
            subtitle={t('secondFactorHint')}
          />
          <Divider />
        </>
      )}
      <ListRow icon="cloud-offline-outline" title={t('offline')} subtitle={t('offlineHint')} />
    </Card>
  );
}
