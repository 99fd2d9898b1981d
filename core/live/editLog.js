import { joinFieldPath, resolveFieldPath, splitFieldPath } from '../forms/index.js';
import { getEnclosingRowPath } from './draftEdits.js';
import { compareEdits, getEditDocumentId } from './editDocuments.js';
import {
  filterSignatureEdits,
  isSignaturePath,
  replaceSignedRowDeletions,
} from './signatureRules.js';

/** Returns `fieldPath` preceded by the paths of the field, row and cell that contain it. */
export function listEnclosingPaths(fieldPath) {
  const segments = splitFieldPath(fieldPath);
  return segments.map((_, index) => joinFieldPath(...segments.slice(0, index + 1)));
}

/**
 * Keeps the newest version of each edit document. The winning edit of a path depends only on the
 * set of added edits, not on their order or on duplicates.
 */
export function createEditLog(form) {
  const editsByPath = new Map();
  const winningEditsByPath = new Map();
  const editedPathsByEnclosingPath = new Map();
  const newestEditsByEnclosingPath = new Map();

  /** Returns the winning edits of `fieldPath` and of its rows, cells and attachments. */
  function listWinningEditsWithin(fieldPath) {
    return [...(editedPathsByEnclosingPath.get(fieldPath) ?? [])].map(editedPath =>
      winningEditsByPath.get(editedPath),
    );
  }

  function listEffectiveEdits(fieldPath) {
    const edits = [...editsByPath.get(fieldPath).values()];
    const { type } = resolveFieldPath(form, fieldPath).field;
    if (type === 'table') {
      const signatureEdits = listWinningEditsWithin(fieldPath).filter(edit =>
        isSignaturePath(form, edit.fieldPath),
      );
      return replaceSignedRowDeletions(edits, signatureEdits);
    }
    return type === 'signature' ? filterSignatureEdits(edits) : edits;
  }

  function updateWinningEdit(fieldPath) {
    const edit = listEffectiveEdits(fieldPath).sort(compareEdits).at(-1);
    winningEditsByPath.set(fieldPath, edit);
    for (const enclosingPath of listEnclosingPaths(fieldPath)) {
      const editedPaths = editedPathsByEnclosingPath.get(enclosingPath) ?? new Set();
      editedPathsByEnclosingPath.set(enclosingPath, editedPaths.add(fieldPath));
      const newestEdit = newestEditsByEnclosingPath.get(enclosingPath);
      if (!newestEdit || compareEdits(edit, newestEdit) > 0) {
        newestEditsByEnclosingPath.set(enclosingPath, edit);
      }
    }
  }

  return {
    addEdit(edit) {
      const { fieldPath } = edit;
      const editsById = editsByPath.get(fieldPath) ?? new Map();
      const documentId = getEditDocumentId(edit);
      const isOutdated = editsById.get(documentId)?.logicalTimestamp > edit.logicalTimestamp;
      if (isOutdated) {
        return;
      }
      editsByPath.set(fieldPath, editsById.set(documentId, edit));
      updateWinningEdit(fieldPath);
      const rowPath = isSignaturePath(form, fieldPath) && getEnclosingRowPath(form, fieldPath);
      if (editsByPath.has(rowPath)) {
        updateWinningEdit(rowPath);
      }
    },

    getWinningEdit(fieldPath) {
      return winningEditsByPath.get(fieldPath);
    },

    getNewestEditWithin(fieldPath) {
      return newestEditsByEnclosingPath.get(fieldPath);
    },

    listWinningEditsWithin,
  };
}
