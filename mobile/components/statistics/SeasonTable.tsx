import { useState, type ReactNode } from 'react';
import { moveColumnFirst, sortStatTable, type PlayerTable } from '@homestand/domain/statistics/statTable';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { Panel } from '@/components/ui/Surfaces';
import { ExpandableRows } from './ExpandableRows';
import { PlayerStatTable, StatLegend } from './StatTableView';

interface SeasonTableProps {
  title: string;
  table: PlayerTable;
  collapsedCount?: number;
}

/** Players' season totals, sortable by any column. The chosen column moves beside the names, into view. */
export function SeasonTable({ title, table, collapsedCount = Infinity }: SeasonTableProps): ReactNode {
  const [chosenKey, setChosenKey] = useState<string>();
  const sortKey = chosenKey ?? table.sortKey;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { columns, rows } = moveColumnFirst(sortStatTable(table, sortKey), chosenKey);
  return (
    <Section title={title} action={<Chip icon="swap-vertical" label="Sort" onPress={() => setIsSheetOpen(true)} />}>
      <Panel>
        <ExpandableRows rowCount={rows.length} collapsedCount={collapsedCount}>
          {(visibleCount) => (
            <PlayerStatTable
              // Resets the horizontal scroll offset.
              key={sortKey}
              label={title}
              heading="Name"
              columns={columns}
              rows={rows.slice(0, visibleCount)}
              emphasizedColumnKey={sortKey}
            />
          )}
        </ExpandableRows>
      </Panel>
      <StatLegend columns={columns} />
      <OptionSheet
        label="Sort by"
        options={table.columns.map(({ key, label }) => ({ value: key, label }))}
        value={sortKey}
        onChange={setChosenKey}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
