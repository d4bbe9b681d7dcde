import sql from 'sql-template-tag';
import type { BracketCandidates } from '@homestand/domain/api/brackets';
import type { League } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getRowEntrantId } from '@homestand/domain/standings/standings';
import { listCompetitors } from '../competitors/queries.ts';
import type { Database } from '../database/database.ts';
import { getLeagueStandings } from '../standings/service.ts';
import { listEntrants } from './queries.ts';

type Table = Omit<BracketCandidates['tables'][number], 'unfinishedGameCount'>;

/** The standings, without withdrawn teams and competitors who have left the division. */
async function listTables(database: Database, { id, sport, currentSeasonId }: League): Promise<Table[]> {
  const { divisions } = await getLeagueStandings(database, { leagueId: id, currentSeasonId });
  const competitors = getSportRules(sport).hasCompetitors && (await listCompetitors(database, id, currentSeasonId));
  return divisions.map(({ divisionId, rows }) => {
    const activeRows = rows.filter(({ player, withdrawalMode }) =>
      competitors
        ? competitors.some((competitor) => competitor.id === player?.id && competitor.divisionIds.includes(divisionId))
        : withdrawalMode === null,
    );
    return { divisionId, entrantIds: activeRows.map(getRowEntrantId), ranks: activeRows.map(({ rank }) => rank) };
  });
}

export async function listBracketCandidates(database: Database, league: League): Promise<BracketCandidates> {
  const { hasCompetitors = false } = getSportRules(league.sport);
  const [entrants, tables, gameCounts] = await Promise.all([
    listEntrants(database, league.id, league.currentSeasonId),
    listTables(database, league),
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
