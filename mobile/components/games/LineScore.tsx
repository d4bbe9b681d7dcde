import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getSideEntrant } from '@homestand/domain/brackets/bracket';
import { sumBy } from '@homestand/domain/common/collections';
import type { Side } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import { getSideName } from '@homestand/domain/games/gameLabels';
import { buildLineScore, type LineScoreColumn } from '@homestand/domain/results/lineScore';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import { EntrantMark } from '@/components/brackets/EntrantMark';
import { TeamName } from '@/components/teams/TeamName';
import { DataTable, type DataColumn } from '@/components/ui/DataTable';
import { Panel } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/contexts/contentWidth';
import { useFontScale } from '@/contexts/fontScale';

/** The least width for a crest with a name, and for a crest alone. */
const NAME_COLUMN_WIDTH = 104;
const CREST_COLUMN_WIDTH = 44;
/** The screen's gutters and the table's borders and padding. */
const INSET_WIDTH = 36;
/** Room for a second digit in two totals, such as runs and hits. */
const TOTALS_EXTRA_WIDTH = 20;
const PREFERRED_COLUMN_WIDTH = 30;

function convertColumn({ label, name, isTotal, values, winner }: LineScoreColumn, minWidth: number): DataColumn<Side> {
  const characterCount = Math.max(label.length, values.home.length, values.away.length);
  return {
    key: name,
    heading: label,
    title: name,
    width: Math.max(minWidth, (isTotal ? 12 : 10) + characterCount * 8),
    isEmphasized: isTotal,
    getText: (side) => values[side],
    getColor: (side) => (winner === null || winner === side ? 'primary' : 'tertiary'),
  };
}

/** The score by period with the sport's totals: innings, quarters, halves, sets or bowling games. */
export function LineScore({ game, settings }: { game: Game; settings: GameSettings }): ReactNode {
  const availableWidth = (useContentWidth() - INSET_WIDTH) / useFontScale();
  const lineScore = buildLineScore(game, settings);
  if (lineScore.columns.length === 0) return null;
  // Columns narrow before the table scrolls, so nine innings fit a small phone.
  const minWidth = Math.min(
    PREFERRED_COLUMN_WIDTH,
    Math.floor((availableWidth - CREST_COLUMN_WIDTH - TOTALS_EXTRA_WIDTH) / lineScore.columns.length),
  );
  const columns = lineScore.columns.map((column) => convertColumn(column, minWidth));
  const hasNames = sumBy(columns, (column) => column.width) + NAME_COLUMN_WIDTH <= availableWidth;

  function renderTeam(side: Side): ReactNode {
    return (
      <View style={[layout.row, layout.fill, { paddingLeft: SPACING.gutter }]}>
        <EntrantMark entrant={getSideEntrant(game, side)} size={24} />
        {hasNames && <TeamName name={getSideName(game, side)} variant="caption" />}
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
          width: hasNames ? NAME_COLUMN_WIDTH : CREST_COLUMN_WIDTH,
          getText: (side) => getSideName(game, side),
          renderCell: renderTeam,
        }}
        columns={columns.filter((column) => !column.isEmphasized)}
        trailingColumns={columns.filter((column) => column.isEmphasized)}
      />
    </Panel>
  );
}
