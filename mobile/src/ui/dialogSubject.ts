import { createContext } from 'react';

/** The record that a part of the screen is about. Every dialog opened from within names it, since it hides the page. */
export const DialogSubject = createContext<string | undefined>(undefined);
