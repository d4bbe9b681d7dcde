import { randomUUID } from 'node:crypto';
import type { NewPlayer } from '@homestand/domain/api/rosters';
import { getItemAt, groupBy } from '@homestand/domain/common/collections';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { Player } from '@homestand/domain/teams/team';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listFormerPlayers, upsertPlayers } from './queries.ts';

/** A name that was removed from this team gets its old row back, and with it its statistics. */
export async function addPlayers(write: LeagueWrite, teamId: string, players: NewPlayer[]): Promise<Player[]> {
  const formerPlayersByName = groupBy(
    await listFormerPlayers(write.transaction, teamId),
    (player) => player.searchName,
  );
  const rows = players.map((player) => ({
    ...player,
    id: formerPlayersByName.get(normalizeSearchText(player.name))?.pop()?.id ?? randomUUID(),
  }));
  return upsertPlayers(write, teamId, rows);
}

export async function addPlayer(write: LeagueWrite, teamId: string, player: NewPlayer): Promise<Player> {
  return getItemAt(await addPlayers(write, teamId, [player]), 0);
}
