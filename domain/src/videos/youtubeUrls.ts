import type { VideoSource } from './video.ts';

export const EMBED_URL_PREFIX = 'https://www.youtube.com/embed/';

/** Attributes of the player's iframe. YouTube refuses to play for a page that sends no Referer. */
export const EMBED_FRAME_ATTRIBUTES = {
  allow: 'autoplay; encrypted-media; fullscreen; picture-in-picture',
  referrerPolicy: 'strict-origin-when-cross-origin',
} as const;

/** `origin` is the origin of the page that holds the player. */
export function buildEmbedUrl({ videoId, startSeconds }: VideoSource, origin: string): string {
  const query = new URLSearchParams({ autoplay: '1', playsinline: '1', rel: '0', start: String(startSeconds), origin });
  return `${EMBED_URL_PREFIX}${encodeURIComponent(videoId)}?${query.toString()}`;
}

export function buildWatchUrl({ videoId, startSeconds }: VideoSource): string {
  return `https://www.youtube.com/watch?v=${videoId}${startSeconds > 0 ? `&t=${startSeconds}s` : ''}`;
}

/** The only size that every video has. It is 4:3 with bars, so crop it to 16:9. */
export function buildThumbnailUrl(videoId: string): string {
  return `https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`;
}
