import { useState, type ReactNode } from 'react';
import { sortStatTable, type PlayerTable } from '@homestand/domain/statistics/statTable';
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

/** Players' season totals, sortable by any column. */
export function SeasonTable({ title, table, collapsedCount = Infinity }: SeasonTableProps): ReactNode {
  const [sortKey, setSortKey] = useState(table.sortKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { columns, rows } = sortStatTable(table, sortKey);
  return (
    <Section title={title} action={<Chip icon="swap-vertical" label="Sort" onPress={() => setIsSheetOpen(true)} />}>
      <Panel>
        <ExpandableRows rowCount={rows.length} collapsedCount={collapsedCount}>
          {(visibleCount) => (
            <PlayerStatTable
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
        options={columns.map(({ key, label }) => ({ value: key, label }))}
        value={sortKey}
        onChange={setSortKey}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
