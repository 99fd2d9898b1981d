import { createContext } from 'react';

export const DraftEditorContext = createContext(null);
