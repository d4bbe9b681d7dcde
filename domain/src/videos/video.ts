import { z } from 'zod';
import { gameSchema, type Game } from '../games/game.ts';
import { isStaffOrCaptain, type User } from '../users/user.ts';

/** 99:59:59, the most that a time field holds. */
export const MAX_VIDEO_SECONDS = 100 * 3600 - 1;
export const MAX_VIDEOS_PER_GAME = 100;

export const VIDEO_KINDS = ['liveStream', 'fullGame', 'highlights', 'clip'] as const;
export const videoKindSchema = z.enum(VIDEO_KINDS, 'Choose what kind of video it is.');
export type VideoKind = z.infer<typeof videoKindSchema>;

export const VIDEO_KIND_LABELS: Record<VideoKind, string> = {
  liveStream: 'Live stream',
  fullGame: 'Full replay',
  highlights: 'Highlights',
  clip: 'Clip',
};

export const videoSchema = z
  .object({
    id: z.string(),
    gameId: z.string(),
    videoId: z.string().describe("YouTube's id"),
    title: z.string().describe('Empty when none was given'),
    kind: videoKindSchema,
    startSeconds: z.number(),
    periodStartSeconds: z.array(z.number().nullable()).describe('Where each period starts; null when not marked'),
    eventSeconds: z.record(z.string(), z.number()).describe('Corrected positions, by event id'),
  })
  .meta({ id: 'Video' });
export type Video = z.infer<typeof videoSchema>;

/** What a player needs. */
export type VideoSource = Pick<Video, 'videoId' | 'startSeconds'>;

/** A video in a list that spans games. */
export const videoWithGameSchema = videoSchema.extend({ game: gameSchema }).meta({ id: 'VideoWithGame' });
export type VideoWithGame = z.infer<typeof videoWithGameSchema>;

export function getVideoTitle({ title, kind }: Pick<Video, 'title' | 'kind'>): string {
  return title || VIDEO_KIND_LABELS[kind];
}

/** The title, and the kind to show above it unless the kind is the title. */
export function getVideoLabels(video: Pick<Video, 'title' | 'kind'>): { title: string; overline?: string } {
  const title = getVideoTitle(video);
  const kindLabel = VIDEO_KIND_LABELS[video.kind];
  return { title, overline: title === kindLabel ? undefined : kindLabel };
}

export function canEditVideos(user: User | null, game: Game): boolean {
  return isStaffOrCaptain(user, game.leagueId, [game.homeTeamId, game.awayTeamId]);
}
