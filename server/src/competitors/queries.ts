import sql from 'sql-template-tag';
import type { Competitor } from '@homestand/domain/competitors/competitor';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Database } from '../database/database.ts';
import { toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { PLAYER_COLUMNS } from '../players/queries.ts';
import { buildTeamSummaryJson } from '../teams/queries.ts';

export interface CompetitorEntry {
  playerId: string;
  divisionId: string;
}

export function listCompetitors(database: Database, leagueId: string, seasonId: string): Promise<Competitor[]> {
  return database.queryRows(sql`
    SELECT ${PLAYER_COLUMNS}, ${buildTeamSummaryJson('teams')} AS team,
      ARRAY(
        SELECT division_id FROM competitor_entries JOIN divisions ON divisions.id = division_id
        WHERE player_id = players.id AND season_id = ${seasonId} ORDER BY sort_index
      ) AS "divisionIds"
    FROM players JOIN teams ON teams.id = players.team_id
    WHERE players.league_id = ${leagueId} ORDER BY players.search_name, players.id`);
}

/** Keeps the entries that exist. The caller has checked that every id is the league's. */
export async function enterCompetitors(transaction: Database, entries: CompetitorEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await transaction.execute(sql`
    INSERT INTO competitor_entries (player_id, division_id)
    SELECT * FROM jsonb_to_recordset(${toJsonb(entries)}) AS entries ("playerId" uuid, "divisionId" uuid)
    ON CONFLICT DO NOTHING`);
}

export async function deleteSeasonEntries({ transaction, league }: LeagueWrite, playerId: string): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM competitor_entries USING divisions
    WHERE divisions.id = division_id AND season_id = ${league.currentSeasonId} AND player_id = ${playerId}`);
}

/** copyIds maps each division's id to that of its copy in a new season. */
export async function copyCompetitorEntries(transaction: Database, copyIds: Map<string | null, string>): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO competitor_entries (player_id, division_id)
    SELECT player_id, copy_id FROM competitor_entries
    JOIN unnest(${[...copyIds.keys()]}::uuid[], ${[...copyIds.values()]}::uuid[]) AS copies (division_id, copy_id) USING (division_id)`);
}

/** A bout embeds its competitors, so a change to one must reach the bouts that phones have stored. */
export async function markBoutsChanged(
  { transaction, league, updatedAt }: LeagueWrite,
  playerId: string,
): Promise<void> {
  if (!getSportRules(league.sport).hasCompetitors) return;
  await transaction.execute(sql`
    UPDATE games SET updated_at = ${updatedAt} WHERE home_player_id = ${playerId} OR away_player_id = ${playerId}`);
}
