import sql from 'sql-template-tag';
import type { LeaguePublishing } from '@homestand/domain/leagues/league';
import type { Database } from '../database/database.ts';
import { findPinnedPost } from '../posts/queries.ts';
import { listSponsors } from '../sponsors/queries.ts';

type PublishingSettings = Pick<LeaguePublishing, 'ownContentOnly' | 'chargesForApp' | 'paymentDueAt'>;

export async function getLeaguePublishing(database: Database, leagueId: string): Promise<LeaguePublishing> {
  const settings = await database.queryRow<PublishingSettings>(sql`
    SELECT own_content_only AS "ownContentOnly", charges_for_app AS "chargesForApp", payment_due_at AS "paymentDueAt"
    FROM leagues WHERE id = ${leagueId}`);
  const pinnedPost = (await findPinnedPost(database, leagueId)) ?? null;
  return {
    ...settings,
    pinnedNewsId: pinnedPost?.id ?? null,
    pinnedPost,
    sponsors: await listSponsors(database, leagueId),
  };
}
