import sql from 'sql-template-tag';
import type { BracketCandidates } from '@homestand/domain/api/brackets';
import type { League } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Database } from '../database/database.ts';
import { getLeagueStandings } from '../standings/service.ts';
import { listEntrants } from './queries.ts';

type Table = Pick<BracketCandidates['tables'][number], 'divisionId' | 'entrantIds'>;

async function listTeamTables(database: Database, { id, currentSeasonId }: League): Promise<Table[]> {
  const { divisions } = await getLeagueStandings(database, { leagueId: id, currentSeasonId });
  return divisions.map(({ divisionId, rows }) => ({
    divisionId,
    entrantIds: rows.filter(({ withdrawalMode }) => withdrawalMode === null).map(({ teamId }) => teamId),
  }));
}

/** Each division's competitors by their wins outside brackets. */
function listCompetitorTables(database: Database, { currentSeasonId }: League): Promise<Table[]> {
  return database.queryRows(sql`
    SELECT id AS "divisionId", ARRAY(
      SELECT player_id FROM competitor_entries JOIN players ON players.id = player_id
      WHERE division_id = divisions.id AND team_id IS NOT NULL
      ORDER BY (
        SELECT count(*) FROM games WHERE games.division_id = divisions.id AND NOT is_knockout
          AND (outcome = 'home' AND home_player_id = player_id OR outcome = 'away' AND away_player_id = player_id)
      ) DESC, players.search_name, player_id
    ) AS "entrantIds"
    FROM divisions WHERE season_id = ${currentSeasonId} ORDER BY sort_index`);
}

export async function listBracketCandidates(database: Database, league: League): Promise<BracketCandidates> {
  const { hasCompetitors = false } = getSportRules(league.sport);
  const [entrants, tables, gameCounts] = await Promise.all([
    listEntrants(database, league.id, league.currentSeasonId),
    (hasCompetitors ? listCompetitorTables : listTeamTables)(database, league),
    database.queryRows<{ divisionId: string; gameCount: number }>(sql`
      SELECT division_id AS "divisionId", count(*) AS "gameCount" FROM games
      WHERE season_id = ${league.currentSeasonId} AND NOT is_knockout AND status NOT IN ('final', 'cancelled') GROUP BY 1`),
  ]);
  return {
    entrants: entrants.filter(({ player }) => (player !== null) === hasCompetitors),
    tables: tables.map((table) => ({
      ...table,
      unfinishedGameCount: gameCounts.find(({ divisionId }) => divisionId === table.divisionId)?.gameCount ?? 0,
    })),
  };
}
