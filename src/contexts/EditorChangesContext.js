import { createContext } from 'react';

/** Holds `addListener(listener, fieldPath?)` for the changes of the open draft. */
export const EditorChangesContext = createContext(null);
