import { formatValue, isAttachmentField, localizeText } from '@constata/core';

// Each property gets a column of its own, after the column with the formatted value.
const PROPERTY_NAMES_BY_TYPE = {
  address: ['street', 'houseNumber', 'postcode', 'city', 'canton', 'lat', 'lon', 'isUnverified'],
  company: ['uid', 'name', 'legalForm', 'city', 'isUnverified'],
  iban: ['iban', 'bic'],
  gps: ['lat', 'lon', 'accuracyM'],
  area: ['areaM2'],
  link: ['responseId'],
};

function formatCell(field, value, formatContext) {
  if (field.type === 'number' || field.type === 'date') {
    return value;
  }
  return isAttachmentField(field)
    ? value.map(attachment => attachment.filePath).join('\n')
    : formatValue(field, value, formatContext);
}

function formatHeader(field, key, language) {
  const unit = field.unit ? ` (${localizeText(field.unit, language)})` : '';
  return `${localizeText(field.label, language)}${unit} [${key}]`;
}

/**
 * Returns `{ key, header }` for the columns of `fields`. `fields` may hold an id once per form
 * version; its first occurrence gives the header and the position.
 */
export function buildCsvColumns(fields, language) {
  const columnsByKey = new Map();
  for (const field of fields) {
    const propertyKeys = (PROPERTY_NAMES_BY_TYPE[field.type] ?? []).map(
      propertyName => `${field.id}.${propertyName}`,
    );
    for (const key of [field.id, ...propertyKeys].filter(newKey => !columnsByKey.has(newKey))) {
      columnsByKey.set(key, { key, header: formatHeader(field, key, language) });
    }
  }
  return [...columnsByKey.values()];
}

/** Returns a cell for each of `columns` from `values`, the answers to one version's `fields`. */
export function buildCsvCells(columns, fields, values, formatContext) {
  const cellsByKey = new Map();
  for (const field of fields.filter(({ id }) => Object.hasOwn(values, id))) {
    const value = values[field.id];
    cellsByKey.set(field.id, formatCell(field, value, formatContext));
    for (const propertyName of PROPERTY_NAMES_BY_TYPE[field.type] ?? []) {
      cellsByKey.set(`${field.id}.${propertyName}`, value[propertyName]);
    }
  }
  return columns.map(({ key }) => cellsByKey.get(key));
}
