import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatOrdinal } from '@homestand/domain/common/text';
import {
  listMedalColumns,
  MEDAL_ORDERING_NOTES,
  type MedalRow,
  type MedalTable,
} from '@homestand/domain/competitors/medals';
import { RankCell } from '@/components/standings/RankCell';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { DataTable, type DataColumn } from '@/components/ui/DataTable';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { openTeam } from '@/services/navigation';
import { useMyTeamIds } from '@/store/follows';

function AcademyCell({ row: { rank, team } }: { row: MedalRow }): ReactNode {
  return (
    <>
      <RankCell rank={rank} />
      <View style={[layout.row, layout.fill]}>
        <Crest owner={team} size={28} />
        <TeamName name={team.name} />
      </View>
    </>
  );
}

export function AcademyMedals({ table }: { table: MedalTable | undefined }): ReactNode {
  const myTeamIds = useMyTeamIds();
  if (!table?.rows.length) {
    return (
      <EmptyState
        icon="medal-outline"
        title="No medals yet"
        message="Academies appear here as the last rounds of each bracket are decided."
      />
    );
  }
  const columns = listMedalColumns(table).map((column): DataColumn<MedalRow> => ({
    ...column,
    title: column.key,
    width: column.key === 'points' ? 32 : 44,
    getText: (row) => String(row[column.key]),
    getColor: (row) => (row[column.key] === 0 ? 'tertiary' : 'primary'),
  }));
  return (
    <View style={layout.stack}>
      <Panel>
        <DataTable
          label="Medal table"
          rows={table.rows}
          getRowKey={({ team }) => team.id}
          leadingColumn={{
            heading: 'Academy',
            width: 152,
            getText: ({ rank, team }) => `${formatOrdinal(rank)}, ${team.name}`,
            renderCell: (row) => <AcademyCell row={row} />,
          }}
          columns={columns}
          rowHeight={56}
          onRowPress={({ team }) => openTeam(team.id)}
          isRowHighlighted={({ team }) => myTeamIds.includes(team.id)}
        />
      </Panel>
      <Text variant="caption" color="secondary">
        {MEDAL_ORDERING_NOTES[table.ordering]} Both losing semi-finalists take bronze, unless they meet for third place.
      </Text>
    </View>
  );
}
