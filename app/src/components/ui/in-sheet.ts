import { createContext } from 'react';

/** True inside a sheet, which is a card itself. */
export const InSheet = createContext(false);
