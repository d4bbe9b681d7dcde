import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { layout, SPACING } from '@/constants/theme';
import { useColumnCount } from '@/contexts/contentWidth';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePreloadedItems } from '@/hooks/usePreloadedItems';
import type { Refresh } from '@/hooks/useRefresh';
import { useTabReselection } from '@/hooks/useTabReselection';
import { GuardedFlashList } from './GuardedFlashList';
import { RefreshShimmer } from './Skeleton';
import { Separator } from './Surfaces';

const KEYBOARD_PROPS = { keyboardShouldPersistTaps: 'handled', automaticallyAdjustKeyboardInsets: true } as const;

type ScreenListProps<Item> = FlashListProps<Item> & { refresh?: Refresh; ref?: Ref<FlashListRef<Item>> };

/** A screen's virtualised list, with gutters and room for the tab bar. */
export function ScreenList<Item>({ refresh, ref, ...props }: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current as FlashListRef<Item>);
  useTabReselection(() => listRef.current?.scrollToTop({ animated: true }));
  const data = usePreloadedItems(props.data);
  return (
    <>
      {refresh?.isSlow && <RefreshShimmer />}
      <GuardedFlashList
        ref={listRef}
        {...KEYBOARD_PROPS}
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: useBottomInset() }}
        // Filters replace the whole list, and holding the old position would scroll the header away.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh?.refreshing}
        onRefresh={refresh?.onRefresh}
        {...props}
        data={data}
        onEndReached={data === props.data ? props.onEndReached : undefined}
      />
    </>
  );
}

/** A ScreenList with two columns on a tablet. An item for which isFullWidth returns true spans both. */
export function ScreenGrid<Item>({
  isFullWidth,
  ...props
}: ScreenListProps<Item> & { isFullWidth?: (item: Item) => boolean }): ReactNode {
  const columnCount = useColumnCount();
  const paddingBottom = useBottomInset();
  if (columnCount === 1 || !props.data?.length) return <ScreenList {...props} masonry={false} />;
  // Rows have no fill, so their columns need more space between them than cards do.
  const hasSeparators = Boolean(props.ItemSeparatorComponent);
  const cellStyle = { paddingHorizontal: hasSeparators ? SPACING.gutter : SPACING.gutter / 2 };
  return (
    <ScreenList
      {...props}
      numColumns={columnCount}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isFullWidth?.(item) ? columnCount : 1;
      }}
      ItemSeparatorComponent={undefined}
      renderItem={(itemInfo) => (
        <View style={[cellStyle, layout.grow, styles.cell]}>
          {props.renderItem?.(itemInfo)}
          {hasSeparators && !isFullWidth?.(itemInfo.item) && <Separator />}
        </View>
      )}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter - cellStyle.paddingHorizontal, paddingBottom }}
      ListHeaderComponentStyle={cellStyle}
      ListFooterComponentStyle={cellStyle}
    />
  );
}

/** A screen's scrolling sections, with gutters and room for the tab bar. */
export function ScreenScrollView({
  refresh,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { refresh?: Refresh }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  useTabReselection(() => scrollRef.current?.scrollTo({ y: 0 }));
  return (
    <>
      {refresh?.isSlow && <RefreshShimmer />}
      <ScrollView
        ref={scrollRef}
        {...KEYBOARD_PROPS}
        contentContainerStyle={[
          layout.sections,
          styles.content,
          { paddingBottom: useBottomInset() },
          contentContainerStyle,
        ]}
        refreshControl={refresh && <RefreshControl refreshing={refresh.refreshing} onRefresh={refresh.onRefresh} />}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.gutter }, cell: { justifyContent: 'space-between' } });
