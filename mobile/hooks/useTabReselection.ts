import { createContext, use, useEffect, useEffectEvent } from 'react';

/** Null outside the five tabs. */
export const TabNameContext = createContext<string | null>(null);

const listeners = new Set<(tabName: string) => void>();

export function emitTabReselection(tabName: string): void {
  for (const listener of listeners) listener(tabName);
}

/** Calls onReselect when the enclosing tab is pressed while it is already on screen. */
export function useTabReselection(onReselect: () => void): void {
  const ownTabName = use(TabNameContext);
  const handleReselection = useEffectEvent(onReselect);
  useEffect(() => {
    const listener = (tabName: string): void => {
      if (tabName === ownTabName) handleReselection();
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [ownTabName]);
}
