import { useState, type ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';

interface EditedItemBoundaryProps<Item> {
  items: readonly Item[];
  /** Undefined for a new item. */
  itemId: string | undefined;
  /** Replaces the default state of an unknown itemId. */
  notFound?: EmptyStateProps;
  children: (item: Item | undefined) => ReactNode;
}

/** Finds the item that a form edits, and remembers it so that the form stays while its screen closes after a deletion. */
export function EditedItemBoundary<Item extends { id: string }>({
  items,
  itemId,
  notFound,
  children,
}: EditedItemBoundaryProps<Item>): ReactNode {
  const [item, setItem] = useState<Item>();
  const listedItem = items.find(({ id }) => id === itemId);
  if (listedItem && listedItem !== item) setItem(listedItem);
  if (item || itemId === undefined) return children(item);
  return <EmptyState icon="search-outline" title="Not found" message="It may have been deleted." {...notFound} />;
}
