import { applyEdits, getSignableFields, isValueFilled, listSignatures } from '@constata/core';
import { findMalformedEditError, findSignedRowError } from '../drafts/editLimits';

/** Returns the signatures that are valid now and would be outdated or hidden after `edits`. */
export function listAffectedSignatures(editor, edits) {
  const { form, getValue, getValues } = editor;
  // An unsigned form must not reach the hashing.
  const canBeSigned = getSignableFields(form).some(field => isValueFilled(getValue(field.id)));
  if (!canBeSigned || findMalformedEditError(form, edits) || findSignedRowError(editor, edits)) {
    return [];
  }
  const listValidSignatures = values =>
    listSignatures(form, values).filter(signature => !signature.isOutdated);
  const signatures = listValidSignatures(getValues());
  const nextSignatures =
    signatures.length > 0 ? listValidSignatures(applyEdits(form, getValues(), edits)) : [];
  const unaffectedPaths = [...nextSignatures, ...edits].map(({ fieldPath }) => fieldPath);
  return signatures.filter(({ fieldPath }) => !unaffectedPaths.includes(fieldPath));
}
