import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { eventsApi } from '@homestand/domain/api/events';
import { gamesApi } from '@homestand/domain/api/games';
import { teamsApi } from '@homestand/domain/api/teams';
import type { GameEventInput } from '@homestand/domain/events/gameEvent';
import type { Game } from '@homestand/domain/games/game';
import type { ApiClient } from '../backend/ApiClient.ts';
import { createSeasonLeague, type SeasonReport } from './seasonLeague.ts';

const timedEventSchema = z.object({ minute: z.number(), addedMinute: z.number(), team: z.string() });

const recordedGameSchema = z.object({
  date: z.iso.date(),
  home: z.string(),
  away: z.string(),
  homeScore: z.number(),
  awayScore: z.number(),
  extraTime: z.boolean(),
  winner: z.string(),
  homeShootoutScore: z.number().optional(),
  awayShootoutScore: z.number().optional(),
  events: z.array(
    z.discriminatedUnion('type', [
      timedEventSchema.extend({
        type: z.literal('goal'),
        player: z.string(),
        ownGoal: z.boolean(),
        penalty: z.boolean(),
      }),
      timedEventSchema.extend({ type: z.literal('card'), player: z.string(), card: z.enum(['yellow', 'red']) }),
      timedEventSchema.extend({
        type: z.literal('sub'),
        playersOut: z.array(z.string()),
        playersIn: z.array(z.string()),
      }),
    ]),
  ),
  shootout: z.array(z.object({ team: z.string(), player: z.string(), scored: z.boolean() })).default([]),
});
type RecordedGame = z.infer<typeof recordedGameSchema>;

const eventSeasonSchema = z.object({
  name: z.string(),
  sport: z.literal('football'),
  games: z.array(recordedGameSchema),
});

/** An event whose team and players are still names. */
type NamedEvent = Omit<GameEventInput, 'id'> & { team: string; player: string; inPlayer?: string };

export function isEventSeason(fileContent: unknown): boolean {
  return z.object({ games: z.array(z.object({ events: z.array(z.unknown()) })).min(1) }).safeParse(fileContent).success;
}

function listNamedEvents({ home, away, events, shootout }: RecordedGame): NamedEvent[] {
  const plays = events.flatMap((event): NamedEvent[] => {
    if (event.type === 'card') return [event];
    if (event.type === 'sub') {
      return event.playersOut.map((player, index) => ({ ...event, player, inPlayer: event.playersIn[index] }));
    }
    // The file names the team that an own goal counts for, and the API the player's team.
    if (event.ownGoal) return [{ ...event, variant: 'ownGoal', team: event.team === home ? away : home }];
    return [{ ...event, variant: event.penalty ? 'penalty' : null }];
  });
  return [...plays, ...shootout.map((kick) => ({ ...kick, type: 'shootout' as const }))];
}

function listMismatches(recorded: RecordedGame, game: Game): string[] {
  const actualFields: Partial<RecordedGame> = {
    homeScore: game.homeScore,
    awayScore: game.awayScore,
    homeShootoutScore: game.shootoutScore?.[0],
    awayShootoutScore: game.shootoutScore?.[1],
    extraTime: game.resultDetails.hasExtraTime ?? false,
    winner: game.outcome === 'home' || game.outcome === 'away' ? recorded[game.outcome] : undefined,
  };
  return Object.entries(actualFields).flatMap(([field, value]) => {
    const expectedValue = recorded[field as keyof RecordedGame];
    return value === expectedValue
      ? []
      : `${field} is ${JSON.stringify(value)}, expected ${JSON.stringify(expectedValue)}`;
  });
}

/** Replays knockout games event by event through the API, and compares each result with the file's. */
export async function loadEventSeason(staff: ApiClient, fileContent: unknown): Promise<SeasonReport> {
  const season = eventSeasonSchema.parse(fileContent);
  const teams = [...new Set(season.games.flatMap(({ home, away }) => [home, away]))];
  const { leagueId, getTeamId } = await createSeasonLeague(staff, {
    ...season,
    divisions: [{ name: 'Knockout stage', teams }],
  });
  const playerIdsByKey = new Map<string, string>();

  async function getPlayerId(teamId: string, name: string): Promise<string> {
    const playerId =
      playerIdsByKey.get(teamId + name) ??
      (await staff.call(teamsApi.createPlayer, { params: { teamId }, body: { name } })).id;
    playerIdsByKey.set(teamId + name, playerId);
    return playerId;
  }

  const differences: string[] = [];
  for (const recorded of season.games) {
    const { home, away, date } = recorded;
    const { id: gameId } = await staff.call(gamesApi.createGame, {
      params: { leagueId },
      body: {
        homeTeamId: getTeamId(home),
        awayTeamId: getTeamId(away),
        startAt: `${date}T12:00:00Z`,
        isKnockout: true,
      },
    });
    const events: GameEventInput[] = [];
    for (const { team, player, inPlayer, ...fields } of listNamedEvents(recorded)) {
      const teamId = getTeamId(team);
      const playerId = await getPlayerId(teamId, player);
      events.push({
        ...fields,
        id: randomUUID(),
        teamId,
        playerId,
        inPlayerId: inPlayer && (await getPlayerId(teamId, inPlayer)),
      });
    }
    const { eventResults } = await staff.call(eventsApi.addEvents, { params: { gameId }, body: { events } });
    const game = await staff.call(eventsApi.finishGame, { params: { gameId }, body: {} });
    const mismatches = [
      ...eventResults.flatMap(({ status, reason }, index) =>
        status === 'applied' ? [] : `event ${index} was ${status}: ${reason}`,
      ),
      ...listMismatches(recorded, game),
    ];
    if (mismatches.length > 0) differences.push(`${home} v ${away}: ${mismatches.join('; ')}`);
  }
  const eventCount = season.games.flatMap(listNamedEvents).length;
  return { summary: `${season.name}: ${season.games.length} games, ${eventCount} events`, differences };
}
