import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringifyCanonically from 'fast-json-stable-stringify';
import { listAnswers, listAttachments } from './answers.js';
import { resolveFieldPath } from './fieldPaths.js';
import { memoizeByObject } from './memoizeByObject.js';
import { isAttachmentField } from './valueTypes.js';
import { getVisibleValues, pickFilledValues } from './visibility.js';

const isSignatureField = field => field.type === 'signature';
const isCoverable = field => !isSignatureField(field) && !field.isSessionHostOnly;
const listFieldsBefore = (fields, field) => fields.slice(0, fields.indexOf(field));

/** Returns the top-level fields of `form` that are a signature or have a signature column. */
export const getSignableFields = memoizeByObject(form =>
  form.fields.filter(field => (field.columns ?? [field]).some(isSignatureField)),
);

function pickCoveredCells(row, columns) {
  return { ...row, cells: pickFilledValues(columns.filter(isCoverable), row.cells) };
}

/**
 * Returns the values that a signature at `signaturePath` covers: the visible answers before it in
 * form order, without other signatures and isSessionHostOnly fields.
 */
export function getCoveredValues(form, values, signaturePath) {
  const { rootField, field, rowId } = resolveFieldPath(form, signaturePath);
  const visibleValues = getVisibleValues(form, values);
  const coveredFields = listFieldsBefore(form.fields, rootField).filter(isCoverable);
  const coveredValues = pickFilledValues(coveredFields, visibleValues);
  for (const { id, columns } of coveredFields) {
    if (columns && coveredValues[id]) {
      coveredValues[id] = coveredValues[id].map(row => pickCoveredCells(row, columns));
    }
  }
  if (rowId) {
    const { id, columns } = rootField;
    const rows = visibleValues[id] ?? [];
    coveredValues[id] = rows
      .slice(0, rows.findIndex(row => row.id === rowId) + 1)
      .map(row =>
        pickCoveredCells(row, row.id === rowId ? listFieldsBefore(columns, field) : columns),
      );
  }
  return coveredValues;
}

// Media count by content, so that an upload or another phone's file path changes no hash.
function getAnswerContent({ field, value }) {
  if (isAttachmentField(field)) {
    return value.map(attachment => ({
      sha256: attachment.sha256,
      caption: attachment.caption ?? '',
      annotations: attachment.annotations ?? [],
    }));
  }
  return field.type === 'table' ? value.map(row => row.id) : value;
}

/** Returns the SHA-256, in hex, of the form version and the answers that `signaturePath` covers. */
export function calculateContentHash(form, values, signaturePath) {
  const answers = listAnswers(form, getCoveredValues(form, values, signaturePath)).map(answer => [
    answer.fieldPath,
    getAnswerContent(answer),
  ]);
  const content = stringifyCanonically({ formId: form.id, formVersion: form.version, answers });
  return bytesToHex(sha256(utf8ToBytes(content)));
}

/** Returns `{ fieldPath, attachment, isOutdated }` for each visible signature in `values`. */
export function listSignatures(form, values) {
  return listAttachments(form, getVisibleValues(form, values))
    .filter(({ field }) => isSignatureField(field))
    .map(({ fieldPath, attachment }) => ({
      fieldPath,
      attachment,
      isOutdated: attachment.signing.contentHash !== calculateContentHash(form, values, fieldPath),
    }));
}
