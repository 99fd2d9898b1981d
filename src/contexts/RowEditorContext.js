import { createContext } from 'react';

/** Holds `{ openRow(rowEditorProps), closeRow() }` of the enclosing Form Fill. */
export const RowEditorContext = createContext(null);
