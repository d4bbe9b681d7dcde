import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoxScore as BoxScoreData, BoxTable } from '@homestand/domain/statistics/boxScore';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Panel } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { ExpandableRows } from './ExpandableRows';
import { PlayerStatTable, StatLegend } from './StatTableView';

const COLLAPSED_ROW_COUNT = 5;

function BoxScoreTable({ teamName, table }: { teamName: string; table: BoxTable }): ReactNode {
  return (
    <ExpandableRows rowCount={table.rows.filter(({ player }) => player).length} collapsedCount={COLLAPSED_ROW_COUNT}>
      {(visibleCount) => (
        <PlayerStatTable
          label={`${teamName}: ${table.label}`}
          heading={table.label}
          columns={table.columns}
          rows={table.rows.filter(({ player }, rowIndex) => rowIndex < visibleCount || player === null)}
        />
      )}
    </ExpandableRows>
  );
}

export function BoxScore({ boxScore: { teams } }: { boxScore: BoxScoreData }): ReactNode {
  if (teams.length === 0) return null;
  const columns = teams.flatMap(({ tables }) => tables.flatMap((table) => table.columns));
  return (
    <Section title={columns.length > 0 ? 'Box score' : 'Line-ups'}>
      {teams.map(({ team, tables }) => (
        <Panel key={team.id}>
          <SeparatedRows>
            <View style={[layout.row, styles.teamHeading]}>
              <Crest owner={team} size={28} />
              <FontScaleLimit>
                <TeamName name={team.name} variant="rowStrong" />
              </FontScaleLimit>
            </View>
            {tables.map((table) => (
              <BoxScoreTable key={table.key} teamName={team.name} table={table} />
            ))}
          </SeparatedRows>
        </Panel>
      ))}
      <StatLegend columns={columns} />
    </Section>
  );
}

const styles = StyleSheet.create({ teamHeading: { padding: SPACING.gutter } });
