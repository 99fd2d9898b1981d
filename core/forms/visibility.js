import { findField } from './fieldPaths.js';
import { isValueFilled } from './valueTypes.js';

function isConditionMet({ op, value: expectedValue }, controllingField, value) {
  if (op === 'filled') {
    return isValueFilled(value);
  }
  // Phone keyboards capitalise and append spaces, so free text is compared without either.
  const isEqual =
    controllingField.type === 'text' && typeof value === 'string'
      ? value.trim().toLowerCase() === String(expectedValue).trim().toLowerCase()
      : value === expectedValue;
  return op === 'eq' ? isEqual : !isEqual;
}

/** Returns whether the top-level `field` is shown. A field with a hidden controller is hidden. */
export function isFieldVisible(form, values, field) {
  let currentField = field;
  while (currentField.condition) {
    const controllingField = findField(form.fields, currentField.condition.fieldId);
    if (!isConditionMet(currentField.condition, controllingField, values[controllingField.id])) {
      return false;
    }
    currentField = controllingField;
  }
  return true;
}

export function getVisibleFields(form, values) {
  return form.fields.filter(field => isFieldVisible(form, values, field));
}

/** A column's condition reads the column of that id in the same row, else the top-level field. */
export function getVisibleColumns(form, values, tableField, row) {
  function isColumnVisible(column) {
    const sibling = column.condition && findField(tableField.columns, column.condition.fieldId);
    return sibling
      ? isConditionMet(column.condition, sibling, row.cells[sibling.id]) && isColumnVisible(sibling)
      : isFieldVisible(form, values, column);
  }
  return tableField.columns.filter(isColumnVisible);
}

/** Returns what is submitted of the well-formed `values`: filled, visible fields and cells. */
export function getVisibleValues(form, values) {
  const visibleFields = getVisibleFields(form, values);
  const visibleValues = pickFilledValues(visibleFields, values);
  for (const field of visibleFields) {
    if (field.type === 'table' && visibleValues[field.id]) {
      visibleValues[field.id] = values[field.id].map(row => ({
        ...row,
        cells: pickFilledValues(getVisibleColumns(form, values, field, row), row.cells),
      }));
    }
  }
  return visibleValues;
}

export function pickFilledValues(fields, values) {
  const filledFields = fields.filter(field => isValueFilled(values[field.id]));
  return Object.fromEntries(filledFields.map(field => [field.id, values[field.id]]));
}
