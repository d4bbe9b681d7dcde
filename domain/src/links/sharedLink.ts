import type { BracketSummary } from '../brackets/bracketSummary.ts';
import { joinDetails } from '../common/text.ts';
import type { MedalTable } from '../competitors/medals.ts';
import { hasScore } from '../games/game.ts';
import { formatCompetition, type PartialGameDetail } from '../games/gameDetail.ts';
import type { LeagueDetail } from '../leagues/league.ts';
import type { DivisionStandings } from '../standings/standings.ts';
import type { LeaderTable } from '../statistics/leaders.ts';
import type { TeamDetail } from '../teams/teamDetail.ts';
import {
  formatGameHeadline,
  formatLeadersTitle,
  formatLeagueSeason,
  formatStandingsTitle,
  formatStartAndVenue,
  formatTeamSummary,
  summarizeLeaders,
  summarizeMedals,
  summarizeStandings,
} from './linkTexts.ts';
import {
  getBracketPath,
  getGamePath,
  getLeadersPath,
  getLeaguePath,
  getSeasonStandingsPath,
  getStandingsPath,
  getTeamPath,
  type LeadersLocation,
} from './paths.ts';

/** What a screen shares, with the data that it shows. */
export type ShareSubject =
  | { type: 'game'; game: PartialGameDetail }
  | { type: 'team'; team: TeamDetail }
  | { type: 'league'; league: LeagueDetail }
  | { type: 'standings'; league: LeagueDetail; division: DivisionStandings }
  | { type: 'medals'; league: LeagueDetail; table: MedalTable }
  | { type: 'bracket'; league: LeagueDetail; bracket: BracketSummary }
  | { type: 'leaders'; league: LeagueDetail; location: LeadersLocation; tables: readonly LeaderTable[] };

export interface SharedLink {
  /** Path and query string, without an origin. */
  path: string;
  /** Plain lines with no markup, since the user chooses the messenger. */
  message: string;
}

function createLink(path: string, lines: string[]): SharedLink {
  return { path, message: lines.filter(Boolean).join('\n') };
}

export function buildSharedLink(subject: ShareSubject): SharedLink {
  switch (subject.type) {
    case 'game': {
      const { game } = subject;
      const startLine = hasScore(game) ? '' : formatStartAndVenue(game);
      return createLink(getGamePath(game.id), [formatGameHeadline(game), startLine, formatCompetition(game)]);
    }
    case 'team':
      return createLink(getTeamPath(subject.team.id), [subject.team.name, formatTeamSummary(subject.team)]);
    case 'league':
      return createLink(getLeaguePath(subject.league.id), [subject.league.name, 'Scores, standings and schedule']);
    case 'standings': {
      const { league, division } = subject;
      return createLink(getStandingsPath(league.id, division.divisionId), [
        formatStandingsTitle(league, division.divisionId),
        ...summarizeStandings(league.sport, division.rows),
      ]);
    }
    case 'medals':
      return createLink(getSeasonStandingsPath(subject.league), [
        joinDetails(['Medal table', formatLeagueSeason(subject.league)]),
        ...summarizeMedals(subject.table),
      ]);
    case 'bracket': {
      const { league, bracket } = subject;
      return createLink(getBracketPath(league.id, { bracketId: bracket.id }), [
        joinDetails([bracket.name, league.name]),
      ]);
    }
    case 'leaders': {
      const { league, location, tables } = subject;
      const table = tables.find(({ key }) => key === location.statistic);
      return createLink(getLeadersPath(league.id, location), [
        formatLeadersTitle(league, location.divisionId, table),
        ...(table ? summarizeLeaders(table) : []),
      ]);
    }
  }
}
