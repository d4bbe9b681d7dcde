import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's default on a phone. In a browser it would mount twice as far ahead. */
const DRAW_DISTANCE = 250;

const ItemCountContext = createContext({ current: 0 });

function GuardedCell({ index, onLayout, ...props }: ViewProps & { index: number; ref?: Ref<View> }): ReactNode {
  const itemCountRef = use(ItemCountContext);
  return <View {...props} onLayout={(event) => index < itemCountRef.current && onLayout?.(event)} />;
}

/**
 * Drops a layout event that arrives after `data` shrank past its cell's index, on which FlashList throws:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function GuardedFlashList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={GuardedCell} drawDistance={DRAW_DISTANCE} {...props} />
    </ItemCountContext>
  );
}
