import { randomInt } from 'node:crypto';
import sql from 'sql-template-tag';
import { ApiError } from '@homestand/domain/api/errors';
import type { GroupSummary } from '@homestand/domain/pickup/group';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH, normalizeJoinCode } from '@homestand/domain/pickup/joinCode';
import type { Database } from '../database/database.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';
import { findGroupByCode } from './groupQueries.ts';

export const GUESSES_PER_ACCOUNT: RateLimit = { name: 'group codes for one account', maxCount: 20, windowMinutes: 60 };
export const GUESSES_PER_IP: RateLimit = { name: 'group codes from one network', maxCount: 1000, windowMinutes: 60 };

export async function generateUnusedCode(database: Database): Promise<string> {
  const code = Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join('');
  const isUsed = (await database.execute(sql`SELECT FROM pickup_groups WHERE code = ${code}`)) > 0;
  return isUsed ? generateUnusedCode(database) : code;
}

export async function replaceCode({ transaction, league }: LeagueWrite): Promise<{ code: string }> {
  const code = await generateUnusedCode(transaction);
  return transaction.queryRow(
    sql`UPDATE pickup_groups SET code = ${code} WHERE league_id = ${league.id} RETURNING code`,
  );
}

/** The caller has applied the rate limits. */
export async function getGroupByCode(database: Database, codeText: string): Promise<GroupSummary> {
  const code = normalizeJoinCode(codeText);
  const group = /^\w+$/.test(code) && (await findGroupByCode(database, code));
  if (group) return group;
  throw new ApiError(404, { code: 'not_found', message: 'Code not found', fieldErrors: { code: 'Code not found' } });
}
