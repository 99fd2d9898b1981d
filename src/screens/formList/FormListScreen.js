import { useTheme } from '@rneui/themed';
import { useEffect, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, List, Screen, SearchInput, SectionHeading } from '../../components';
import { DraftCard } from '../../components/drafts/DraftCard';
import { useDraftMenu } from '../../components/drafts/useDraftMenu';
import { useListedDrafts } from '../../hooks/useListedDrafts';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectCatalog } from '../../store/formsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { buildListItems } from './buildListItems';
import { NoDrafts, NoForms, NoMatches } from './emptyStates';
import { FormCard } from './FormCard';
import { FormListHeader } from './FormListHeader';
import { SentLink } from './SentLink';

export function FormListScreen() {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { t, i18n } = useTranslation('formList');
  const { catalogWatcher, submissions } = useServices();
  const principal = useSelector(selectMemberPrincipal);
  const drafts = useListedDrafts();
  const catalog = useSelector(state => selectCatalog(state, principal));
  const isOnline = useSelector(selectIsOnline);
  const { draftMenu, openDraftMenu } = useDraftMenu();
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => catalogWatcher.watchCatalog(principal), [catalogWatcher, principal]);

  const forms = catalog.forms ?? [];
  const items = buildListItems({ drafts, forms, query, language: i18n.language, isExpanded });
  const hasRefreshFailed =
    isOnline && !catalog.isSyncing && Boolean(catalog.forms && catalog.syncErrorCode);
  const refreshCatalog = () => catalogWatcher.refreshCatalog(principal);

  async function handlePullToRefresh() {
    setIsRefreshing(true);
    submissions.retryNow();
    await refreshCatalog();
    setIsRefreshing(false);
  }

  function renderRow(item) {
    switch (item.type) {
      case 'heading':
        return (
          <SectionHeading
            title={t(item.id)}
            badge={item.count}
            trailing={item.id === 'drafts' && <SentLink />}
          />
        );
      case 'draft':
        return <DraftCard draft={item.draft} onOpenMenu={openDraftMenu} />;
      case 'draftsToggle':
        return (
          <Button
            variant="text"
            isCompact
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? t('showFewerDrafts') : t('showAllDrafts', { total: drafts.length })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        );
      case 'form':
        return <FormCard principal={principal} form={item.form} title={item.title} />;
      case 'noDrafts':
        return <NoDrafts />;
      case 'noForms':
        return <NoForms catalog={catalog} isOnline={isOnline} onRetry={refreshCatalog} />;
      case 'noMatches':
        return <NoMatches />;
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={<FormListHeader hasRefreshFailed={hasRefreshFailed} onRetry={refreshCatalog} />}
    >
      <List
        data={items}
        keyExtractor={item => `${item.type}/${item.id}`}
        getItemType={item => item.type}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListHeaderComponent={
          <SearchInput
            placeholder={t('search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
            onRefresh={handlePullToRefresh}
          />
        }
      />
      {draftMenu}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  search: { marginTop: spacing.md },
  row: { paddingTop: 10 },
}));
