import sql from 'sql-template-tag';
import { buildDivisionStandings } from '@homestand/domain/standings/divisionStandings';
import { listSharedRankGroups, type TieDecision } from '@homestand/domain/standings/standings';
import { createConflictError } from '../http/errors.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { listDivisionSeasons } from './queries.ts';

/** teamIds must be exactly the teams that share one rank now. */
export async function createTieDecision(
  { transaction, league, updatedAt }: LeagueWrite,
  { teamIds, reason }: Omit<TieDecision, 'id'>,
  seasonId = league.currentSeasonId,
): Promise<TieDecision> {
  const division = (await listDivisionSeasons(transaction, league.id, seasonId)).find((candidate) =>
    listSharedRankGroups(buildDivisionStandings(candidate).rows).some(
      (rows) => rows.length === teamIds.length && rows.every(({ teamId }) => teamIds.includes(teamId)),
    ),
  );
  if (!division) throw createConflictError('teams_not_tied', "These aren't the teams that share a position now.");
  return transaction.queryRow(sql`
    INSERT INTO tie_decisions (division_id, team_ids, reason, created_at)
    VALUES (${division.id}, ${teamIds}, ${reason}, ${updatedAt}) RETURNING id, team_ids AS "teamIds", reason`);
}

export async function deleteTieDecision({ transaction, league }: LeagueWrite, decisionId: string): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM tie_decisions USING divisions
    WHERE tie_decisions.id = ${decisionId} AND divisions.id = division_id AND league_id = ${league.id}`);
}
