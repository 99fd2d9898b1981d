import { LOOKUP_QUERY_LENGTH } from '@constata/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, EmptyState, List, ListRow, SearchInput, Skeleton } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime } from '../../i18n/timeFormats';
import { makeStyles } from '../../theme/makeStyles';

const SKELETON_WIDTHS = ['70%', '55%', '65%'];

function SkeletonRows() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton width={width} />
          <Skeleton width="40%" height={10} />
        </View>
      ))}
    </View>
  );
}

function EmptyResults({ search, hasQuery }) {
  const { t } = useTranslation('swiss');
  if (search.isLoading) {
    return <SkeletonRows />;
  }
  if (search.error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('link.failed')}
        hint={t('link.failedHint')}
        action={{ label: t('common:retry'), onPress: search.retrySearch }}
      />
    );
  }
  return hasQuery ? (
    <EmptyState icon="search-outline" title={t('link.noMatch')} hint={t('link.noMatchHint')} />
  ) : (
    <EmptyState icon="documents-outline" title={t('link.empty')} hint={t('link.emptyHint')} />
  );
}

/** A searchable, paged list of the responses to `formId`. `onSelect` receives a link value. */
export function ResponseSearch({ formId, selectedResponseId, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation('swiss');
  const { lookups } = useServices();
  const { principal } = useDraftEditor();
  const [text, setText] = useState('');
  const query = text.trim();
  const { search, results, nextPageStatus, loadNextPage } = usePagedSearch(query, request =>
    lookups.searchResponses(principal, { formId, ...request }),
  );

  function renderResponse({ item: response }) {
    const submissionTime = formatDateTime(response.submittedAt);
    const title = response.title || t('link.untitled', { submissionTime });
    return (
      <ListRow
        icon="document-text-outline"
        title={title}
        subtitle={[submissionTime, response.submitterName].filter(Boolean).join(' · ')}
        isSelected={response.id === selectedResponseId}
        onPress={() => onSelect({ responseId: response.id, title })}
      />
    );
  }

  const footersByStatus = {
    loading: <SkeletonRows />,
    failed: <Button label={t('link.loadMore')} variant="text" onPress={loadNextPage} />,
  };

  return (
    <>
      <View style={styles.header}>
        <SearchInput
          value={text}
          placeholder={t('link.search')}
          maxLength={LOOKUP_QUERY_LENGTH.max}
          onChangeText={setText}
        />
        {search.reply?.isCached && (
          <Banner tone="neutral" icon="cloud-offline-outline" message={t('link.offline')} isInset />
        )}
      </View>
      <List
        key={query}
        data={results}
        keyExtractor={response => response.id}
        renderItem={renderResponse}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={<EmptyResults search={search} hasQuery={query !== ''} />}
        ListFooterComponent={footersByStatus[nextPageStatus]}
        onEndReached={nextPageStatus === 'idle' ? loadNextPage : undefined}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  rows: { paddingHorizontal: spacing.sm },
  skeletonRow: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.lg },
}));
