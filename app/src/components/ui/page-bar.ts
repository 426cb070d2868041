import { createContext, type ReactNode } from 'react';

/** A strip that every page draws under its content, in room of its own. */
export const PageBar = createContext<ReactNode>(null);
