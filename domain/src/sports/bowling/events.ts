import type { Side } from '../../common/sides.ts';
import { formatCount } from '../../common/text.ts';
import { rejectEvent, rejectEventType, requirePlayerId, requireTeam } from '../../events/eventChecks.ts';
import type { EventDescription, EventPlayerNames, EventRules, EventTransition } from '../../events/EventRules.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import { createResult, INITIAL_GAME_STATE, upsertByPlayerId, type GameState } from '../../events/gameState.ts';
import { UNTIMED_LIVE_STATUS } from '../../events/liveStatus.ts';
import { describeAction } from '../../events/playerEvents.ts';
import type { ScoringContext } from '../../events/scoringContext.ts';
import { reviseStats } from './averageChanges.ts';
import { buildScorecard } from './frames.ts';
import { computeAbsentScore, computeHandicap, computeNightResult, getGameKey, type BowlerStats } from './night.ts';
import { bowlingResultRules } from './results.ts';

export interface BowlerState {
  playerId: string;
  side: Side;
  /** The pins of each ball, per game. A game that the bowler sat out is empty. */
  games: number[][];
  /** Counts for the team in every game; null for a bowler who is present. */
  absentScore: number | null;
}

/** `period` is the latest game that anyone has started. */
export interface BowlingState extends GameState {
  bowlers: BowlerState[];
}

function isGameInPlay(balls: number[]): boolean {
  return balls.length > 0 && buildScorecard(balls).standingPins > 0;
}

/** event.period lets a bowler join in a later game. */
export function getGameNumber(games: number[][], event: Pick<GameEvent, 'period'>): number {
  return event.period ?? (games.findIndex(isGameInPlay) + 1 || games.length + 1);
}

function findBowler(state: BowlingState, event: GameEvent): BowlerState | undefined {
  return state.bowlers.find((bowler) => bowler.playerId === event.playerId);
}

function addBall(bowler: BowlerState, event: GameEvent, { settings }: ScoringContext): BowlerState {
  if (bowler.absentScore !== null) rejectEvent('playerId', 'This bowler is marked absent.');
  const gameNumber = getGameNumber(bowler.games, event);
  const balls = bowler.games[gameNumber - 1] ?? [];
  const { standingPins } = buildScorecard(balls);
  if (gameNumber > settings.periodCount || standingPins === 0) rejectEvent('playerId', 'This bowler has finished.');
  const pins = event.value ?? rejectEvent('value', 'Enter how many pins fell.');
  if (pins > standingPins) rejectEvent('value', `This ball can take at most ${formatCount(standingPins, 'pin')}.`);
  const games = Array.from({ length: Math.max(bowler.games.length, gameNumber) }, (_value, index) =>
    index === gameNumber - 1 ? [...balls, pins] : (bowler.games[index] ?? []),
  );
  return { ...bowler, games };
}

/** A forgotten frame is one event, because the balls after it may be impossible with only half of it inserted. */
function addBalls(bowler: BowlerState, event: GameEvent, context: ScoringContext): BowlerState {
  const updatedBowler = addBall(bowler, event, context);
  if (typeof event.nextValue !== 'number') return updatedBowler;
  return addBall(
    updatedBowler,
    { ...event, period: getGameNumber(bowler.games, event), value: event.nextValue },
    context,
  );
}

function markAbsent(bowler: BowlerState, event: GameEvent, { averagesByPlayerId }: ScoringContext): BowlerState {
  if (bowler.games.length > 0) rejectEvent('playerId', 'This bowler has already bowled tonight.');
  if (typeof event.value === 'number') return { ...bowler, absentScore: event.value };
  const average =
    averagesByPlayerId[bowler.playerId] ??
    rejectEvent('value', 'This bowler has no average yet. Enter the absent score.');
  return { ...bowler, absentScore: computeAbsentScore(average) };
}

function getLoggedStats(
  { playerId, games, absentScore }: BowlerState,
  state: BowlingState,
  context: ScoringContext,
): BowlerStats {
  const handicap = computeHandicap(context.averagesByPlayerId[playerId] ?? null, context.settings);
  const stats: BowlerStats = handicap > 0 ? { handicap } : {};
  if (absentScore !== null) {
    for (let gameIndex = 0; gameIndex < state.period; gameIndex++) stats[getGameKey(gameIndex)] = absentScore;
    return { ...stats, isAbsent: 1 };
  }
  const marks: string[] = [];
  for (const [gameIndex, balls] of games.entries()) {
    const { frames, total } = buildScorecard(balls);
    if (frames.length > 0) stats[getGameKey(gameIndex)] = total;
    marks.push(...frames.flatMap((frame) => frame.marks));
  }
  const countMarks = (symbol: string): number => marks.filter((mark) => mark === symbol).length;
  return { ...stats, strikes: countMarks('X'), spares: countMarks('/') };
}

function getBowlerStats(bowler: BowlerState, state: BowlingState, context: ScoringContext): BowlerStats {
  const stats = getLoggedStats(bowler, state, context);
  const revisedAverage = context.revisedAveragesByPlayerId?.[bowler.playerId];
  if (revisedAverage === undefined) return stats;
  return reviseStats(stats, context.averagesByPlayerId[bowler.playerId] ?? null, revisedAverage, context.settings);
}

function describeGame(period: number, { settings }: ScoringContext): { period: number; periodLabel: string } {
  return { period, periodLabel: bowlingResultRules.getPeriodName(period - 1, settings) };
}

function describeBowlingEvent(
  { event, previousState, state }: EventTransition<BowlingState>,
  names: EventPlayerNames,
  context: ScoringContext,
): EventDescription {
  if (event.type === 'absence') return { ...describeAction('Absent', names), kind: 'play' };
  const game = describeGame(getGameNumber(findBowler(previousState, event)?.games ?? [], event), context);
  const { frames, total, standingPins } = buildScorecard(findBowler(state, event)?.games[game.period - 1] ?? []);
  if (standingPins === 0)
    return { ...game, ...describeAction(`Bowled ${total}`, names), kind: 'score', isKeyEvent: true };
  const markName = { X: 'Strike', '/': 'Spare' }[frames.at(-1)?.marks.at(-1) ?? ''];
  const pinsLabel =
    typeof event.nextValue === 'number'
      ? `${event.value} and ${formatCount(event.nextValue, 'pin')}`
      : formatCount(event.value ?? 0, 'pin');
  const action = describeAction(markName ?? pinsLabel, names);
  return { ...game, ...action, kind: 'play', timeLabel: `F${frames.length}`, isLogOnly: !markName };
}

export const bowlingEventRules: EventRules<BowlingState> = {
  initialState: { ...INITIAL_GAME_STATE, bowlers: [] },
  requiresAverages: true,
  applyGameEvent(state, event, context) {
    if (event.type !== 'frame' && event.type !== 'absence') return rejectEventType();
    const { side } = requireTeam(event, context);
    const current = findBowler(state, event) ?? {
      playerId: requirePlayerId(event),
      side,
      games: [],
      absentScore: null,
    };
    const bowler = (event.type === 'frame' ? addBalls : markAbsent)(current, event, context);
    return {
      ...state,
      period: Math.max(state.period, bowler.games.length),
      bowlers: upsertByPlayerId(state.bowlers, bowler),
    };
  },
  getResult(state, context) {
    const listStats = (side: Side): BowlerStats[] =>
      state.bowlers.filter((bowler) => bowler.side === side).map((bowler) => getBowlerStats(bowler, state, context));
    return createResult(
      [0, 0],
      computeNightResult({ home: listStats('home'), away: listStats('away') }, context.settings),
    );
  },
  getFinishProblem(state, context) {
    const { bowlers, period } = state;
    if (period === 0 || new Set(bowlers.map((bowler) => bowler.side)).size < 2) return 'Both teams need a score first.';
    if (bowlers.some((bowler) => bowler.games.some(isGameInPlay))) return 'A bowler is still in the middle of a game.';
    const { homeScore, awayScore } = bowlingEventRules.getResult(state, context, true);
    return context.isKnockout && homeScore === awayScore
      ? 'The points are level. Enter the result on the match page, and choose who won the tiebreak.'
      : null;
  },
  deriveStatLines: (state, context) =>
    state.bowlers.map((bowler) => ({
      playerId: bowler.playerId,
      teamId: context[`${bowler.side}TeamId`],
      stats: getBowlerStats(bowler, state, context),
    })),
  getLiveStatus: (state, context) => ({
    ...UNTIMED_LIVE_STATUS,
    ...describeGame(Math.max(1, state.period), context),
    detail: bowlingEventRules.getResult(state, context, false).periodScores.at(-1)?.join('–') ?? null,
  }),
  describeEvent: describeBowlingEvent,
};
