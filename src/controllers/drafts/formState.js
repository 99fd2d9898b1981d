import {
  applyEdits,
  buildOutline,
  canChangeOutline,
  findField,
  findValueError,
  getValueAtPath,
  resolveFieldPath,
  splitFieldPath,
  validateResponse,
  validateRow,
} from '@constata/core';
import { createFormControl } from 'react-hook-form';

const getRootFieldId = fieldPath => splitFieldPath(fieldPath)[0];

/**
 * react-hook-form deep-copies and deep-compares a plain value on every change, but keeps a class
 * instance by reference. In this one, an edit costs only its own row.
 */
class TableValue {
  constructor(rows) {
    this.rows = rows;
  }
}

const unwrapValue = value => (value instanceof TableValue ? value.rows : value);

/** Holds the values of an open form in react-hook-form, and derives its outline and errors. */
export function createFormState({ form, listsById, initialValues }) {
  const tableIds = form.fields.filter(({ type }) => type === 'table').map(({ id }) => id);

  function unwrapValues(values) {
    const wrappedIds = tableIds.filter(tableId => values[tableId] instanceof TableValue);
    const entries = wrappedIds.map(tableId => [tableId, values[tableId].rows]);
    return entries.length > 0 ? { ...values, ...Object.fromEntries(entries) } : values;
  }

  // Most fields of a virtualised list are not mounted, so a resolver validates them all.
  function resolveValues(values) {
    const details = validateResponse(form, unwrapValues(values), { listsById });
    return {
      values,
      errors: details.length > 0 ? { response: { type: 'validate', details } } : {},
    };
  }

  const formControl = createFormControl({ defaultValues: initialValues, resolver: resolveValues });
  const touchedPaths = new Set();
  let isSubmitted = false;
  formControl.subscribe({
    formState: { isSubmitted: true },
    callback: state => {
      isSubmitted = state.isSubmitted;
    },
  });

  // Computed on first use after an edit.
  let cachedValues = null;
  let cachedOutline = null;
  const cachedErrorsByPath = new Map();

  function getValues() {
    cachedValues ??= unwrapValues(formControl.getValues());
    return cachedValues;
  }

  function getOutline() {
    cachedOutline ??= buildOutline(form, getValues());
    return cachedOutline;
  }

  const getFieldValue = fieldId => unwrapValue(formControl.getValues(fieldId));

  function pickValues(fieldPaths) {
    const fieldIds = fieldPaths.map(getRootFieldId);
    return Object.fromEntries(fieldIds.map(fieldId => [fieldId, getFieldValue(fieldId)]));
  }

  // Every mounted card calls this after each keystroke, so a top-level field skips the path parsing.
  function getValue(fieldPath) {
    return findField(form.fields, fieldPath)
      ? (getFieldValue(fieldPath) ?? null)
      : getValueAtPath(form, pickValues([fieldPath]), fieldPath);
  }

  /** Returns the previous values of the edited top-level fields. */
  function writeEdits(edits) {
    const previousValues = pickValues(edits.map(edit => edit.fieldPath));
    for (const [fieldId, value] of Object.entries(applyEdits(form, previousValues, edits))) {
      formControl.setValue(fieldId, tableIds.includes(fieldId) ? new TableValue(value) : value);
      if (canChangeOutline(form, fieldId, previousValues[fieldId], value)) {
        cachedOutline = null;
      }
    }
    cachedValues = null;
    cachedErrorsByPath.clear();
    return previousValues;
  }

  function findError(fieldPath) {
    const { field, itemId } = resolveFieldPath(form, fieldPath);
    const value = getValue(fieldPath);
    const context = { form, values: getValues(), listsById, fieldPath };
    if (!itemId) {
      return findValueError(value, field, context);
    }
    return value && field.type === 'table' ? (validateRow(field, value, context)[0] ?? null) : null;
  }

  /** Returns the error of a field or cell, or a row's first one, once it was left or submitted. */
  function getError(fieldPath) {
    if (!isSubmitted && !touchedPaths.has(fieldPath)) {
      return null;
    }
    if (!cachedErrorsByPath.has(fieldPath)) {
      cachedErrorsByPath.set(fieldPath, findError(fieldPath));
    }
    return cachedErrorsByPath.get(fieldPath);
  }

  /** Resolves to all errors in form order. From then on getError reports untouched fields too. */
  async function validateValues() {
    let errors = [];
    await formControl.handleSubmit(
      () => {},
      ({ response }) => {
        errors = response.details;
      },
    )();
    return errors;
  }

  return {
    getValues,
    getValue,
    getOutline,
    getError,
    writeEdits,
    validateValues,
    markTouched: fieldPath => touchedPaths.add(fieldPath),
  };
}
