import { Button, InlineMessage } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

/** Says why `search` in `directory` has no suggestions, if there is a reason to give. */
export function LookupStatus({ directory, search, isOnline, hasText }) {
  const { t } = useTranslation('swiss');

  if (!isOnline) {
    const message = hasText ? t('offline') : t('offlineHint');
    return <InlineMessage tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  if (search.error?.code === 'referenceDataMissing') {
    return <InlineMessage tone="neutral" message={t('notSetUp')} />;
  }
  if (search.error) {
    return (
      <>
        <InlineMessage tone="neutral" icon="cloud-offline-outline" message={t('searchFailed')} />
        <Button label={t('common:retry')} variant="tinted" isCompact onPress={search.retrySearch} />
      </>
    );
  }
  if (search.reply?.results.length === 0) {
    return (
      <InlineMessage tone="neutral" icon="search-outline" message={t(`${directory}.noMatch`)} />
    );
  }
  return null;
}
