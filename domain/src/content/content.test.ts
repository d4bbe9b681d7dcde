import { expect, test } from 'vitest';
import { sponsorInputSchema } from '../api/sponsors.ts';
import { splitLinks } from './post.ts';
import { selectSponsor } from './sponsor.ts';

const parseLinkUrl = (linkUrl) => sponsorInputSchema.safeParse({ name: 'Bakery', linkUrl });

test.each([
  ['', null],
  [' example.com/menu ', 'https://example.com/menu'],
  ['HTTPS://panadería.es:8443/A?b=1#c', 'https://panadería.es:8443/A?b=1#c'],
])('the sponsor link "%s" is stored as %s', (linkUrl, expectedUrl) => {
  expect(parseLinkUrl(linkUrl).data.linkUrl).toBe(expectedUrl);
});

test.each([
  'http://example.com',
  'javascript:void(0)',
  'homestand://games',
  'https://a.com@b.com',
  'https://',
  'two words',
  'bakery',
])('the sponsor link "%s" is refused', (linkUrl) => {
  expect(parseLinkUrl(linkUrl).error.issues).toMatchObject([
    { path: ['linkUrl'], message: expect.stringContaining('https') },
  ]);
});

test("a placement's sponsors share its views equally", () => {
  const sponsors = [
    { name: 'A', placements: ['games'] },
    { name: 'B', placements: ['teams'] },
    { name: 'C', placements: ['games', 'teams'] },
  ];
  expect([0, 0.49, 0.5, 0.99].map((fraction) => selectSponsor(sponsors, 'games', fraction).name)).toEqual([
    'A',
    'A',
    'C',
    'C',
  ]);
  expect(selectSponsor(sponsors, 'content', 0)).toBeUndefined();
});

test("only a post's https addresses become links, without the punctuation after them", () => {
  expect(splitLinks('See (https://example.com/a?b=1). Not http://example.com')).toEqual([
    { text: 'See (', isLink: false },
    { text: 'https://example.com/a?b=1', isLink: true },
    { text: '). Not http://example.com', isLink: false },
  ]);
});
