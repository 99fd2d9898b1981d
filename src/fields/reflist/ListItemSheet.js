import { localizeText, searchListItems } from '@constata/core';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, List, ListRow, SearchInput, Sheet } from '../../components';
import { usePaintedValue } from '../../hooks/usePaintedValue';
import { useTranslation } from '../../hooks/useTranslation';
import { SeverityDot } from './SeverityDot';

/** A searchable, virtualised sheet of the items of `list`. */
export function ListItemSheet({ list, selectedItemId, onSelect, onHidden, ...sheetProps }) {
  const { t, i18n } = useTranslation('fields');
  const [query, setQuery] = useState('');
  // The typed character is painted before a long list is filtered.
  const paintedQuery = usePaintedValue(query);
  const items = useMemo(
    () => searchListItems(list, paintedQuery, i18n.language),
    [list, paintedQuery, i18n.language],
  );

  function handleHidden() {
    setQuery('');
    onHidden();
  }

  const renderItem = ({ item }) => (
    <ListRow
      title={localizeText(item.label, i18n.language)}
      leading={<SeverityDot item={item} />}
      isSelected={item.id === selectedItemId}
      onPress={() => onSelect(item.id)}
    />
  );

  return (
    <Sheet
      hasList
      header={<SearchInput value={query} onChangeText={setQuery} />}
      onHidden={handleHidden}
      {...sheetProps}
    >
      <List
        key={paintedQuery}
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        contentContainerStyle={styles.items}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('list.noMatch')}
            hint={t('list.noMatchHint')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: 8 },
});
