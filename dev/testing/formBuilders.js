/** Returns a form with `fields`. Each field and column without a label is labelled with its id. */
export function buildForm(fields, properties) {
  return {
    id: 'inspection',
    version: 1,
    title: { en: 'Inspection' },
    fields: fields.map(addDefaultLabel),
    ...properties,
  };
}

export function addDefaultLabel(field) {
  const columns = field.columns && { columns: field.columns.map(addDefaultLabel) };
  return { label: { en: field.id }, ...field, ...columns };
}

/** Returns one table row per entry of `cellsOfRows`, with the ids row0, row1 and so on. */
export function buildRows(cellsOfRows) {
  return cellsOfRows.map((cells, index) => ({ id: `row${index}`, sortIndex: index, cells }));
}
