import { z } from 'zod';
import { isLeagueStaff, type User } from '../users/user.ts';

export const postSchema = z
  .object({
    id: z.string(),
    leagueId: z.string().nullable().describe('Null for a platform-wide post'),
    title: z.string(),
    body: z.string().describe('Plain text'),
    imageUrl: z.string().nullable(),
    video: z.object({ videoId: z.string(), startSeconds: z.number() }).nullable(),
    pinned: z.boolean(),
    publishedAt: z.string(),
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

export function canEditPost(user: User | null, { leagueId }: Pick<Post, 'leagueId'>): boolean {
  return leagueId === null ? Boolean(user?.isOperator) : isLeagueStaff(user, leagueId);
}

const EXCERPT_LENGTH = 300;

/** The start of the body on one line. */
export function getPostExcerpt({ body }: Post): string {
  return [...body.replace(/\s+/g, ' ')].slice(0, EXCERPT_LENGTH).join('');
}

/** Splits text around its https addresses. Punctuation after an address is not part of it. */
export function splitLinks(text: string): { text: string; isLink: boolean }[] {
  return text.split(/(https:\/\/\S*[^\s.,;:!?)'"])/).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
