import { MAX_VIDEO_SECONDS, type VideoKind, type VideoSource } from './video.ts';

export interface YouTubeLink extends VideoSource {
  /** What the link's shape suggests. */
  kind: VideoKind;
}

export type YouTubeLinkResult = { link: YouTubeLink; error?: undefined } | { link?: undefined; error: string };

const VIDEO_ID_PATTERN = /^[\w-]{11}$/;
const HOST_PATTERN = /^(?:(?:www|m|music)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)$/;
const START_TIME_PATTERN = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)(?:\.\d+)?s?)?$/;
// "live_stream" and "videoseries" have the length of a video id.
const CHANNEL_PATH_PATTERN = /^\/(?:@|(?:channel|c|user)\/)|\/live_stream$/;
const PLAYLIST_PATH_PATTERN = /^\/playlist|\/videoseries$/;

const KINDS_BY_PATH_PREFIX = new Map<string, VideoKind>([
  ['live', 'liveStream'],
  ['shorts', 'clip'],
  ['embed', 'fullGame'],
  ['v', 'fullGame'],
]);

function createLinkError(problem: string): YouTubeLinkResult {
  return { error: `${problem} Open the video in YouTube, tap Share and paste that link.` };
}

/** Accepts a bare video id, a link without a scheme, and a link inside a sentence, without its punctuation. */
function parseUrl(text: string): URL | null {
  const absoluteUrl = /(?:^|[\s("“<])(https?:\/\/\S*[\w/=-])/i.exec(text)?.[1];
  try {
    return new URL(absoluteUrl ?? `https://${VIDEO_ID_PATTERN.test(text) ? 'youtu.be/' : ''}${text}`);
  } catch {
    return null;
  }
}

/** Like YouTube, treats an unreadable start time as 0. */
function parseStartSeconds({ searchParams, hash }: URL): number {
  const text = searchParams.get('t') ?? searchParams.get('start') ?? new URLSearchParams(hash.slice(1)).get('t');
  const [, hours = 0, minutes = 0, seconds = 0] = START_TIME_PATTERN.exec(text ?? '') ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Reads any link to one YouTube video. `error` tells the user what to paste instead. */
export function parseYouTubeLink(text: string): YouTubeLinkResult {
  const url = parseUrl(text.trim());
  const host = HOST_PATTERN.exec(url?.hostname.toLowerCase() ?? '')?.[1];
  if (!url || !host) return createLinkError("That isn't a YouTube link.");
  if (CHANNEL_PATH_PATTERN.test(url.pathname)) return createLinkError('That link is a channel.');

  const [, prefix = '', pathId] = url.pathname.split('/');
  const pathKind = KINDS_BY_PATH_PREFIX.get(prefix);
  const videoId = host === 'youtu.be' ? prefix : pathKind ? pathId : url.searchParams.get('v');
  if (PLAYLIST_PATH_PATTERN.test(url.pathname) || (!videoId && url.searchParams.has('list'))) {
    return createLinkError('That link is a playlist.');
  }
  if (!videoId || !VIDEO_ID_PATTERN.test(videoId) || ['live_stream', 'videoseries'].includes(videoId)) {
    return createLinkError("That link doesn't lead to a video.");
  }

  const startSeconds = parseStartSeconds(url);
  if (startSeconds > MAX_VIDEO_SECONDS) return createLinkError("That link's start time is too late.");
  return { link: { videoId, startSeconds, kind: pathKind ?? 'fullGame' } };
}
