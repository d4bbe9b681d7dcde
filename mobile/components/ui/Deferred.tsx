import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` at once, and renders their updates after the rest of the screen has been painted. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
