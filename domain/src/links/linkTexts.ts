import { formatOmittedTies, truncateRanking, type Ranking } from '../common/rankings.ts';
import { formatOrdinal, joinDetails } from '../common/text.ts';
import { formatVenueDateTime } from '../common/venueTime.ts';
import { MEDALS, type MedalTable } from '../competitors/medals.ts';
import type { Game } from '../games/game.ts';
import { formatMatchup, getResultNote, getStatusLabel } from '../games/gameLabels.ts';
import { findPastSeasonId, getDivisionLabel, type LeagueDetail } from '../leagues/league.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import { formatColumnValue } from '../standings/columns.ts';
import { getColumnLabel } from '../standings/labels.ts';
import type { StandingsRow } from '../standings/standings.ts';
import type { LeaderTable } from '../statistics/leaders.ts';
import { formatTeamCompetition, type TeamDetail } from '../teams/teamDetail.ts';

// Texts for share messages and link previews. Both are read days later, so dates are never relative.

const SUMMARY_ROW_COUNT = 3;

/** "Final: Rovers 1–1 United (4–3 pens)" or "Rovers vs United". */
export function formatGameHeadline(game: Game): string {
  if (game.status === 'scheduled') return formatMatchup(game);
  const note = game.status === 'final' ? getResultNote(game) : game.liveStatus?.periodLabel;
  return `${getStatusLabel(game)}: ${formatMatchup(game)}${note ? ` (${note})` : ''}`;
}

/** "Sat 9 Jan, 15:00 · Mill Park". A postponed game's old date is omitted. */
export function formatStartAndVenue({ status, startAt, utcOffsetMinutes, venue }: Game): string {
  const start = startAt !== null && status !== 'postponed' && formatVenueDateTime(startAt, utcOffsetMinutes);
  return joinDetails([start, venue?.name]);
}

/** "2nd in First Division · Riverside League". */
export function formatTeamSummary({ standing, division, league }: TeamDetail): string {
  if (league.kind === 'standalone') return joinDetails([formatTeamCompetition({ league, division }), standing?.record]);
  const position = standing?.gamesPlayed ? `${formatOrdinal(standing.rank)} in ${standing.divisionName}` : null;
  return joinDetails([position ?? division?.name, league.name]);
}

export function findDivisionLabel({ divisions }: LeagueDetail, divisionId: string | undefined): string | undefined {
  const division = divisions.find(({ id }) => id === divisionId);
  return division && getDivisionLabel(division, divisions);
}

export function findPastSeasonName(league: LeagueDetail): string | undefined {
  const pastSeasonId = findPastSeasonId(league);
  return league.seasons.find(({ id }) => id === pastSeasonId)?.name;
}

/** "Riverside League", or "2025 · Riverside League" when `league` was loaded for a past season. */
export function formatLeagueSeason(league: LeagueDetail): string {
  return joinDetails([findPastSeasonName(league), league.name]);
}

/** "1. Rovers (12 Pts)" for each top row. Empty before the first result. */
export function summarizeStandings(sport: Sport, rows: readonly StandingsRow[]): string[] {
  if (rows.every((row) => row.gamesPlayed === 0)) return [];
  const key = getSportRules(sport).standings.primaryCriterion;
  const { heading } = getColumnLabel(sport, key);
  return rows
    .slice(0, SUMMARY_ROW_COUNT)
    .map(
      (row) =>
        `${row.rank}. ${row.player?.name ?? row.teamName} (${key === 'points' ? `${formatColumnValue(key, row)} ${heading}` : row.record})`,
    );
}

function summarizeRanking<Row extends { rank: number }>(
  ranking: Ranking<Row>,
  formatRow: (row: Row) => string,
): string[] {
  const summary = truncateRanking(ranking, SUMMARY_ROW_COUNT);
  const lines = summary.rows.map((row) => `${row.rank}. ${formatRow(row)}`);
  return lines.concat(formatOmittedTies(summary) ?? []);
}

/** "1. Ana Ruiz, Rovers (9)" for each top row. */
export function summarizeLeaders(table: LeaderTable): string[] {
  return summarizeRanking(table, (row) => `${row.player.name}, ${row.team.name} (${row.text})`);
}

/** "1. Atlas (2 gold, 1 bronze)" for each top row. */
export function summarizeMedals(table: MedalTable): string[] {
  return summarizeRanking(table, (row) => {
    const counts = MEDALS.filter((medal) => row[medal] > 0).map((medal) => `${row[medal]} ${medal}`);
    return `${row.team.name} (${counts.join(', ')})`;
  });
}

export function formatStandingsTitle(league: LeagueDetail, divisionId: string | undefined): string {
  return joinDetails(['Standings', findDivisionLabel(league, divisionId), formatLeagueSeason(league)]);
}

/** `table` is undefined for the overview of all tables. */
export function formatLeadersTitle(
  league: LeagueDetail,
  divisionId: string | undefined,
  table: LeaderTable | undefined,
): string {
  const subject = table ? `Leaders: ${table.label}` : 'Leaders';
  return joinDetails([subject, findDivisionLabel(league, divisionId), formatLeagueSeason(league)]);
}
