import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sumBy } from '@homestand/domain/common/collections';
import type { Side } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import { buildLineScore, type LineScoreColumn } from '@homestand/domain/results/lineScore';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { DataTable, type DataColumn } from '@/components/ui/DataTable';
import { Panel } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';

/** Above this total width of the score columns, the narrowest phone has room for a crest and no name. */
const MAX_WIDTH_BESIDE_NAMES = 190;

function convertColumn({ label, name, isTotal, values, winner }: LineScoreColumn): DataColumn<Side> {
  const characterCount = Math.max(label.length, values.home.length, values.away.length);
  return {
    key: name,
    heading: label,
    title: name,
    width: 16 + characterCount * 8,
    isEmphasized: isTotal,
    getText: (side) => values[side],
    getColor: (side) => (winner === null || winner === side ? 'primary' : 'tertiary'),
  };
}

/** The score by period with the sport's totals: innings, quarters, halves, sets or bowling games. */
export function LineScore({ game, settings }: { game: Game; settings: GameSettings }): ReactNode {
  const columns = buildLineScore(game, settings).columns.map(convertColumn);
  if (columns.length === 0) return null;
  const hasNames = sumBy(columns, (column) => column.width) <= MAX_WIDTH_BESIDE_NAMES;

  function renderTeam(side: Side): ReactNode {
    const team = game[`${side}Team`];
    return (
      <View style={[layout.row, layout.fill, { paddingLeft: SPACING.gutter }]}>
        <Crest owner={team} size={24} />
        {hasNames && <TeamName name={team.name} variant="caption" />}
      </View>
    );
  }

  return (
    <Panel>
      <DataTable
        label="Line score"
        rows={getSportRules(game.sport).sideOrder}
        getRowKey={(side) => side}
        leadingColumn={{
          heading: '',
          width: hasNames ? 96 : 44,
          getText: (side) => game[`${side}Team`].name,
          renderCell: renderTeam,
        }}
        columns={columns.filter((column) => !column.isEmphasized)}
        trailingColumns={columns.filter((column) => column.isEmphasized)}
      />
    </Panel>
  );
}
