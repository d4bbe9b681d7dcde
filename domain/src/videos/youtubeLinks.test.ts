import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_VIDEO_SECONDS } from './video.ts';
import { parseYouTubeLink } from './youtubeLinks.ts';
import { buildWatchUrl } from './youtubeUrls.ts';

const ID = 'aqz-KE_bpKQ';

test.each([
  `https://www.youtube.com/watch?v=${ID}`,
  `http://youtube.com/watch?feature=share&app=desktop&v=${ID}`,
  `https://m.youtube.com/watch?v=${ID}&list=PL0123456789&index=3`,
  `https://music.youtube.com/watch?v=${ID}&si=abc`,
  `https://youtu.be/${ID}?si=abc`,
  `https://youtu.be/${ID}/`,
  `https://www.youtube.com/shorts/${ID}?feature=share`,
  `https://www.youtube.com/live/${ID}?si=abc`,
  `https://www.youtube.com/embed/${ID}`,
  `https://www.youtube.com/v/${ID}?version=3`,
  `https://www.youtube-nocookie.com/embed/${ID}`,
  `HTTPS://WWW.YOUTUBE.COM/watch?v=${ID}`,
  `youtu.be/${ID}`,
  `www.youtube.com/watch?v=${ID}`,
  `//www.youtube.com/embed/${ID}`,
  `  ${ID}\n`,
  `Watch "Cup final" on YouTube\nhttps://youtu.be/${ID}`,
  `The final is at https://youtu.be/${ID}.`,
  `What a goal (https://www.youtube.com/watch?v=${ID})!`,
])('%j is a link to the video', (text) => {
  expect(parseYouTubeLink(text).link).toMatchObject({ videoId: ID, startSeconds: 0 });
});

test.each([
  ['?t=90', 90],
  ['?t=90s', 90],
  ['?t=2m', 120],
  ['?si=abc&t=1h2m3s', 3723],
  ['#t=1m30s', 90],
  ['?start=45', 45],
  ['?t=soon', 0],
  ['?t=-5', 0],
])('%s starts at %i seconds', (suffix, expectedSeconds) => {
  expect(parseYouTubeLink(`https://youtu.be/${ID}${suffix}`).link.startSeconds).toBe(expectedSeconds);
});

test.each([
  ['live', 'liveStream'],
  ['shorts', 'clip'],
  ['embed', 'fullGame'],
])('a /%s/ link suggests the kind %s', (prefix, expectedKind) => {
  expect(parseYouTubeLink(`youtube.com/${prefix}/${ID}`).link.kind).toBe(expectedKind);
});

test.each([
  ['https://www.youtube.com/@riverside', 'channel'],
  ['https://www.youtube.com/@riverside/live', 'channel'],
  ['https://www.youtube.com/channel/UC0123456789', 'channel'],
  ['https://www.youtube.com/c/elevenchars', 'channel'],
  ['https://www.youtube.com/user/elevenchars', 'channel'],
  ['https://www.youtube.com/embed/live_stream?channel=UC0123456789', 'channel'],
  ['https://www.youtube.com/playlist?list=PL0123456789', 'playlist'],
  ['https://www.youtube.com/watch?list=PL0123456789', 'playlist'],
  ['https://www.youtube.com/embed/videoseries?list=PL0123456789', 'playlist'],
  ['https://www.youtube.com/watch?v=videoseries', "doesn't lead to a video"],
  [`https://www.youtube.com/watch?v=${ID}x`, "doesn't lead to a video"],
  ['https://youtu.be/short', "doesn't lead to a video"],
  [`https://youtu.be/${ID}?t=99999999999`, 'start time'],
  [`https://youtube.com.example.test/watch?v=${ID}`, "isn't a YouTube link"],
  [`https://notyoutube.com/watch?v=${ID}`, "isn't a YouTube link"],
  [`https://youtube.com@example.test/watch?v=${ID}`, "isn't a YouTube link"],
  [`example.test/?next=https://youtu.be/${ID}`, "isn't a YouTube link"],
  ['our cup final', "isn't a YouTube link"],
])('%s is refused with what to paste', (text, expectedProblem) => {
  const { error } = parseYouTubeLink(text);
  expect(error).toContain(expectedProblem);
  expect(error).toContain('tap Share and paste that link');
});

test('a watch URL keeps the video and its start time', () => {
  const sources = fc.record({ videoId: fc.stringMatching(/^[\w-]{11}$/), startSeconds: fc.nat(MAX_VIDEO_SECONDS) });
  fc.assert(
    fc.property(sources, (source) => void expect(parseYouTubeLink(buildWatchUrl(source)).link).toMatchObject(source)),
  );
});
