import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useContentWidth } from '@/contexts/contentWidth';

interface CenteredItem {
  scrollRef: RefObject<ScrollView | null>;
  selectedFrame: LayoutRectangle | undefined;
  recordItemLayout: (index: number, event: LayoutChangeEvent) => void;
}

/** Keeps the selected item of a horizontal scroll view near its centre. */
export function useCenteredItem(selectedIndex: number): CenteredItem {
  const scrollRef = useRef<ScrollView>(null);
  const [frames, setFrames] = useState<Record<number, LayoutRectangle>>({});
  const width = useContentWidth();
  const selectedFrame = frames[selectedIndex];
  const animated = !useReducedMotion();

  useEffect(() => {
    if (selectedFrame)
      scrollRef.current?.scrollTo({ x: Math.max(0, selectedFrame.x + (selectedFrame.width - width) / 2), animated });
  }, [selectedFrame, width, animated]);

  return {
    scrollRef,
    selectedFrame,
    recordItemLayout: (index, { nativeEvent }) =>
      setFrames((previous) => ({ ...previous, [index]: nativeEvent.layout })),
  };
}
