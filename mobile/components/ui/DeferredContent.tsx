import { useEffect, useState, type ReactNode } from 'react';
import { runAfterPaint } from '@/services/runAfterPaint';

/** Renders changed children once the rest of the screen has been drawn. Unlike a transition, it is never interrupted. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const [deferredChildren, setDeferredChildren] = useState(children);
  useEffect(() => runAfterPaint(() => setDeferredChildren(children)), [children]);
  return deferredChildren;
}
