import { groupBy } from '@homestand/domain/common/collections';
import type { Side } from '@homestand/domain/common/sides';
import type { Player } from '@homestand/domain/teams/team';
import type { Database } from '../../database/database.ts';
import type { LeagueWrite } from '../../leagues/writeLeague.ts';
import { listRosterPlayers } from '../../players/queries.ts';
import { addPlayers } from '../../rosters/service.ts';
import { getPlayerKey } from '../cells.ts';
import type { TeamEntity } from '../NameResolver.ts';
import type { GameRow } from './readGameRows.ts';

interface Competitor {
  name: string;
  team: TeamEntity;
}

function listCompetitors(rows: GameRow[]): Competitor[] {
  return rows.flatMap(({ homePlayer, awayPlayer, homeTeam, awayTeam }) =>
    homePlayer && awayPlayer
      ? [
          { ...homePlayer, team: homeTeam },
          { ...awayPlayer, team: awayTeam },
        ]
      : [],
  );
}

function getCompetitorKey({ name, team }: Competitor): string {
  return getPlayerKey({ name, teamId: team.id });
}

async function loadPlayersByKey(database: Database, rows: GameRow[]): Promise<Map<string, Player[]>> {
  const teamIds = new Set(listCompetitors(rows).map(({ team }) => team.id));
  return groupBy(await listRosterPlayers(database, [...teamIds]), getPlayerKey);
}

/** The competitors in `rows` who are not on their academy's roster, once each. */
export async function listNewCompetitors(database: Database, rows: GameRow[]): Promise<Competitor[]> {
  const playersByKey = await loadPlayersByKey(database, rows);
  return [...groupBy(listCompetitors(rows), getCompetitorKey)].flatMap(([key, namesakes]) =>
    playersByKey.has(key) ? [] : namesakes.slice(0, 1),
  );
}

/** Adds the new competitors to their rosters. Returns a lookup of a side's player id, which is null in a team game. */
export async function saveCompetitors(
  write: LeagueWrite,
  rows: GameRow[],
): Promise<(row: GameRow, side: Side) => string | null> {
  for (const [team, competitors] of groupBy(
    await listNewCompetitors(write.transaction, rows),
    (competitor) => competitor.team,
  )) {
    await addPlayers(
      write,
      team.id,
      competitors.map(({ name }) => ({ name, number: null })),
    );
  }
  const playersByKey = await loadPlayersByKey(write.transaction, rows);
  return (row, side) => {
    const player = row[`${side}Player`];
    return player && (playersByKey.get(getCompetitorKey({ ...player, team: row[`${side}Team`] }))?.[0]?.id ?? null);
  };
}
