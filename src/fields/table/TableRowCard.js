import { formatValue, isValueFilled, localizeText, resolveFieldPath } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, InlineMessage, Text, Touchable } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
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
  const rowNumber = useDeferredValue(
    useEditorState(editor => getRowState(editor, rowPath).rowNumber),
  );
  return <Badge testID={`rowNumber-${rowNumber}`} label={String(rowNumber)} />;
}

function getRowContent(editor, rowPath) {
  const { tableField, row, columns } = getRowState(editor, rowPath);
  return { tableField, row, columns };
}

/** The summary of the table row at `fieldPath`. It opens the row editor. */
export function TableRowCard({ fieldPath, onEdits }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('fields');
  const navigation = useNavigation();
  const { draftId, form, listsById } = useDraftEditor();
  const isReadOnly = useIsDraftReadOnly();
  const { tableField, row, columns } = useEditorState(editor => getRowContent(editor, fieldPath));
  const errorPath = useEditorState(editor => editor.getError(fieldPath)?.fieldPath);
  if (!row) {
    return null;
  }

  const { language } = i18n;
  const { title, details } = summarizeRow(row, columns, { language, listsById });
  const shownTitle = title || t('table.emptyRow');
  const errorLabel =
    errorPath && localizeText(resolveFieldPath(form, errorPath).field.label, language);
  const openRow = () =>
    navigation.navigate('TableRow', { draftId, fieldPath, focusFieldPath: errorPath });

  return (
    <Card
      testID={`row-${fieldPath}`}
      isPadded={false}
      hasError={Boolean(errorPath)}
      style={styles.card}
    >
      <Touchable style={styles.summary} onPress={openRow}>
        <View style={[styles.titleRow, !isReadOnly && styles.besideActions]}>
          <RowNumberBadge key={fieldPath} rowPath={fieldPath} />
          <Text
            variant="label"
            color={title ? 'text' : 'secondaryText'}
            numberOfLines={2}
            style={styles.title}
          >
            {shownTitle}
          </Text>
        </View>
        {Boolean(details) && (
          <Text variant="secondary" numberOfLines={3}>
            {details}
          </Text>
        )}
        {Boolean(errorPath) && (
          <InlineMessage message={t('table.checkCell', { label: errorLabel })} />
        )}
      </Touchable>
      {!isReadOnly && (
        <RowButtons tableField={tableField} rowId={row.id} title={shownTitle} onEdits={onEdits} />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  card: { marginLeft: spacing.md, borderRadius: radii.button },
  summary: { gap: 6, padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  besideActions: { marginRight: 2 * sizes.touchTarget - spacing.md },
  title: { flex: 1 },
}));
