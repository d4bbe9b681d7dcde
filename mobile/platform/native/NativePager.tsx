import { useEffect, useRef, useState, type ReactNode } from 'react';
import PagerView from 'react-native-pager-view';
import { layout } from '@/constants/theme';
import type { PagerProps } from '../PlatformAdapters';

export function NativePager({ selectedIndex, onSelect, onDragStart, children }: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(selectedIndex);
  useEffect(() => pagerRef.current?.setPage(selectedIndex), [selectedIndex]);
  return (
    <PagerView
      ref={pagerRef}
      style={layout.fill}
      initialPage={initialIndex}
      onPageSelected={(event) => onSelect(event.nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') onDragStart?.();
      }}
    >
      {children}
    </PagerView>
  );
}
