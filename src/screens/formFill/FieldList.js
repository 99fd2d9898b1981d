import { splitFieldPath } from '@constata/core';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { List } from '../../components';
import { FieldCard } from '../../fields/FieldCard';
import { FieldErrorBoundary } from '../../fields/FieldErrorBoundary';
import { TableRowCard } from '../../fields/table/TableRowCard';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { usePaintedValue } from '../../hooks/usePaintedValue';
import { makeStyles } from '../../theme/makeStyles';
import { FieldScrollView } from './FieldScrollView';
import { useDrawDistance } from './useDrawDistance';
import { useScrollToIndex } from './useScrollToIndex';

// Cards that grow, appear or vanish above the visible ones must not move what the user is reading.
const SCROLL_ANCHOR = { disabled: false };
// About one screen of cards. Each batch costs the list a synchronous layout.
const FIRST_BATCH = { initialDrawBatchSize: 6 };

const isRowPath = fieldPath => splitFieldPath(fieldPath).length > 1;
const getItemKey = fieldPath => fieldPath;
const getItemType = fieldPath => (isRowPath(fieldPath) ? 'row' : 'field');
const renderScrollView = props => <FieldScrollView {...props} />;

const FieldListItem = memo(({ fieldPath, ...cardProps }) => {
  const styles = useStyles();
  const isRow = isRowPath(fieldPath);
  return (
    <View style={[styles.item, isRow && styles.rowItem]}>
      <FieldErrorBoundary fieldPath={fieldPath}>
        {isRow ? (
          <TableRowCard fieldPath={fieldPath} onEdits={cardProps.onEdits} />
        ) : (
          <FieldCard fieldPath={fieldPath} {...cardProps} />
        )}
      </FieldErrorBoundary>
    </View>
  );
});

/**
 * The virtualised cards of `fieldPaths`: fields and table rows. The list scrolls to
 * `scrollTarget.fieldPath` each time `scrollTarget` is a new object.
 */
export function FieldList({ fieldPaths, scrollTarget }) {
  const styles = useStyles();
  const [focusedPath, setFocusedPath] = useState(null);
  const previousPaths = usePaintedValue(fieldPaths);
  const drawDistance = useDrawDistance({ previousPaths, fieldPaths, focusedPath });
  const applyEdits = useApplyEdits();
  const highlightedPath = scrollTarget?.fieldPath;
  const scrollProps = useScrollToIndex(scrollTarget, fieldPaths.indexOf(highlightedPath));

  // The key stops a recycled cell from carrying one field's focus and state over to another.
  // A row card has neither, so it is recycled.
  const renderItem = useCallback(
    ({ item: fieldPath }) => (
      <FieldListItem
        key={isRowPath(fieldPath) ? undefined : fieldPath}
        fieldPath={fieldPath}
        isHighlighted={fieldPath === highlightedPath}
        onEdits={applyEdits}
        onFocusChange={setFocusedPath}
      />
    ),
    [highlightedPath, applyEdits],
  );

  return (
    <List
      data={fieldPaths}
      drawDistance={drawDistance}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      renderScrollComponent={renderScrollView}
      overrideProps={FIRST_BATCH}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  content: { paddingBottom: spacing.lg },
  item: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.md,
  },
  rowItem: { paddingTop: 6 },
}));
