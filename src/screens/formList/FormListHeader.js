import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner, Header, OfflineBanner } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccount } from '../../store/accountSlice';

export function FormListHeader({ hasRefreshFailed, onRetry }) {
  const { t } = useTranslation('formList');
  const navigation = useNavigation();
  const { instance } = useSelector(selectAccount);

  const actions = [
    {
      variant: 'pill',
      icon: 'people-outline',
      label: t('joinSession'),
      onPress: () => navigation.navigate('JoinSession', {}),
    },
    {
      variant: 'circle',
      icon: 'scan-outline',
      label: t('scan'),
      onPress: () => navigation.navigate('Scanner'),
    },
    {
      variant: 'circle',
      icon: 'settings-outline',
      label: t('settings'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];

  return (
    <>
      <Header variant="root" title={t('forms')} subtitle={instance.name} actions={actions} />
      <OfflineBanner />
      {hasRefreshFailed && (
        <Banner
          tone="warning"
          message={t('refreshFailed')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}
