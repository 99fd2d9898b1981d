import { compareItems, getValueAtPath, listAttachments, resolveFieldPath } from '@constata/core';
import { isRowEmpty } from './rowEdits';

/** Retains the table rows that the user deletes in `editor`, with their files, for Undo. */
export function createDeletedRows({ editor, retainFiles }) {
  const { draftId, form } = editor;
  const entriesByRowPath = new Map();

  function retainRow(rowPath, tableId, row) {
    const attachments = listAttachments(form, { [tableId]: [row] });
    const hashes = attachments.map(({ attachment }) => attachment.sha256);
    entriesByRowPath.set(rowPath, { tableId, row, releaseFiles: retainFiles(draftId, hashes) });
  }

  function releaseRow(rowPath) {
    entriesByRowPath.get(rowPath)?.releaseFiles();
    entriesByRowPath.delete(rowPath);
  }

  function recordEdits({ edits, origin, previousValues }) {
    for (const { fieldPath, value } of edits) {
      if (value !== null) {
        releaseRow(fieldPath);
      } else if (origin === 'user') {
        const { field } = resolveFieldPath(form, fieldPath);
        const row = field.type === 'table' && getValueAtPath(form, previousValues, fieldPath);
        if (row && !isRowEmpty(row)) {
          retainRow(fieldPath, field.id, row);
        }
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
