import { EmptyState, ListRow, SkeletonCards } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

export function NoDrafts() {
  const styles = useStyles();
  const { t } = useTranslation('formList');
  return (
    <ListRow
      icon="create-outline"
      tone="neutral"
      title={t('noDrafts.title')}
      subtitle={t('noDrafts.hint')}
      style={styles.placeholder}
    />
  );
}

/** Says why `catalog` lists no form: it is empty, unreachable or still loading. */
export function NoForms({ catalog, isOnline, onRetry }) {
  const { t } = useTranslation('formList');

  if (catalog.forms) {
    return (
      <EmptyState
        icon="documents-outline"
        title={t('noForms.title')}
        hint={t('noForms.hint')}
        action={{ label: t('refresh'), isLoading: catalog.isSyncing, onPress: onRetry }}
      />
    );
  }
  if (catalog.isLoaded && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('notLoaded.title')}
        hint={t('notLoaded.offlineHint')}
      />
    );
  }
  if (catalog.syncErrorCode && !catalog.isSyncing) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('notLoaded.title')}
        hint={t([`notLoaded.${catalog.syncErrorCode}Hint`, 'notLoaded.hint'])}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    );
  }
  return <SkeletonCards />;
}

export function NoMatches() {
  const { t } = useTranslation('formList');
  return (
    <EmptyState icon="search-outline" title={t('noMatches.title')} hint={t('noMatches.hint')} />
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  placeholder: {
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
  },
}));
