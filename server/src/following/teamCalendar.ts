import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import { MINUTE_MS } from '@homestand/domain/common/durations';
import type { Game } from '@homestand/domain/games/game';
import { estimateGameMinutes } from '@homestand/domain/games/gameDuration';
import { formatMatchup, getStatusLabel } from '@homestand/domain/games/gameLabels';
import type { League } from '@homestand/domain/leagues/league';
import { getGamePath } from '@homestand/domain/links/paths';
import type { LeagueScope } from '../access/queries.ts';
import type { ServerContext } from '../context.ts';
import { getLeague } from '../leagues/queries.ts';
import { getTeamDetail } from '../teams/service.ts';
import { listCalendarGames, type CalendarGame } from './feedQueries.ts';

const REFRESH_INTERVAL_SECONDS = 60 * 60;

function isCalledOff({ status, forfeitedBy }: Game): boolean {
  return status === 'cancelled' || status === 'postponed' || forfeitedBy !== null;
}

/** ical-generator does not escape the calendar's name, where a line break would start a new property. */
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function buildEvent(game: CalendarGame, league: League, publicUrl: string): ICalEventData {
  const url = publicUrl + getGamePath(game.id);
  return {
    id: game.id,
    sequence: game.scheduleRevision,
    stamp: game.updatedAt,
    start: game.startAt,
    end: new Date(Date.parse(game.startAt) + estimateGameMinutes(league.sport, league.settings) * MINUTE_MS),
    // Some calendars ignore STATUS, so the title says it too.
    summary: isCalledOff(game) ? `${getStatusLabel(game)}: ${formatMatchup(game)}` : formatMatchup(game),
    status: isCalledOff(game) ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    location: game.venue?.name,
    description: [league.name, game.venue?.note, url].filter(Boolean).join('\n'),
    url,
  };
}

export async function buildTeamCalendar(
  { database, settings }: ServerContext,
  scope: LeagueScope,
  teamId: string,
): Promise<string> {
  const [team, league, games] = await Promise.all([
    getTeamDetail(database, scope, teamId),
    getLeague(database, scope.leagueId),
    listCalendarGames(database, teamId, scope.currentSeasonId),
  ]);
  const calendar = ical({
    name: removeControlCharacters(team.name),
    prodId: { company: 'Homestand', product: 'Team schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: games.map((game) => buildEvent(game, league, settings.publicUrl)),
  });
  return `${calendar.toString()}\r\n`;
}
