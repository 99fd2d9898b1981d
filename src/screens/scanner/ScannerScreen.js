import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { EmptyState, Header, Screen } from '../../components';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen() {
  const { t } = useTranslation('publicForm');
  const { permissions, logger } = useServices().adapters;
  const { status, requestPermission } = usePermission('camera');
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const header = <Header title={t('scanner.title')} />;

  useEffect(() => {
    requestPermission().catch(logger.logError);
  }, [logger, requestPermission]);

  if (status === 'granted' || status === 'checking') {
    return (
      <Screen header={header} background="black" isScrollable={false}>
        {status === 'granted' && isFocused && isAppActive && <Viewfinder />}
      </Screen>
    );
  }

  const action =
    status === 'denied'
      ? { label: t('common:openSettings'), onPress: () => permissions.openSettings() }
      : { label: t('scanner.allowCamera'), onPress: requestPermission };
  return (
    <Screen header={header}>
      <EmptyState
        icon="camera-outline"
        title={t('scanner.permissionTitle')}
        hint={t('scanner.permissionHint')}
        action={{ ...action, variant: 'primary' }}
      />
    </Screen>
  );
}
