import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Separator } from '@/components/ui/Surfaces';

interface ExpandableRowsProps {
  rowCount: number;
  collapsedCount: number;
  children: (visibleCount: number) => ReactNode;
}

/** Shows a table's first rows above a button that shows the rest. */
export function ExpandableRows({ rowCount, collapsedCount, children }: ExpandableRowsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as one row.
  if (rowCount <= collapsedCount + 1) return children(rowCount);
  return (
    <>
      {children(isExpanded ? rowCount : collapsedCount)}
      <Separator />
      <Button
        variant="text"
        label={isExpanded ? 'Show fewer' : `Show all ${rowCount}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
