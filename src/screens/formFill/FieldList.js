import { splitFieldPath } from '@constata/core';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { List } from '../../components';
import { FieldCard } from '../../fields/FieldCard';
import { FieldErrorBoundary } from '../../fields/FieldErrorBoundary';
import { TableRowCard } from '../../fields/table/TableRowCard';
import { makeStyles } from '../../theme/makeStyles';
import { useScrollToIndex } from './useScrollToIndex';

// Leaves room for suggestions and messages between the focused input and the keyboard.
const KEYBOARD_CLEARANCE = 120;
// Cards that grow, appear or vanish above the visible ones must not move what the user is reading.
const SCROLL_ANCHOR = { disabled: false };
const DRAW_DISTANCE = 250;
const MAX_SHIFTED_CARD_COUNT = 20;

const isRowPath = fieldPath => splitFieldPath(fieldPath).length === 2;
const getItemKey = fieldPath => fieldPath;
const getItemType = fieldPath => (isRowPath(fieldPath) ? 'row' : 'field');

function renderScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

/**
 * Cards added or removed above the focused input shift it until the list has corrected its offset.
 * A wider draw distance for that render keeps the input mounted, and therefore focused.
 */
function useDrawDistance(fieldPaths, focusedPath) {
  const previousIndex = useDeferredValue(fieldPaths).indexOf(focusedPath);
  const shiftedCardCount = Math.abs(fieldPaths.indexOf(focusedPath) - previousIndex);
  return DRAW_DISTANCE * Math.min(Math.max(shiftedCardCount, 1), MAX_SHIFTED_CARD_COUNT);
}

const FieldListItem = memo(({ fieldPath, ...cardProps }) => {
  const styles = useStyles();
  const isRow = isRowPath(fieldPath);
  return (
    <View style={[styles.item, isRow && styles.rowItem]}>
      <FieldErrorBoundary fieldPath={fieldPath}>
        {isRow ? (
          <TableRowCard fieldPath={fieldPath} />
        ) : (
          <FieldCard fieldPath={fieldPath} {...cardProps} />
        )}
      </FieldErrorBoundary>
    </View>
  );
});

/**
 * The virtualised cards of `fieldPaths`: fields, table rows or cells. The list scrolls to
 * `scrollTarget.fieldPath` each time `scrollTarget` is a new object.
 */
export function FieldList({ fieldPaths, scrollTarget }) {
  const styles = useStyles();
  const [focusedPath, setFocusedPath] = useState(null);
  const drawDistance = useDrawDistance(fieldPaths, focusedPath);
  const scrollProps = useScrollToIndex(scrollTarget, {
    index: fieldPaths.indexOf(scrollTarget?.fieldPath),
    animated: false,
  });

  // The key stops a recycled cell from carrying one field's focus and state over to another.
  const renderItem = ({ item: fieldPath }) => (
    <FieldListItem
      key={fieldPath}
      fieldPath={fieldPath}
      isHighlighted={fieldPath === scrollTarget?.fieldPath}
      onFocusChange={setFocusedPath}
    />
  );

  return (
    <List
      testID="field-list"
      tabIndex={0}
      data={fieldPaths}
      drawDistance={drawDistance}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="interactive"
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
