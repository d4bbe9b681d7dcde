import { createContext } from 'react';

/** False inside a page of TabbedPages that is mounted but not selected. */
export const IsPageSelectedContext = createContext(true);
