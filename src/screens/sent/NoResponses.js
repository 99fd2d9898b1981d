import { EmptyState, SkeletonCards } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { NoMatches } from '../formList/emptyStates';
import { LoadFailure } from './LoadFailure';

/** Says why `search` lists no response. */
export function NoResponses({ search, hasQuery }) {
  const { t } = useTranslation('sent');
  if (search.isLoading) {
    return <SkeletonCards />;
  }
  if (search.error || search.reply.isCached) {
    return <LoadFailure onRetry={search.retrySearch} />;
  }
  return hasQuery ? (
    <NoMatches />
  ) : (
    <EmptyState icon="paper-plane-outline" title={t('empty.title')} hint={t('empty.hint')} />
  );
}
