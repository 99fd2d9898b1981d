import {
  applyEdits,
  buildOutline,
  canChangeOutline,
  findValueError,
  getValueAtPath,
  resolveFieldPath,
  splitFieldPath,
  validateResponse,
  validateRow,
} from '@constata/core';
import { createFormControl } from 'react-hook-form';

const getRootFieldId = fieldPath => splitFieldPath(fieldPath)[0];

/** Holds the values of an open form in react-hook-form, and derives its outline and errors. */
export function createFormState({ form, listsById, initialValues }) {
  // Most fields of a virtualised list are not mounted, so a resolver validates them all.
  function resolveValues(values) {
    const details = validateResponse(form, values, { listsById });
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
    cachedValues ??= formControl.getValues();
    return cachedValues;
  }

  function getOutline() {
    cachedOutline ??= buildOutline(form, getValues());
    return cachedOutline;
  }

  function pickValues(fieldPaths) {
    const fieldIds = fieldPaths.map(getRootFieldId);
    return Object.fromEntries(fieldIds.map(fieldId => [fieldId, formControl.getValues(fieldId)]));
  }

  function getValue(fieldPath) {
    return getValueAtPath(form, pickValues([fieldPath]), fieldPath);
  }

  function writeEdits(edits) {
    const previousValues = pickValues(edits.map(edit => edit.fieldPath));
    for (const [fieldId, value] of Object.entries(applyEdits(form, previousValues, edits))) {
      formControl.setValue(fieldId, value);
      if (canChangeOutline(form, fieldId, previousValues[fieldId], value)) {
        cachedOutline = null;
      }
    }
    cachedValues = null;
    cachedErrorsByPath.clear();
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
