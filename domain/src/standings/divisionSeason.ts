import type { Game } from '../games/game.ts';
import { groupByMatchday, type Matchday } from '../games/matchdays.ts';
import type { TeamSummary } from '../teams/team.ts';
import { computeStandings, type RankedEntrant, type StandingsOptions } from './computeStandings.ts';
import type { Adjustment, TieDecision, WithdrawalMode } from './standings.ts';
import type { StandingsConfig, StandingsGame } from './totals.ts';
import type { Zone } from './zones.ts';

export type SeasonGame = Omit<StandingsGame, 'outcome'> &
  Pick<
    Game,
    'id' | 'sport' | 'status' | 'outcome' | 'forfeitedBy' | 'startAt' | 'utcOffsetMinutes' | 'matchday' | 'roundName'
  >;
export type CountedGame = SeasonGame & StandingsGame;

/** Everything that one division's tables are computed from. */
export interface DivisionSeason {
  id: string;
  name: string;
  config: StandingsConfig;
  zones: Zone[];
  isScheduleComplete: boolean;
  entries: { team: TeamSummary; withdrawalMode: WithdrawalMode | null }[];
  /** The games of the division's teams in schedule order, without knockout, cancelled and voided games. */
  games: SeasonGame[];
  adjustments: (Adjustment & { createdAt: string })[];
  /** Newest first. */
  tieDecisions: (TieDecision & { createdAt: string })[];
}

export function isCounted(game: SeasonGame): game is CountedGame {
  return game.outcome !== null;
}

/** A team whose games are void ranks below all others. */
export function rankDivision(division: DivisionSeason, side?: StandingsOptions['side']): RankedEntrant<TeamSummary>[] {
  const { entries, games, config } = division;
  const listTeams = (isVoided: boolean): TeamSummary[] =>
    entries.filter((entry) => (entry.withdrawalMode === 'voidAll') === isVoided).map((entry) => entry.team);
  const rows = computeStandings(listTeams(false), games.filter(isCounted), config, {
    side,
    adjustments: division.adjustments.map(({ teamId, points }) => ({ entrantId: teamId, points })),
    manualOrders: division.tieDecisions.map(({ teamIds, reason }) => ({ entrantIds: teamIds, reason })),
  });
  const voidedRows = computeStandings(listTeams(true), [], config);
  return [...rows, ...voidedRows.map((row) => ({ ...row, rank: rows.length + 1, criterionValues: [] }))];
}

/** The matchdays up to the latest one played. A game brought forward or forfeited in advance starts no matchday. */
export function listPlayedMatchdays({ games }: DivisionSeason): Matchday<SeasonGame>[] {
  const matchdays = groupByMatchday(games);
  const latestIndex = matchdays.findLastIndex((matchday, index) => {
    const previousStartAt = matchdays[index - 1]?.medianGame?.startAt;
    const isEarly = ({ startAt }: SeasonGame): boolean =>
      startAt !== null && previousStartAt !== undefined && Date.parse(startAt) < Date.parse(previousStartAt);
    return matchday.games.some((game) => isCounted(game) && game.forfeitedBy === null && !isEarly(game));
  });
  return matchdays.slice(0, latestIndex + 1);
}

/** Replaces the games, and drops the adjustments and tie decisions that were made after nextMatchday began. */
function rewindDivision(
  division: DivisionSeason,
  games: SeasonGame[],
  nextMatchday: Matchday<SeasonGame>,
): DivisionSeason {
  const cutoffMs = nextMatchday.medianGame ? Date.parse(nextMatchday.medianGame.startAt) : Infinity;
  const isBeforeCutoff = ({ createdAt }: { createdAt: string }): boolean => Date.parse(createdAt) < cutoffMs;
  return {
    ...division,
    games,
    adjustments: division.adjustments.filter(isBeforeCutoff),
    tieDecisions: division.tieDecisions.filter(isBeforeCutoff),
  };
}

/** The division as it stood after matchdays[matchdayIndex]. After the last one, that is `division` itself. */
export function getDivisionAfterMatchday(
  division: DivisionSeason,
  matchdays: Matchday<SeasonGame>[],
  matchdayIndex: number,
): DivisionSeason {
  const nextMatchday = matchdays[matchdayIndex + 1];
  if (!nextMatchday) return division;
  const includedGames = new Set(matchdays.slice(0, matchdayIndex + 1).flatMap((matchday) => matchday.games));
  return rewindDivision(
    division,
    division.games.filter((game) => includedGames.has(game)),
    nextMatchday,
  );
}
