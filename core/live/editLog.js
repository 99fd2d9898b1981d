import { joinFieldPath, resolveFieldPath, splitFieldPath } from '../forms/index.js';
import { getEditDocumentId } from './editDocuments.js';
import { isGuestId } from './participants.js';

/** Orders edits by `logicalTimestamp`, then by document id. The last one wins. */
export function compareEdits(first, second) {
  return (
    first.logicalTimestamp - second.logicalTimestamp ||
    (getEditDocumentId(first) < getEditDocumentId(second) ? -1 : 1)
  );
}

/** Returns `fieldPath` preceded by the paths of the field, row and cell that contain it. */
export function listEnclosingPaths(fieldPath) {
  const segments = splitFieldPath(fieldPath);
  return segments.map((_, index) => joinFieldPath(...segments.slice(0, index + 1)));
}

function isForged({ editorId, value }) {
  return isGuestId(editorId) && value !== null && value.signing.signerId !== editorId;
}

// A signature belongs to the signer named in its first stored version; a client cannot forge that
// order. A guest may only sign under their own id, and only change their own signature.
function filterSignatureEdits(edits) {
  const authenticEdits = edits.map(edit => (isForged(edit) ? { ...edit, value: null } : edit));
  const [firstVersion] = authenticEdits
    .filter(edit => edit.value)
    .sort(
      (first, second) =>
        (first.storedAtMs ?? Infinity) - (second.storedAtMs ?? Infinity) ||
        compareEdits(first, second),
    );
  const signerId = firstVersion?.value.signing.signerId;
  return authenticEdits.filter(
    ({ editorId }) => !isGuestId(editorId) || !firstVersion || editorId === signerId,
  );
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

  function selectWinningEdit(fieldPath) {
    const edits = [...editsByPath.get(fieldPath).values()];
    const isSignature = resolveFieldPath(form, fieldPath).field.type === 'signature';
    return (isSignature ? filterSignatureEdits(edits) : edits).sort(compareEdits).at(-1);
  }

  function setWinningEdit(edit) {
    winningEditsByPath.set(edit.fieldPath, edit);
    for (const enclosingPath of listEnclosingPaths(edit.fieldPath)) {
      const editedPaths = editedPathsByEnclosingPath.get(enclosingPath) ?? new Set();
      editedPathsByEnclosingPath.set(enclosingPath, editedPaths.add(edit.fieldPath));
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
      if (!isOutdated) {
        editsByPath.set(fieldPath, editsById.set(documentId, edit));
        setWinningEdit(selectWinningEdit(fieldPath));
      }
    },

    getWinningEdit(fieldPath) {
      return winningEditsByPath.get(fieldPath);
    },

    getNewestEditWithin(fieldPath) {
      return newestEditsByEnclosingPath.get(fieldPath);
    },

    /** Returns the winning edits of `fieldPath` and of its rows, cells and attachments. */
    listWinningEditsWithin(fieldPath) {
      return [...(editedPathsByEnclosingPath.get(fieldPath) ?? [])].map(editedPath =>
        winningEditsByPath.get(editedPath),
      );
    },
  };
}
