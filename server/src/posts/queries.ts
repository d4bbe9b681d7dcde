import sql, { type Sql } from 'sql-template-tag';
import type { EndpointBody } from '@homestand/domain/api/endpoint';
import type { PostList, postsApi } from '@homestand/domain/api/posts';
import { postSchema, type Post } from '@homestand/domain/content/post';
import type { Database } from '../database/database.ts';
import { buildAssignments, toJsonb } from '../database/fragments.ts';
import type { LeagueWrite } from '../leagues/writeLeague.ts';

/** A route's path parameters. Without leagueId, the post is platform-wide. */
interface PostKey {
  leagueId?: string;
  postId: string;
}

type PostChanges = EndpointBody<typeof postsApi.updatePost> & { imageUrl?: string | null };

const POST_COLUMNS = sql`
  id, league_id AS "leagueId", title, body, image_url AS "imageUrl", video, is_pinned AS pinned,
  published_at AS "publishedAt"`;

function buildKeyCondition({ leagueId, postId }: PostKey): Sql {
  return sql`id = ${postId} AND league_id IS NOT DISTINCT FROM ${leagueId ?? null}`;
}

function encodeVideo(link: PostChanges['videoUrl']): Sql {
  return toJsonb(postSchema.shape.video.parse(link ?? null));
}

/** A null leagueId lists the platform-wide posts alone. */
export async function listPosts(database: Database, leagueId: string | null, limit: number): Promise<PostList> {
  const posts = await database.queryRows<Post>(sql`
    SELECT ${POST_COLUMNS} FROM posts
    WHERE league_id = ${leagueId}
      OR (league_id IS NULL AND NOT EXISTS (SELECT FROM leagues WHERE id = ${leagueId} AND own_content_only))
    ORDER BY published_at DESC, id LIMIT ${limit + 1}`);
  return { posts: posts.slice(0, limit), hasMore: posts.length > limit };
}

/** A platform-wide post is readable under any league. */
export function getPost(database: Database, { leagueId, postId }: PostKey): Promise<Post> {
  return database.queryRow(sql`
    SELECT ${POST_COLUMNS} FROM posts WHERE id = ${postId} AND (league_id IS NULL OR league_id = ${leagueId ?? null})`);
}

export function findPinnedPost(database: Database, leagueId: string): Promise<Post | undefined> {
  return database.queryOptionalRow(sql`SELECT ${POST_COLUMNS} FROM posts WHERE league_id = ${leagueId} AND is_pinned`);
}

export function insertPost(
  database: Database,
  { leagueId, publishedAt }: Pick<Post, 'leagueId' | 'publishedAt'>,
  { title, body = '', videoUrl, pinned = false }: EndpointBody<typeof postsApi.createPost>,
): Promise<Post> {
  return database.queryRow(sql`
    INSERT INTO posts (league_id, title, body, video, is_pinned, published_at)
    VALUES (${leagueId}, ${title}, ${body}, ${encodeVideo(videoUrl)}, ${pinned}, ${publishedAt}) RETURNING ${POST_COLUMNS}`);
}

export function updatePost(database: Database, key: PostKey, changes: PostChanges): Promise<Post> {
  const assignments = buildAssignments({
    title: changes.title,
    body: changes.body,
    image_url: changes.imageUrl,
    video: changes.videoUrl === undefined ? undefined : encodeVideo(changes.videoUrl),
    is_pinned: changes.pinned,
  });
  return database.queryRow(
    sql`UPDATE posts SET ${assignments} WHERE ${buildKeyCondition(key)} RETURNING ${POST_COLUMNS}`,
  );
}

export async function deletePost(database: Database, key: PostKey): Promise<void> {
  await database.queryRow(sql`DELETE FROM posts WHERE ${buildKeyCondition(key)} RETURNING id`);
}

export async function unpinPost({ transaction, league }: LeagueWrite): Promise<void> {
  await transaction.execute(sql`UPDATE posts SET is_pinned = false WHERE league_id = ${league.id} AND is_pinned`);
}

export async function setOwnContentOnly({ transaction, league }: LeagueWrite, ownContentOnly: boolean): Promise<void> {
  await transaction.execute(sql`UPDATE leagues SET own_content_only = ${ownContentOnly} WHERE id = ${league.id}`);
}
