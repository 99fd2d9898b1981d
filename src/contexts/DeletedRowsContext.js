import { createContext } from 'react';

/** Holds the result of createDeletedRows for the shown section. */
export const DeletedRowsContext = createContext(null);
