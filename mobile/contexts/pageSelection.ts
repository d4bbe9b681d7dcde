import { createContext } from 'react';

/** False inside a page of TabbedPages that is mounted but not selected. */
export const IsPageSelectedContext = createContext(true);

/** Selects the page of the enclosing TabbedPages that has this key. */
export const SelectPageContext = createContext<(pageKey: string) => void>(() => undefined);
