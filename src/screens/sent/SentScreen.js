import { LOOKUP_QUERY_LENGTH } from '@constata/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  Header,
  List,
  OfflineBanner,
  Screen,
  SearchInput,
  SkeletonCards,
} from '../../components';
import { ReceiptsLink } from '../../components/reports/ReceiptsLink';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { makeStyles } from '../../theme/makeStyles';
import { CenteredContent } from './CenteredContent';
import { NoResponses } from './NoResponses';
import { ResponseCard } from './ResponseCard';

/** The member's submitted responses, newest first. */
export function SentScreen() {
  const styles = useStyles();
  const { t } = useTranslation('sent');
  const { sentResponses } = useServices();
  const principal = useSelector(selectMemberPrincipal);
  const isOnline = useSelector(selectIsOnline);
  const [text, setText] = useState('');
  const query = text.trim();
  const { search, results, nextPageStatus, loadNextPage } = usePagedSearch(query, request =>
    sentResponses.searchResponses(principal, request),
  );
  const hasRefreshFailed =
    isOnline && !search.isLoading && search.reply?.isCached && results.length > 0;

  const header = (
    <>
      <Header title={t('title')} />
      <OfflineBanner message={t('cachedHint')} />
      {hasRefreshFailed && (
        <Banner
          tone="warning"
          message={t('formList:refreshFailed')}
          action={{ label: t('common:retry'), onPress: search.retrySearch }}
        />
      )}
    </>
  );

  if (!text && !search.isLoading && results.length === 0) {
    return (
      <Screen header={header}>
        <ReceiptsLink />
        <CenteredContent>
          <NoResponses search={search} hasQuery={false} />
        </CenteredContent>
      </Screen>
    );
  }

  const footersByStatus = {
    loading: <SkeletonCards count={2} />,
    failed: <Button variant="text" label={t('loadMore')} onPress={loadNextPage} />,
  };

  return (
    <Screen isScrollable={false} header={header}>
      <List
        data={results}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ResponseCard summary={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SearchInput
              placeholder={t('search')}
              value={text}
              maxLength={LOOKUP_QUERY_LENGTH.max}
              onChangeText={setText}
            />
            {!query && <ReceiptsLink />}
          </View>
        }
        ListEmptyComponent={<NoResponses search={search} hasQuery={query !== ''} />}
        ListFooterComponent={footersByStatus[nextPageStatus]}
        onEndReached={nextPageStatus === 'idle' ? loadNextPage : undefined}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  listHeader: { gap: spacing.md, paddingVertical: spacing.md },
  row: { paddingBottom: 10 },
}));
