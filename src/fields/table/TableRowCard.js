import { formatValue, isValueFilled, localizeText, resolveFieldPath } from '@constata/core';
import { useContext } from 'react';
import { View } from 'react-native';
import { Badge, Card, Icon, InlineMessage, Text, Touchable } from '../../components';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { getRowState } from './getRowState';
import { RowButtons } from './RowButtons';

/** Returns the first answer of `row` as `title`, and the others with their labels as `details`. */
function summarizeRow(row, columns, context) {
  const [titleColumn, ...detailColumns] = columns.filter(({ id }) => isValueFilled(row.cells[id]));
  const formatCell = column => formatValue(column, row.cells[column.id], context);
  return {
    title: titleColumn && formatCell(titleColumn),
    details: detailColumns
      .map(column => `${localizeText(column.label, context.language)}: ${formatCell(column)}`)
      .join(' · '),
  };
}

// Deleting a row renumbers all rows after it. That renders only their badges, after the deletion.
function RowNumberBadge({ rowPath }) {
  const rowNumber = useEditorState(editor => getRowState(editor, rowPath).rowNumber);
  return <Badge testID={`rowNumber-${rowNumber}`} label={String(rowNumber)} />;
}

function useRowContent(rowPath) {
  const { findRow } = useContext(TableRowsContext).deletedRows;
  return useEditorState(editor => {
    const { rowNumber, ...content } = getRowState(editor, rowPath, findRow(rowPath));
    return { ...content, errorPath: editor.getError(rowPath)?.fieldPath };
  }, rowPath);
}

/** The summary of the table row at `fieldPath`. It opens the row editor. */
export function TableRowCard({ fieldPath, onEdits }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('fields');
  const { openRow } = useContext(TableRowsContext);
  const { form, listsById } = useDraftEditor();
  const isReadOnly = useIsDraftReadOnly();
  const { tableField, row, columns, isDeleted, errorPath } = useRowContent(fieldPath);
  if (!row) {
    return null;
  }

  const { language } = i18n;
  const { title, details } = summarizeRow(row, columns, { language, listsById });
  const shownTitle = title || t('table.emptyRow');
  const errorLabel =
    errorPath && localizeText(resolveFieldPath(form, errorPath).field.label, language);

  return (
    <Card
      testID={`row-${fieldPath}`}
      isPadded={false}
      hasError={Boolean(errorPath)}
      style={[styles.card, isDeleted && styles.deletedCard]}
    >
      <Touchable
        aria-label={isDeleted ? t('table.deletedRow', { title: shownTitle }) : undefined}
        isDisabled={isDeleted}
        style={styles.summary}
        onPress={() => openRow({ rowPath: fieldPath, highlightedPath: errorPath })}
      >
        <View style={[styles.titleRow, !isReadOnly && styles.besideActions]}>
          {isDeleted ? (
            <Icon name="trash" size={18} color="secondaryText" style={styles.deletedIcon} />
          ) : (
            <RowNumberBadge key={fieldPath} rowPath={fieldPath} />
          )}
          <Text
            variant="label"
            color={title && !isDeleted ? 'text' : 'secondaryText'}
            numberOfLines={2}
            style={[styles.title, isDeleted && styles.deletedText]}
          >
            {shownTitle}
          </Text>
        </View>
        {Boolean(details) && (
          <Text variant="secondary" numberOfLines={3} style={isDeleted && styles.deletedText}>
            {details}
          </Text>
        )}
        {Boolean(errorPath) && (
          <InlineMessage message={t('table.checkCell', { label: errorLabel })} />
        )}
      </Touchable>
      {!isReadOnly && (
        <RowButtons
          tableField={tableField}
          row={row}
          title={shownTitle}
          isDeleted={isDeleted}
          onEdits={onEdits}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  card: { marginLeft: spacing.md, borderRadius: radii.button },
  // A deleted row is disabled, but stays readable.
  summary: { gap: 6, padding: spacing.md, opacity: 1 },
  titleRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  besideActions: { marginRight: 2 * sizes.touchTarget - spacing.md },
  title: { flex: 1 },
  deletedCard: {
    backgroundColor: colors.background,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
  },
  deletedIcon: { paddingHorizontal: 3 },
  deletedText: { textDecorationLine: 'line-through' },
}));
