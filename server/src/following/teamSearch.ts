import sql, { type Sql } from 'sql-template-tag';
import { TEAM_SEARCH_LIMIT } from '@homestand/domain/api/following';
import { normalizeSearchText } from '@homestand/domain/common/text';
import type { ListedTeam } from '@homestand/domain/following/feed';
import type { Database } from '../database/database.ts';
import { buildIndexedSearchCondition, buildSearchCondition } from '../database/fragments.ts';
import { ACADEMY_SPORTS } from '../leagues/queries.ts';
import { TEAM_DETAIL_COLUMNS, TEAM_DETAIL_TABLES } from './teamQueries.ts';

const MAX_CANDIDATE_COUNT = 1_000;
const MAX_INDEXED_WORD_COUNT = 6;

function listPublicTeams(database: Database, condition: Sql): Promise<ListedTeam[]> {
  return database.queryRows(sql`
    SELECT ${TEAM_DETAIL_COLUMNS} FROM ${TEAM_DETAIL_TABLES}
    WHERE kind = 'league' AND NOT is_private AND (divisions.id IS NOT NULL OR sport = ANY(${ACADEMY_SPORTS}))
      AND ${condition}
    ORDER BY teams.search_name, teams.id LIMIT ${TEAM_SEARCH_LIMIT}`);
}

/**
 * Includes every team whose own, division's or league's name contains the rarest of `words`. Returns undefined when
 * each word is so common that reading teams in name order finds matches sooner.
 */
async function findCandidateIds(database: Database, words: string[]): Promise<string[] | undefined> {
  const isMatch = sql`list_ngrams(search_name) @> list_ngrams(word)`;
  const { teamIds } = await database.queryRow<{ teamIds: string[] }>(sql`
    WITH candidates AS MATERIALIZED (
      SELECT ARRAY(
        SELECT id FROM teams WHERE ${isMatch}
        UNION ALL SELECT team_id FROM division_entries WHERE division_id = ANY(ARRAY(SELECT id FROM divisions WHERE ${isMatch}))
        UNION ALL SELECT id FROM teams WHERE league_id = ANY(ARRAY(SELECT id FROM leagues WHERE ${isMatch}))
        LIMIT ${MAX_CANDIDATE_COUNT}
      ) AS "teamIds" FROM unnest(${words}::text[]) word
    )
    SELECT * FROM candidates ORDER BY cardinality("teamIds") LIMIT 1`);
  return teamIds.length < MAX_CANDIDATE_COUNT ? teamIds : undefined;
}

/** Teams that play this season, and academies. Those that match by their own name come first. */
export async function searchPublicTeams(database: Database, searchText: string): Promise<ListedTeam[]> {
  const ownName = sql`teams.search_name`;
  const ownMatches = await listPublicTeams(database, buildIndexedSearchCondition(ownName, searchText));
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
  if (words.length === 0 || ownMatches.length === TEAM_SEARCH_LIMIT) return ownMatches;

  const candidateIds = await findCandidateIds(database, words.slice(0, MAX_INDEXED_WORD_COUNT));
  const names = sql`concat_ws(' ', ${ownName}, divisions.search_name, leagues.search_name)`;
  const isMatch = sql`${buildSearchCondition(names, searchText)} AND NOT ${buildSearchCondition(ownName, searchText)}`;
  // The planner expects half of all rows to pass a subquery, so it reads teams in name order and stops at the limit.
  const condition = candidateIds ? sql`teams.id = ANY(${candidateIds}) AND ${isMatch}` : sql`(SELECT ${isMatch})`;
  const otherMatches = await listPublicTeams(database, condition);
  return [...ownMatches, ...otherMatches].slice(0, TEAM_SEARCH_LIMIT);
}
