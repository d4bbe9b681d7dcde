import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { layout, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { Refresh } from '@/hooks/useRefresh';
import { RefreshShimmer } from './Skeleton';

const KEYBOARD_PROPS = { keyboardShouldPersistTaps: 'handled', automaticallyAdjustKeyboardInsets: true } as const;

/** A screen's virtualised list, with gutters and room for the tab bar. */
export function ScreenList<Item>({
  refresh,
  ...props
}: FlashListProps<Item> & { refresh?: Refresh; ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <>
      {refresh?.isSlow && <RefreshShimmer />}
      <FlashList
        {...KEYBOARD_PROPS}
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom: useBottomInset() }}
        // Filters replace the whole list, and holding the old position would scroll the header away.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh?.refreshing}
        onRefresh={refresh?.onRefresh}
        {...props}
      />
    </>
  );
}

/** A screen's scrolling sections, with gutters and room for the tab bar. */
export function ScreenScrollView({
  refresh,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { refresh?: Refresh; ref?: Ref<ScrollView> }): ReactNode {
  return (
    <>
      {refresh?.isSlow && <RefreshShimmer />}
      <ScrollView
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

const styles = StyleSheet.create({ content: { padding: SPACING.gutter } });
