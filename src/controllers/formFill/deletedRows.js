import {
  applyEdits,
  compareItems,
  getEnclosingRowPath,
  getValueAtPath,
  listAttachments,
  resolveFieldPath,
} from '@constata/core';
import { isRowEmpty } from './rowEdits';

/** Retains the table rows that the user deletes in `editor`, with their files, for Undo. */
export function createDeletedRows({ editor, retainFiles }) {
  const { draftId, form } = editor;
  const entriesByRowPath = new Map();

  function retainRow(rowPath, row) {
    const tableId = resolveFieldPath(form, rowPath).field.id;
    const attachments = listAttachments(form, { [tableId]: [row] });
    const hashes = attachments.map(({ attachment }) => attachment.sha256);
    entriesByRowPath.set(rowPath, { tableId, row, releaseFiles: retainFiles(draftId, hashes) });
  }

  function releaseRow(rowPath) {
    entriesByRowPath.get(rowPath)?.releaseFiles();
    entriesByRowPath.delete(rowPath);
  }

  // A photo or position can arrive after its row was deleted.
  function recordCellEdit(edit) {
    const rowPath = getEnclosingRowPath(form, edit.fieldPath);
    if (entriesByRowPath.has(rowPath)) {
      const { tableId, row } = entriesByRowPath.get(rowPath);
      const [nextRow] = applyEdits(form, { [tableId]: [row] }, [edit])[tableId];
      releaseRow(rowPath);
      retainRow(rowPath, nextRow);
    }
  }

  function recordRowEdit({ fieldPath, value }, { origin, previousValues }) {
    const previousRow = getValueAtPath(form, previousValues, fieldPath);
    if (value !== null) {
      releaseRow(fieldPath);
    } else if (origin === 'user' && previousRow && !isRowEmpty(previousRow)) {
      retainRow(fieldPath, previousRow);
    }
  }

  function recordEdits(event) {
    for (const edit of event.edits) {
      if (resolveFieldPath(form, edit.fieldPath).field.type === 'table') {
        recordRowEdit(edit, event);
      } else {
        recordCellEdit(edit);
      }
    }
  }

  return {
    /** Returns the function that stops the recording and releases every row. */
    startRecording() {
      const removeListener = editor.onEdits(recordEdits);
      return () => {
        removeListener();
        [...entriesByRowPath.keys()].forEach(releaseRow);
      };
    },

    findRow: rowPath => entriesByRowPath.get(rowPath)?.row,

    /** Returns the rows of `tableId`, with each deleted one at its former index. */
    listAllRows(tableId) {
      const entries = [...entriesByRowPath.values()].filter(entry => entry.tableId === tableId);
      const rows = editor.getValue(tableId) ?? [];
      return [...rows, ...entries.map(entry => entry.row)].sort(compareItems);
    },
  };
}
