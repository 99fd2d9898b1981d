import {
  joinFieldPath,
  listAnsweredSections,
  listDefects,
  localizeText,
  locateField,
} from '@constata/core';

/** Returns the items of one card under `title`; none if there are no `rows`. */
function buildGroup({ id, title, badge }, rows) {
  const rowItems = rows.map((row, index) => ({
    ...row,
    key: `${id} ${row.fieldPath}`,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return rows.length > 0 ? [{ type: 'heading', key: id, title, badge }, ...rowItems] : [];
}

/**
 * Flattens a review into list items: the first `maxErrorCount` of `errors`, the defects, then the
 * visible `values` by section.
 */
export function buildReviewItems({ form, values, listsById, errors, maxErrorCount, t, language }) {
  const getRowLabel = (tableField, number) =>
    `${localizeText(tableField.label, language)} · ${t('row', { number })}`;

  function describeLocation({ section, field, tableField, rowNumber }) {
    return {
      label: localizeText(field.label, language),
      caption: tableField
        ? getRowLabel(tableField, rowNumber)
        : localizeText(section.title, language),
    };
  }

  function buildTableRows(tableField) {
    return values[tableField.id].flatMap(({ id, cells }, index) => {
      const rowPath = joinFieldPath(tableField.id, id);
      const cellRows = tableField.columns
        .filter(column => column.id in cells)
        .map(field => ({
          type: 'answer',
          fieldPath: joinFieldPath(rowPath, field.id),
          field,
          value: cells[field.id],
        }));
      return [
        { type: 'tableRow', fieldPath: rowPath, label: getRowLabel(tableField, index + 1) },
        ...cellRows,
      ];
    });
  }

  const buildFieldRows = field =>
    field.type === 'table'
      ? buildTableRows(field)
      : { type: 'answer', fieldPath: field.id, field, value: values[field.id] };

  const errorRows = errors.slice(0, maxErrorCount).map(({ fieldPath, code }) => ({
    type: 'error',
    fieldPath,
    code,
    ...describeLocation(locateField(form, values, fieldPath)),
  }));
  const defectRows = listDefects(form, values, listsById).map(defect => ({
    type: 'defect',
    fieldPath: defect.fieldPath,
    listItem: defect.item,
    ...describeLocation(defect),
  }));
  return [
    ...buildGroup({ id: '~errors', title: t('missing'), badge: errors.length }, errorRows),
    ...(errors.length > maxErrorCount ? [{ type: 'showAllErrors', key: '~showAllErrors' }] : []),
    ...buildGroup({ id: '~defects', title: t('defects'), badge: defectRows.length }, defectRows),
    ...listAnsweredSections(form, values).flatMap(({ id, title, fields }) =>
      buildGroup({ id, title: localizeText(title, language) }, fields.flatMap(buildFieldRows)),
    ),
  ];
}
