import type { ReactNode } from 'react';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Two frames. */
export const RENDER_DELAY_MS = 32;

/** Renders changed children once the rest of the screen has been drawn. Unlike a transition, it is never interrupted. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDebouncedValue(children, RENDER_DELAY_MS);
}

interface DeferredMountProps {
  /** Read at mount only. */
  isDeferred: boolean;
  placeholder: ReactNode;
  children: ReactNode;
}

/** Mounts children once the placeholder has been drawn. */
export function DeferredMount({ isDeferred, placeholder, children }: DeferredMountProps): ReactNode {
  return useDebouncedValue(false, RENDER_DELAY_MS, isDeferred) ? placeholder : children;
}
