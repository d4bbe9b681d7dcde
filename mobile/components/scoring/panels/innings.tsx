import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOpposingSide } from '@homestand/domain/common/sides';
import { formatHalfInning } from '@homestand/domain/sports/innings/events';
import { OUT_VARIANTS } from '@homestand/domain/sports/innings/plays';
import {
  getActiveHalfInning,
  isInningsGameDecided,
  type HalfInning,
  type InningsState,
} from '@homestand/domain/sports/innings/state';
import { Crest } from '@/components/teams/Crest';
import { TeamName } from '@/components/teams/TeamName';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { BoxScoreButton } from '../BoxScoreButton';
import { ASSIST, OPTIONAL_PLAYER, REQUIRED_PLAYER } from '../eventForms';
import { PadButton, PadRow } from '../PadButton';
import type { PanelProps, SportConsole } from '../SportConsole';
import { SUBSTITUTION_ACTION, TeamPad, type TeamAction } from '../TeamColumns';

const BATTER = { ...OPTIONAL_PLAYER, label: 'Batter' };
const RUNNER = { ...OPTIONAL_PLAYER, label: 'Runner' };
const INNING = { field: 'period', label: 'Inning', minimum: 1, maximum: 50 } as const;

/** Batting plays name their inning, so they stay in it when an earlier out is removed. */
function listActionRows({ period, battingSide }: HalfInning): TeamAction[][] {
  const side = getOpposingSide(battingSide);
  return [
    [
      { label: 'Run', draft: { type: 'point', period } },
      { label: 'Hit', draft: { type: 'hit', period } },
      { label: 'Out', draft: { type: 'out', period } },
    ],
    [
      { label: 'Walk', icon: 'walk-outline', draft: { type: 'walk', period } },
      { label: 'Steal', icon: 'flash-outline', draft: { type: 'stat', variant: 'stolenBases', period } },
      { label: 'Error', icon: 'hand-left-outline', draft: { type: 'error', side } },
      { label: 'Pitcher', icon: 'baseball-outline', draft: { type: 'pitcher', side }, canChangeSide: true },
      { ...SUBSTITUTION_ACTION, canChangeSide: true },
    ],
  ];
}

function InningsPanel({ scoring }: PanelProps<InningsState>): ReactNode {
  const { state, context, game } = scoring;
  const isDecided = isInningsGameDecided(state, context);
  const halfInning = isDecided ? state : getActiveHalfInning(state);
  const team = game[`${halfInning.battingSide}Team`];
  return (
    <>
      <PadRow>
        <View accessible style={[layout.row, styles.battingTeam]}>
          <Crest owner={team} size={28} />
          <View style={layout.fill}>
            <TeamName name={team.name} variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3} />
            <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              Batting · {formatHalfInning(halfInning)}
            </Text>
          </View>
        </View>
        <BoxScoreButton scoring={scoring} />
        <PadButton
          isControl
          icon="swap-horizontal"
          label="End half"
          disabled={isDecided}
          onPress={() => scoring.startEvent({ type: 'periodEnd' })}
        />
      </PadRow>
      <View style={layout.tightStack}>
        <TeamPad scoring={scoring} side={halfInning.battingSide} rows={listActionRows(halfInning)} />
      </View>
    </>
  );
}

export const inningsConsole: SportConsole<InningsState> = {
  Panel: InningsPanel,
  forms: {
    point: {
      title: 'Run',
      players: [RUNNER, { ...ASSIST, label: 'RBI', skipLabel: 'No RBI' }],
      asksOption: true,
      counts: [INNING],
      options: [
        { label: 'Earned', fields: { variant: null } },
        { label: 'Unearned', fields: { variant: 'unearned' } },
      ],
    },
    hit: {
      title: 'Hit',
      players: [BATTER],
      asksOption: true,
      counts: [INNING],
      options: ['Single', 'Double', 'Triple', 'Home run'].map((label, index) => ({
        label,
        fields: { value: index + 1 },
      })),
    },
    out: {
      title: 'Out',
      players: [BATTER],
      asksOption: true,
      options: [
        { label: 'Out', fields: { variant: null, value: 1 } },
        ...Object.entries(OUT_VARIANTS).map(([variant, { label }]) => ({ label, fields: { variant, value: 1 } })),
        { label: 'Double play', fields: { variant: null, value: 2 } },
      ],
    },
    walk: {
      title: 'Walk',
      players: [BATTER],
      asksOption: true,
      options: [
        { label: 'Walk', fields: { variant: null } },
        { label: 'Hit by pitch', fields: { variant: 'hitByPitch' } },
      ],
    },
    stat: { title: 'Stolen base', players: [RUNNER] },
    error: { title: 'Error', players: [{ ...OPTIONAL_PLAYER, label: 'Fielder' }] },
    pitcher: { title: 'Pitcher', players: [{ ...REQUIRED_PLAYER, label: 'Now pitching' }] },
  },
  listInsertions: ({ side, period }) =>
    side && period
      ? listActionRows({ period, battingSide: side })
          .flat()
          .map(({ label, draft }) => ({ label, draft: { side, ...draft } }))
      : [],
  isPlayOver: isInningsGameDecided,
};

const styles = StyleSheet.create({ battingTeam: { flex: 2.2 } });
