import { createContext } from 'react';

/** Whether the sheet around a component has come up. Undefined outside any sheet. */
export const SheetShown = createContext<boolean | undefined>(undefined);
