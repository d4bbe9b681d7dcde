import sharp from 'sharp';
import { drawText } from '../../server/src/previews/text.ts';

export interface BannerDesign {
  name: string;
  slogan: string;
  color: string;
  accentColor: string;
  /** An SVG path, centred on the origin and about 40 wide. */
  emblem: string;
}

async function renderSvg(width: number, height: number, content: string): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return new Blob([new Uint8Array(await sharp(Buffer.from(svg)).png().toBuffer())]);
}

export function drawSponsorBanner({ name, slogan, color, accentColor, emblem }: BannerDesign): Promise<Blob> {
  const title = drawText(name.toUpperCase(), { x: 200, y: 76, size: 66, maxWidth: 560, color: '#fff' });
  const subtitle = drawText(slogan, { x: 200, y: 144, size: 40, maxWidth: 560, color: accentColor });
  return renderSvg(
    800,
    200,
    `<rect width="800" height="200" fill="${color}"/><path d="M800 0v200h-70z" fill="${accentColor}"/>
    <circle cx="102" cy="100" r="68" fill="${accentColor}"/>
    <path d="${emblem}" transform="translate(102 100) scale(2.2)" fill="${color}"/>${String(title)}${String(subtitle)}`,
  );
}

/** A trophy under floodlights. */
export function drawTrophyScene(): Promise<Blob> {
  const confetti = Array.from({ length: 70 }, (_value, index) => {
    const transform = `translate(${(index * 137) % 960} ${(index * index * 31) % 430}) rotate(${index * 47})`;
    return `<rect width="16" height="7" transform="${transform}" fill="${['#e3b341', '#fbf7ec', '#e4572e'][index % 3]}"/>`;
  });
  return renderSvg(
    960,
    540,
    `<rect width="960" height="540" fill="#14213d"/>
    <path d="M0 0h90l620 470H330z" fill="#fff" opacity=".08"/><path d="M960 0h-90L250 470h380z" fill="#fff" opacity=".08"/>
    ${confetti.join('')}<rect y="450" width="960" height="90" fill="#0b1426"/>
    <path d="M390 140h-55c0 70 35 100 85 108M570 140h55c0 70-35 100-85 108" fill="none" stroke="#c9962a" stroke-width="16"/>
    <path d="M380 100h200c0 130-35 185-80 200v60l45 35H415l45-35v-60c-45-15-80-70-80-200z" fill="#e3b341"/>
    <path d="M480 145l12 30 32 2-25 20 8 32-27-18-27 18 8-32-25-20 32-2z" fill="#fbf7ec"/>
    <rect x="395" y="395" width="170" height="75" rx="6" fill="#3a2a1d"/><rect x="435" y="418" width="90" height="28" fill="#e3b341"/>`,
  );
}

/** An upright picture of a playing field at dusk. */
export function drawFloodlitField(horizonColor: string, fieldColor: string): Promise<Blob> {
  const floodlights = [90, 450].map(
    (x) => `<circle cx="${x}" cy="250" r="190" fill="url(#glow)"/><path d="M${x - 4} 270h8l3 300h-14z" fill="#10162a"/>
    <path d="M${x - 30} 240h64M${x - 30} 260h64" stroke="#fff" stroke-width="15" stroke-linecap="round" stroke-dasharray="0 20"/>`,
  );
  const trees = Array.from(
    { length: 19 },
    (_value, index) => `<circle cx="${index * 30}" cy="565" r="${24 + ((index * 37) % 26)}" fill="#10162a"/>`,
  );
  return renderSvg(
    540,
    960,
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#101b3d"/><stop offset="1" stop-color="${horizonColor}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="#fff" stop-opacity=".6"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="540" height="580" fill="url(#sky)"/>${floodlights.join('')}${trees.join('')}
    <rect y="570" width="540" height="390" fill="${fieldColor}"/>
    <path d="M0 590h540v25H0zM0 650h540v45H0zM0 755h540v85H0z" opacity=".12"/>
    <path d="M-80 800L120 585H420L620 800M-10 725H550M150 725a120 42 0 1 0 240 0a120 34 0 1 0-240 0" fill="none" stroke="#fff" stroke-width="4" opacity=".85"/>`,
  );
}
