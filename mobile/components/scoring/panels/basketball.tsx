import type { ReactNode } from 'react';
import { formatCount } from '@homestand/domain/common/text';
import { getPlayerStats } from '@homestand/domain/events/gameState';
import { getSideIndex } from '@homestand/domain/results/scores';
import {
  BASKETBALL_STAT_LABELS,
  basketballPeriods,
  type BasketballState,
} from '@homestand/domain/sports/basketball/events';
import { Text } from '@/components/ui/Text';
import { BoxScoreButton } from '../BoxScoreButton';
import { ClockControls } from '../ClockControls';
import { ASSIST, OPTIONAL_PLAYER, REQUIRED_PLAYER, SCORER } from '../eventForms';
import type { PanelProps, SportConsole } from '../SportConsole';
import { SUBSTITUTION_ACTION, TeamColumns, type TeamAction } from '../TeamColumns';

const ACTION_ROWS: TeamAction[][] = [
  [1, 2, 3].map((value) => ({ label: `+${value}`, draft: { type: 'point', value } })),
  [
    { label: 'Foul', icon: 'hand-left-outline', draft: { type: 'foul' } },
    { label: 'Stat', icon: 'stats-chart-outline', draft: { type: 'stat', variant: 'rebounds' } },
    SUBSTITUTION_ACTION,
  ],
];

function BasketballPanel({ scoring }: PanelProps<BasketballState>): ReactNode {
  const { periodFouls, period } = scoring.state;
  return (
    <>
      <ClockControls scoring={scoring} periods={basketballPeriods} playControl={<BoxScoreButton scoring={scoring} />} />
      <TeamColumns
        scoring={scoring}
        getRows={() => ACTION_ROWS}
        renderDetail={(side) =>
          period > 0 && (
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
              {formatCount(periodFouls[period - 1]?.[getSideIndex(side)] ?? 0, 'foul')}
            </Text>
          )
        }
      />
    </>
  );
}

export const basketballConsole: SportConsole<BasketballState> = {
  Panel: BasketballPanel,
  forms: {
    point: {
      title: 'Basket',
      players: [SCORER, ASSIST],
      options: [
        { label: 'Free throw', fields: { value: 1 }, players: [SCORER] },
        { label: '2 points', fields: { value: 2 } },
        { label: '3 points', fields: { value: 3 } },
      ],
    },
    foul: { title: 'Foul', players: [OPTIONAL_PLAYER] },
    stat: {
      title: 'Statistic',
      players: [REQUIRED_PLAYER],
      asksOption: true,
      options: Object.entries(BASKETBALL_STAT_LABELS).map(([variant, label]) => ({ label, fields: { variant } })),
    },
  },
  isPlayOver: (state, context) =>
    state.isPeriodOver && basketballPeriods.getStartProblem(state.period + 1, state, context) !== null,
  getPlayerNote(state, playerId) {
    const { fouls } = getPlayerStats(state, playerId);
    return fouls ? formatCount(fouls, 'foul') : null;
  },
};
