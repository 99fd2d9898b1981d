import { createContext } from 'react';

/** Holds `{ openRow(rowEditorProps), closeRow(), isRowOpen(), deletedRows }` of Form Fill. */
export const TableRowsContext = createContext(null);
