import sharp from 'sharp';

const GOLD = '#e3b341';
const INK = '#14213d';
const CREAM = '#fbf7ec';

// Everything is drawn in a 100 by 100 box.
const OUTLINES = [
  'M50 3C62 9 75 11 90 10V50C90 73 73 89 50 97C27 89 10 73 10 50V10C25 11 38 9 50 3Z',
  'M50 4A46 46 0 1 1 49.9 4Z',
  'M22 5H78L89 16V64L50 96L11 64V16Z',
  'M50 3L91 26V74L50 97L9 74V26Z',
];

const PATTERNS = [
  'M22 0h11v100H22zM44.5 0h11v100h-11zM67 0h11v100H67z',
  'M0 0h20l80 80v20H80L0 20z',
  'M0 18h100v12H0zM0 42h100v12H0zM0 66h100v12H0z',
  'M50 0h50v48H50zM0 48h50v52H0z',
  'M0 48l50 26 50-26v14L50 88 0 62z',
];

/** Emblems are centred on the origin and about 40 wide. A team whose name matches `keywords` gets that one. */
const EMBLEMS = [
  {
    keywords: /harbour|canal|ferry|lake|bridge/i,
    path: 'M0-19a5 5 0 0 1 2 9.6V-7h7v4H2v15c5-.7 9-3 11-7h-4l7-7 3 9-2.5-1C14 13 7 16 0 19-7 16-14 13-16.5 6l-2.5 1 3-9 7 7h-4c2 4 6 6.3 11 7V-3h-7v-4h7v-2.4A5 5 0 0 1 0-19zm0 3a2 2 0 1 0 .1 0z',
  },
  {
    keywords: /king|guilas|falcon|halcon|owl|heron|tecolote/i,
    path: 'M-2-15l5-1 6 4-5 1v6l16-9-2 8-5 3h4l-3 6-10 3 4 10-5-2-3 5-3-5-5 2 4-10-10-3-3-6h4l-5-3-2-8 16 9v-7z',
  },
  { keywords: /royal|oro/i, path: 'M-15 8l-4-20 11 9 8-14 8 14 11-9-4 20zM-15 10h30v5h-30z' },
  {
    keywords: /gate|town|kirch|pared/i,
    path: 'M-13-17h6v5h4v-5h6v5h4v-5h6v10l-4 3 3 20H4V8a4 4 0 0 0-8 0v8h-8l3-20-4-3z',
  },
  { keywords: /cedar|maple|linden|hill/i, path: 'M0-20l9 12H5l8 10H8l8 10H3v7h-6v-7h-13l8-10h-5l8-10h-4z' },
  { keywords: /bolt|spark|steel|iron/i, path: 'M5-20L-13 4h10l-3 16L13-5H2z' },
  { keywords: /comet|night/i, path: 'M0-20l5 13.5 14 .5-11 8.5 4 14L0 8.5l-12 8 4-14-11-8.5 14-.5z' },
];

/** A club crest as a transparent PNG. Each `variant` gives another outline and pattern. */
export function drawCrest({ name, color }: { name: string; color: string }, variant: number): Promise<Buffer> {
  const outline = OUTLINES[variant % OUTLINES.length];
  const emblem = EMBLEMS.find(({ keywords }) => keywords.test(name)) ?? EMBLEMS[variant % EMBLEMS.length];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="320" height="320">
      <clipPath id="outline"><path d="${outline}"/></clipPath>
      <path d="${outline}" fill="${color}"/>
      <path d="${PATTERNS[variant % PATTERNS.length]}" fill="${variant % 3 === 2 ? INK : CREAM}" clip-path="url(#outline)"/>
      <path d="${outline}" fill="none" stroke="${GOLD}" stroke-width="10" clip-path="url(#outline)"/>
      <path d="${outline}" fill="none" stroke="${INK}" stroke-width="4" stroke-linejoin="round"/>
      <circle cx="50" cy="48" r="25" fill="${variant % 3 === 0 ? INK : color}" stroke="${GOLD}" stroke-width="2.5"/>
      <path d="${emblem?.path}" transform="translate(50 48) scale(.95)" fill="${CREAM}" fill-rule="evenodd"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
