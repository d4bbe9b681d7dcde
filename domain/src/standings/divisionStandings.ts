import { sumBy } from '../common/collections.ts';
import { getOpposingSide, SIDES, type Side } from '../common/sides.ts';
import { getLastNightGames } from '../games/lastNight.ts';
import { getSportRules } from '../sports/registry.ts';
import {
  getDivisionAfterMatchday,
  isCounted,
  listPlayedMatchdays,
  rankDivision,
  type DivisionSeason,
  type SeasonGame,
} from './divisionSeason.ts';
import { FORM_LENGTH, getFormResult, type FormResult } from './form.ts';
import { formatRecord } from './labels.ts';
import { computeRankRanges } from './rankRanges.ts';
import type { DivisionStandings, StandingsRow, StandingsView } from './standings.ts';
import { explainTie } from './tieExplanations.ts';
import type { Totals } from './totals.ts';

/** What one view of the table counts. */
interface TableSource {
  current: DivisionSeason;
  /** The table that movement is measured against. */
  previous?: DivisionSeason;
  side?: Side;
}

function assumeLiveOutcome(game: SeasonGame): SeasonGame {
  if (game.status !== 'live') return game;
  if (game.homeScore !== game.awayScore) return { ...game, outcome: game.homeScore > game.awayScore ? 'home' : 'away' };
  return getSportRules(game.sport).standings.hasRegularDraws ? { ...game, outcome: 'draw' } : game;
}

function selectTableSource(division: DivisionSeason, view: StandingsView, matchdayKey?: string): TableSource {
  if (view === 'live') {
    return { current: { ...division, games: division.games.map(assumeLiveOutcome) }, previous: division };
  }
  const matchdays = listPlayedMatchdays(division);
  const requestedIndex = matchdays.findIndex(({ key }) => key === matchdayKey);
  const matchdayIndex = requestedIndex >= 0 ? requestedIndex : matchdays.length - 1;
  const current = getDivisionAfterMatchday(division, matchdays, matchdayIndex);
  if (view !== 'overall') return { current: { ...current, zones: [], adjustments: [], tieDecisions: [] }, side: view };
  if (matchdayIndex <= 0) return { current };
  return { current, previous: getDivisionAfterMatchday(division, matchdays, matchdayIndex - 1) };
}

function getFormByTeamId({ current, side }: TableSource): Map<string, FormResult[]> {
  const formByTeamId = new Map(current.entries.map(({ team }) => [team.id, [] as FormResult[]]));
  // A game forfeited in advance joins a team's form after its earlier games, or it would stay the newest for months.
  const lastPlayedIndex = current.games.findLastIndex((game) => game.status === 'final' && game.forfeitedBy === null);
  const pendingTeamIds = new Set<string>();
  for (const [index, game] of current.games.entries()) {
    for (const gameSide of SIDES) {
      const teamId = gameSide === 'home' ? game.homeId : game.awayId;
      if (game.status === 'scheduled' && index > lastPlayedIndex) pendingTeamIds.add(teamId);
      if (game.status !== 'final' || pendingTeamIds.has(teamId) || (side && side !== gameSide)) continue;
      const result = game.outcome && getFormResult(game.outcome, gameSide);
      if (result) formByTeamId.get(teamId)?.push(result);
    }
  }
  return formByTeamId;
}

function listTeamScores(games: SeasonGame[], teamId: string): NonNullable<StandingsRow['liveScore']>[] {
  return games
    .filter(({ homeId, awayId }) => homeId === teamId || awayId === teamId)
    .map((game) => {
      const side = game.homeId === teamId ? 'home' : 'away';
      return { scoreFor: game[`${side}Score`], scoreAgainst: game[`${getOpposingSide(side)}Score`] };
    });
}

function computeGamesBehind(totals: Totals, leaderTotals: Totals): number {
  return (leaderTotals.wins - totals.wins + totals.losses - leaderTotals.losses) / 2;
}

/** An unknown matchdayKey gives the current table. The live view is always of the current table. */
export function buildDivisionStandings(
  division: DivisionSeason,
  view: StandingsView = 'overall',
  matchdayKey?: string,
): DivisionStandings {
  const source = selectTableSource(division, view, matchdayKey);
  const { current, previous } = source;
  const { config, entries } = division;
  const { columns } = getSportRules(config.sport).standings;
  const withdrawalModes = new Map(entries.map(({ team, withdrawalMode }) => [team.id, withdrawalMode]));

  const rankedTeams = rankDivision(current, source.side);
  // Before the first result every team ranks first, which is no position to move from.
  const previousTeams = previous?.games.some(isCounted) ? rankDivision(previous) : [];
  const previousRanks = new Map(previousTeams.map(({ entrant, rank }) => [entrant.id, rank]));
  const remainingGames = division.games.filter((game) => !isCounted(game));
  // The live table shows the official table's marks: a score in play makes nothing certain.
  const hasRankRanges = division.isScheduleComplete && (current === division || view === 'live');
  const competingTeams = hasRankRanges
    ? (view === 'live' ? rankDivision(division) : rankedTeams).filter(
        ({ entrant }) => withdrawalModes.get(entrant.id) !== 'voidAll',
      )
    : [];
  const rankRanges = computeRankRanges(competingTeams, remainingGames, config);
  const formByTeamId = getFormByTeamId(source);
  const liveGames = remainingGames.filter((game) => game.status === 'live');
  const lastNightGames = columns.includes('lastNightPoints') ? getLastNightGames(current.games) : [];

  const rows = rankedTeams.map((row, index): StandingsRow => {
    const { entrant: team, rank, totals } = row;
    const nextRow = rankedTeams[index + 1];
    const hasTieToExplain = nextRow && (totals.gamesPlayed + nextRow.totals.gamesPlayed > 0 || row.manualReason);
    const lastNightScores = listTeamScores(lastNightGames, team.id);
    return {
      rank,
      teamId: team.id,
      teamName: team.name,
      team,
      ...totals,
      record: formatRecord(config.sport, totals),
      form: formByTeamId.get(team.id)?.slice(-FORM_LENGTH) ?? [],
      movement: (previousRanks.get(team.id) ?? rank) - rank,
      gamesBehind: columns.includes('gamesBehind')
        ? computeGamesBehind(totals, (rankedTeams[0] ?? row).totals)
        : undefined,
      lastNightPoints: lastNightScores.length > 0 ? sumBy(lastNightScores, (score) => score.scoreFor) : undefined,
      tieExplanation: hasTieToExplain ? explainTie(config.sport, row, nextRow) : null,
      rankRange: rankRanges[competingTeams.findIndex(({ entrant }) => entrant.id === team.id)] ?? null,
      liveScore: (view === 'live' && listTeamScores(liveGames, team.id).at(-1)) || null,
      withdrawalMode: withdrawalModes.get(team.id) ?? null,
    };
  });

  return {
    divisionId: division.id,
    name: division.name,
    rows,
    zones: current.zones,
    isScheduleComplete: division.isScheduleComplete,
    adjustments: current.adjustments.map(({ id, teamId, points, reason }) => ({ id, teamId, points, reason })),
    tieDecisions: current.tieDecisions.map(({ id, teamIds, reason }) => ({ id, teamIds, reason })),
    liveGameIds: liveGames.map((game) => game.id),
  };
}
