import type { ReactNode } from 'react';
import { getOpposingSide, type Side } from '@homestand/domain/common/sides';
import { VOLLEYBALL_POINT_VARIANTS, type PadelState } from '@homestand/domain/sports/sets/events';
import { isSuperTiebreak } from '@homestand/domain/sports/sets/setFormats';
import { isMatchDecided } from '@homestand/domain/sports/sets/state';
import { Text } from '@/components/ui/Text';
import { ASSIST, OPTIONAL_PLAYER, REQUIRED_PLAYER } from '../eventForms';
import type { PanelProps, SportConsole } from '../SportConsole';
import { SUBSTITUTION_ACTION, TeamColumns, type TeamAction } from '../TeamColumns';

const POINT_VARIANTS = Object.entries(VOLLEYBALL_POINT_VARIANTS).map(([variant, { label }]) => ({ variant, label }));

function FinishedSets({ scoring: { state } }: PanelProps): ReactNode {
  const setScores = state.periodScores.slice(0, state.score[0] + state.score[1]);
  if (setScores.length === 0) return null;
  return (
    <Text variant="caption" color="secondary" align="center">
      Sets: {setScores.map((setScore) => setScore.join('–')).join('  ·  ')}
    </Text>
  );
}

function VolleyballPanel({ scoring }: PanelProps): ReactNode {
  const disabled = isMatchDecided(scoring.state, scoring.context.settings);
  const rows: TeamAction[][] = [
    [{ label: 'Point', disabled, draft: { type: 'point' } }],
    POINT_VARIANTS.map(({ variant, label }) => ({ label, disabled, draft: { type: 'point', variant } })),
    [{ label: 'Dig', icon: 'shield-outline', draft: { type: 'stat', variant: 'digs' } }, SUBSTITUTION_ACTION],
  ];
  return (
    <>
      <FinishedSets scoring={scoring} />
      <TeamColumns scoring={scoring} getRows={() => rows} />
    </>
  );
}

export const volleyballConsole: SportConsole = {
  Panel: VolleyballPanel,
  forms: {
    point: {
      title: 'Point',
      options: [
        { label: 'Point', fields: { variant: null }, players: [{ ...OPTIONAL_PLAYER, isDeferred: true }] },
        ...POINT_VARIANTS.map(({ variant, label }) => ({
          label,
          fields: { variant },
          players: variant === 'kill' ? [OPTIONAL_PLAYER, ASSIST] : [OPTIONAL_PLAYER],
        })),
      ],
    },
    stat: { title: 'Dig', players: [REQUIRED_PLAYER] },
  },
  listInsertions: ({ side }) => [{ label: 'Point', draft: { type: 'point', side: side ?? 'home' } }],
  isPlayOver: (state, { settings }) => isMatchDecided(state, settings),
};

function PadelPanel({ scoring }: PanelProps<PadelState>): ReactNode {
  const { state, context, game } = scoring;
  const disabled = padelConsole.isPlayOver(state, context);
  const isTiebreak = state.tiebreakScore !== null || isSuperTiebreak(state.score[0] + state.score[1], context.settings);

  function getRows(side: Side): TeamAction[][] {
    const retirement: TeamAction = {
      label: 'Retired',
      'aria-label': `Retired, ${game[`${side}Team`].name}`,
      icon: 'medkit-outline',
      disabled,
      draft: { type: 'ending', side: getOpposingSide(side) },
    };
    return [
      [{ label: isTiebreak ? 'Point' : 'Game', disabled, draft: { type: 'point' } }],
      [{ label: 'Line-up', icon: 'people-outline', draft: { type: 'appearance' } }, retirement],
    ];
  }

  return (
    <>
      <FinishedSets scoring={scoring} />
      {isTiebreak && !disabled && (
        <Text variant="label" align="center">
          Tiebreak · point by point
        </Text>
      )}
      <TeamColumns scoring={scoring} getRows={getRows} />
    </>
  );
}

export const padelConsole: SportConsole<PadelState> = {
  Panel: PadelPanel,
  forms: { point: { title: 'Won by' }, ending: { title: 'Won by retirement' } },
  listInsertions: ({ side }) => [{ label: 'Game or tiebreak point', draft: { type: 'point', side: side ?? 'home' } }],
  isPlayOver: (state, { settings }) => state.retirementWinner !== null || isMatchDecided(state, settings),
};
