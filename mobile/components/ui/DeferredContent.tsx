import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/constants/theme';
import { runAfterPaint } from '@/services/runAfterPaint';

/** Renders changed children once the rest of the screen has been drawn. Unlike a transition, it is never interrupted. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const [deferredChildren, setDeferredChildren] = useState(children);
  useEffect(() => runAfterPaint(() => setDeferredChildren(children)), [children]);

  // A touch renders them at once, so that its release cannot call an outdated handler.
  function handleTouchStart(): boolean {
    setDeferredChildren(children);
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart} style={layout.fill}>
      {deferredChildren}
    </View>
  );
}
