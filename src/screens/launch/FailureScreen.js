import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, Screen } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

/** Shown when the app fails to start or a screen fails to render. */
export function FailureScreen({ resetErrorBoundary }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Screen header={<SafeAreaView edges={['top']} style={styles.statusBar} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('failure.title')}
        hint={t('failure.hint')}
        action={{ label: t('retry'), variant: 'primary', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.header },
}));
