import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@homestand/domain/common/text';
import type { EventDraft } from '@homestand/domain/events/eventDraft';
import { getGameNumber, type BowlingState } from '@homestand/domain/sports/bowling/events';
import { buildScorecard, PIN_COUNT } from '@homestand/domain/sports/bowling/frames';
import { computeAbsentScore } from '@homestand/domain/sports/bowling/night';
import { findNextBowler } from '@homestand/domain/sports/bowling/turns';
import { Crest } from '@/components/teams/Crest';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { REQUIRED_PLAYER } from '../eventForms';
import { PadButton, PadRow } from '../PadButton';
import type { PanelProps, SportConsole } from '../SportConsole';
import { BowlingScorecard } from './BowlingScorecard';

const BOWLER = { ...REQUIRED_PLAYER, label: 'Bowler' };
const MARK_NAMES: Record<string, string> = { X: 'Strike', '/': 'Spare' };

type Turn = Pick<EventDraft, 'playerId' | 'side' | 'period'>;

/** The bowler and game of the next ball. A choice by the scorer holds until the log next changes. */
function useTurn({ state, events, countedEvents }: PanelProps<BowlingState>['scoring']): [Turn, (turn: Turn) => void] {
  const [choice, setChoice] = useState<{ turn: Turn; eventCount: number }>();
  const lastBall = countedEvents.findLast(({ type }) => type === 'frame');
  const { playerId, side = 'home' } = findNextBowler(state.bowlers, lastBall?.playerId) ?? {};
  return [
    choice?.eventCount === events.length ? choice.turn : { playerId, side },
    (turn) => setChoice({ turn, eventCount: events.length }),
  ];
}

function BowlingPanel({ scoring }: PanelProps<BowlingState>): ReactNode {
  const { state, context, game, players } = scoring;
  const { periodCount } = context.settings;
  const [turn, setTurn] = useTurn(scoring);
  const [isGameSheetOpen, setIsGameSheetOpen] = useState(false);
  const { playerId, side } = turn;
  const player = players.find(({ id }) => id === playerId);
  const team = game[`${side ?? 'home'}Team`];
  const games = state.bowlers.find((bowler) => bowler.playerId === playerId)?.games ?? [];
  const period = Math.min(getGameNumber(games, turn), periodCount);
  const balls = games[period - 1] ?? [];
  const scorecard = buildScorecard(balls);

  function markAbsent(): void {
    const average = context.averagesByPlayerId[playerId ?? ''];
    const value = average === undefined ? null : computeAbsentScore(average);
    scoring.composeEvent({ type: 'absence', side, playerId, value });
  }

  function renderKey(value: number): ReactNode {
    const isPossible = scorecard.standingPins > 0 && value <= scorecard.standingPins;
    const mark = isPossible
      ? buildScorecard([...balls, value])
          .frames.at(-1)
          ?.marks.at(-1)
      : undefined;
    const markName = MARK_NAMES[mark ?? ''];
    return (
      <PadButton
        key={value}
        isLarge
        label={(markName && mark) ?? String(value)}
        aria-label={markName ?? formatCount(value, 'pin')}
        fillColor={markName && team.color}
        disabled={!player || !isPossible}
        onPress={() => scoring.startEvent({ type: 'frame', side, playerId, period, value })}
      />
    );
  }

  return (
    <View style={layout.tightStack}>
      <View style={layout.tightRow}>
        <TouchableCard
          summary={player ? `Bowler: ${player.name}` : 'Choose the bowler'}
          onPress={() =>
            scoring.startEvent(
              { type: 'frame', side },
              { title: 'Who bowls next?', canChangeSide: true, onSubmit: setTurn },
            )
          }
          style={[layout.row, styles.bowler]}
        >
          {player && <Crest owner={team} size={24} />}
          <Text variant="rowStrong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={layout.fill}>
            {player?.name ?? 'Choose the bowler'}
          </Text>
          <Icon name="chevron-down" size={16} />
        </TouchableCard>
        <Chip label={`Game ${period}`} onPress={() => setIsGameSheetOpen(true)} />
        <IconButton icon="grid-outline" label="Box score" onPress={() => scoring.openSheet({ kind: 'boxScore' })} />
      </View>
      <BowlingScorecard scorecard={scorecard} />
      <PadRow>{[0, 1, 2, 3, 4, 5].map(renderKey)}</PadRow>
      <PadRow>
        {[6, 7, 8, 9, PIN_COUNT].map(renderKey)}
        <PadButton
          label="Absent"
          icon="person-remove-outline"
          disabled={!player || games.length > 0}
          onPress={markAbsent}
        />
      </PadRow>
      <OptionSheet
        label="Game"
        isOpen={isGameSheetOpen}
        onClose={() => setIsGameSheetOpen(false)}
        options={Array.from({ length: periodCount }, (_value, index) => ({
          value: index + 1,
          label: `Game ${index + 1}`,
        }))}
        value={period}
        onChange={(value) => setTurn({ playerId, side, period: value })}
      />
    </View>
  );
}

export const bowlingConsole: SportConsole<BowlingState> = {
  Panel: BowlingPanel,
  forms: {
    frame: {
      title: 'Ball',
      players: [BOWLER],
      counts: [
        { field: 'value', label: 'Pins', minimum: 0, maximum: PIN_COUNT },
        { field: 'nextValue', label: 'Second ball', minimum: 0, maximum: PIN_COUNT, isOptional: true },
      ],
    },
    absence: {
      title: 'Absent bowler',
      players: [BOWLER],
      counts: [{ field: 'value', label: 'Score per game', minimum: 0, maximum: 300 }],
    },
  },
  listInsertions({ type, side, playerId, period }) {
    const draft = { type, side, playerId, period, value: 0 };
    if (type !== 'frame') return [];
    return [
      { label: 'One ball', draft },
      { label: 'Two balls', draft: { ...draft, nextValue: 0 } },
      { label: 'Strike', draft: { ...draft, value: PIN_COUNT } },
    ];
  },
  isPlayOver: ({ bowlers, period }, { settings }) =>
    period === settings.periodCount &&
    bowlers.every(({ games, absentScore }) => absentScore !== null || getGameNumber(games, {}) > period),
  getPlayerNote: ({ bowlers }, playerId) =>
    bowlers.some((bowler) => bowler.playerId === playerId && bowler.absentScore !== null) ? 'Absent' : null,
};

const styles = StyleSheet.create({
  bowler: { flex: 1, minHeight: TOUCH_TARGET, paddingVertical: 0, paddingHorizontal: SPACING.inner },
});
