import { createContext } from 'react';

/** What Enter does in a text box. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
