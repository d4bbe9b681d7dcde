import sql, { type Sql } from 'sql-template-tag';
import { storiesApi } from '@homestand/domain/api/stories';
import { SPORTS, type Sport } from '@homestand/domain/sports/sport';
import { MAX_LISTED_STORIES, type Story } from '@homestand/domain/stories/story';
import type { Database } from '../database/database.ts';
import { buildUnblockedCondition } from '../safety/blocks.ts';
import { buildProfile } from '../users/profiles.ts';

/** Who reads stories, and when. */
export interface Reader {
  /** Null for a guest. */
  userId: string | null;
  now: Date;
}

const STORY_SOURCE = sql`stories JOIN leagues ON leagues.id = league_id`;

function buildAudienceCondition(userId: string | null): Sql {
  return sql`(NOT is_private OR EXISTS (SELECT FROM league_members WHERE league_id = leagues.id AND user_id = ${userId}))
    AND NOT (SELECT is_suspended FROM users WHERE users.id = author_id)`;
}

/** The newest stories that match `condition` and that the reader may see. */
function buildStoryQuery({ userId, now }: Reader, condition: Sql, maxCount: number): Sql {
  return sql`
    SELECT stories.id, ${buildProfile(sql`author_id`)} AS author, stories.sport, leagues.name AS "sourceName",
      CASE WHEN NOT is_private THEN league_id END AS "leagueId", CASE WHEN is_private THEN league_id END AS "groupId",
      replace(${storiesApi.getStoryImage.path}, ':storyId', stories.id::text) AS "imageUrl", caption,
      (SELECT count(*)::int FROM story_likes WHERE story_id = stories.id) AS "likeCount",
      EXISTS (SELECT FROM story_likes WHERE story_id = stories.id AND user_id = ${userId}) AS "isLiked",
      stories.created_at AS "createdAt", expires_at AS "expiresAt"
    FROM ${STORY_SOURCE}
    WHERE ${condition} AND expires_at > ${now} AND ${buildAudienceCondition(userId)}
      AND ${buildUnblockedCondition(sql`${userId}`, sql`author_id`)}
    ORDER BY expires_at DESC LIMIT ${maxCount}`;
}

export function findStory(database: Database, reader: Reader, storyId: string): Promise<Story | undefined> {
  return database.queryOptionalRow(buildStoryQuery(reader, sql`stories.id = ${storyId}`, 1));
}

export function listLeagueStories(database: Database, reader: Reader, leagueId: string): Promise<Story[]> {
  return database.queryRows(buildStoryQuery(reader, sql`league_id = ${leagueId}`, MAX_LISTED_STORIES));
}

export function listPublicStories(
  database: Database,
  reader: Reader,
  { sport, excludedLeagueId, maxCount }: { sport: Sport; excludedLeagueId: string; maxCount: number },
): Promise<Story[]> {
  const condition = sql`NOT is_private AND stories.sport = ${sport} AND league_id <> ${excludedLeagueId}`;
  return database.queryRows(buildStoryQuery(reader, condition, maxCount));
}

/** The newest public story of each sport. */
export function listLatestStories(database: Database, reader: Reader): Promise<Story[]> {
  return database.queryRows(sql`
    SELECT latest.* FROM unnest(${[...SPORTS]}::text[]) WITH ORDINALITY AS sports (sport, sort_index),
      LATERAL (${buildStoryQuery(reader, sql`NOT is_private AND stories.sport = sports.sport`, 1)}) latest
    ORDER BY sort_index`);
}

/** `url` is the key in `images`. Operators can read the image of any story with an open report. */
export function findImageReference(
  database: Database,
  storyId: string,
  userId: string | null,
  operatorEmails: string[],
): Promise<{ url: string; isPrivate: boolean } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT image_url AS url, is_private AS "isPrivate" FROM ${STORY_SOURCE}
    WHERE stories.id = ${storyId} AND (
      ${buildAudienceCondition(userId)}
      OR EXISTS (
        SELECT FROM reports, users
        WHERE kind = 'story' AND target_id = stories.id AND resolution IS NULL
          AND users.id = ${userId} AND email = ANY(${operatorEmails})
      )
    )`);
}

/** Returns false when the id exists. */
export async function insertStory(
  transaction: Database,
  story: Pick<Story, 'id' | 'imageUrl' | 'caption' | 'expiresAt'> & { authorId: string; leagueId: string },
  now: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    INSERT INTO stories (id, author_id, league_id, sport, image_url, caption, created_at, expires_at)
    SELECT ${story.id}, ${story.authorId}, id, sport, ${story.imageUrl}, ${story.caption}, ${now}, ${story.expiresAt}
    FROM leagues WHERE id = ${story.leagueId}
    ON CONFLICT (id) DO NOTHING`);
  return rowCount > 0;
}

/** A trigger deletes their images. Returns the number of stories. */
export function deleteStories(database: Database, condition: Sql): Promise<number> {
  return database.execute(sql`DELETE FROM stories WHERE ${condition}`);
}

export async function insertLike(database: Database, storyId: string, userId: string): Promise<void> {
  await database.execute(sql`
    INSERT INTO story_likes (story_id, user_id) SELECT id, ${userId} FROM stories WHERE id = ${storyId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

export async function deleteLike(database: Database, storyId: string, userId: string): Promise<void> {
  await database.execute(sql`DELETE FROM story_likes WHERE story_id = ${storyId} AND user_id = ${userId}`);
}
