import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportReport, RowReport, RowStatus } from '@homestand/domain/imports/importReport';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { layout, SPACING, type ColorRole } from '@/constants/theme';

const COLLAPSED_ROW_COUNT = 5;

const STATUS_STYLES: Record<RowStatus, { title: string; noteColor: ColorRole }> = {
  problem: { title: 'Problems', noteColor: 'red' },
  scoreChanged: { title: 'Changed final scores', noteColor: 'orange' },
  created: { title: 'New', noteColor: 'secondary' },
  updated: { title: 'Updated', noteColor: 'blue' },
  unchanged: { title: 'Already there', noteColor: 'secondary' },
  skipped: { title: 'Left out', noteColor: 'secondary' },
};

function PreviewRow({ row: { rowNumber, status, title, detail, note, value } }: { row: RowReport }): ReactNode {
  return (
    <View style={[layout.row, styles.row]}>
      <Text variant="caption" color="tertiary" style={styles.rowNumber}>
        Row {rowNumber}
      </Text>
      <View style={layout.fill}>
        <Text variant="row" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
        {Boolean(note) && <Text color={STATUS_STYLES[status].noteColor}>{note}</Text>}
      </View>
      {Boolean(value) && <Text variant="title">{value}</Text>}
    </View>
  );
}

/** The file's rows that have one status. */
export function PreviewRows({ report, status }: { report: ImportReport; status: RowStatus }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = report.rowCounts[status];
  if (rowCount === 0) return null;
  const { title } = STATUS_STYLES[status];
  const rows = report.rows
    .filter((row) => row.status === status)
    .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  const hiddenCount = rowCount - rows.length;
  return (
    <Section title={title} detail={String(rowCount)}>
      <SeparatedRows role="group" aria-label={title}>
        {rows.map((row) => (
          <PreviewRow key={row.rowNumber} row={row} />
        ))}
      </SeparatedRows>
      {hiddenCount > 0 &&
        (isExpanded ? (
          <Text color="secondary" align="center">
            And {hiddenCount} more
          </Text>
        ) : (
          <Button
            variant="text"
            label="Show more"
            aria-label={`Show more: ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.inner }, rowNumber: { minWidth: 40 } });
