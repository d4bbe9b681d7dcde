import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { HAIRLINE, layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { COMPACT_FONT_SCALE } from '@/contexts/fontScale';
import { IsPageSelectedContext, SelectPageContext } from '@/contexts/pageSelection';
import { usePlatform } from '@/contexts/platform';
import { createStyleHook } from '@/contexts/theme';
import { useCenteredItem } from '@/hooks/useCenteredItem';
import { HorizontalRow } from './HorizontalRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TabbedPage {
  key: string;
  title: string;
  content: ReactNode;
}

function Underline({ x, width }: { x: number; width: number }): ReactNode {
  const position = useAnimatedStyle(() => ({
    left: withTiming(x, { duration: 250 }),
    width: withTiming(width, { duration: 250 }),
  }));
  return <Animated.View style={[useStyles().underline, position]} />;
}

/** Top tabs over swipeable pages. A page mounts when it is first selected or a swipe can reveal it. */
export function TabbedPages({ pages, initialKey }: { pages: TabbedPage[]; initialKey?: string }): ReactNode {
  const styles = useStyles();
  const { Pager } = usePlatform();
  const getPageIndex = (pageKey?: string): number =>
    Math.max(
      0,
      pages.findIndex(({ key }) => key === pageKey),
    );
  const [selectedIndex, setSelectedIndex] = useState(getPageIndex(initialKey));
  const [mountedIndexes, setMountedIndexes] = useState(new Set([selectedIndex]));
  const { scrollRef, selectedFrame, recordItemLayout } = useCenteredItem(selectedIndex);

  function selectPage(index: number): void {
    setSelectedIndex(index);
    setMountedIndexes((indexes) => new Set(indexes).add(index));
  }

  function mountAdjacentPages(): void {
    setMountedIndexes((indexes) => new Set([...indexes, selectedIndex - 1, selectedIndex + 1]));
  }

  return (
    <View style={layout.fill}>
      <View style={[layout.gutter, styles.bar]}>
        <HorizontalRow ref={scrollRef} role="tablist" contentContainerStyle={styles.tabs}>
          {pages.map(({ key, title }, index) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={index === selectedIndex}
              onPress={() => selectPage(index)}
              onLayout={(event) => recordItemLayout(index, event)}
              style={[layout.center, styles.tab]}
            >
              <Text
                variant="tab"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                color={index === selectedIndex ? 'primary' : 'tertiary'}
              >
                {title}
              </Text>
            </Touchable>
          ))}
          {selectedFrame && <Underline x={selectedFrame.x} width={selectedFrame.width} />}
        </HorizontalRow>
      </View>
      <SelectPageContext value={(pageKey) => selectPage(getPageIndex(pageKey))}>
        <Pager selectedIndex={selectedIndex} onSelect={selectPage} onDragStart={mountAdjacentPages}>
          {pages.map(({ key, content }, index) => (
            <View key={key} collapsable={false} style={styles.page}>
              <IsPageSelectedContext value={index === selectedIndex}>
                {mountedIndexes.has(index) && content}
              </IsPageSelectedContext>
            </View>
          ))}
        </Pager>
      </SelectPageContext>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderBottomWidth: HAIRLINE, borderColor: colors.separator },
  tabs: { gap: SPACING.section },
  tab: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  underline: { position: 'absolute', bottom: 0, height: 2, backgroundColor: colors.primary },
  // The native pager ignores flex on its pages.
  page: { width: '100%', height: '100%' },
}));
