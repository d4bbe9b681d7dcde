import { readFileSync } from 'node:fs';
import path from 'node:path';
import { html as svg, type SafeHtml } from '@remix-run/html-template';
import { getCrestColor, getInitials, type CrestOwner } from '@homestand/domain/teams/identity';
import { COLORS_BY_THEME } from '@homestand/domain/theme/colors';
import { BROWSER_DIRECTORY } from '../paths.ts';
import {
  PREVIEW_HEIGHT,
  PREVIEW_WIDTH,
  type MatchupCard,
  type PreviewCard,
  type ProfileCard,
  type RankingCard,
} from './preview.ts';
import { drawText } from './text.ts';

/** Data URLs by logoUrl. */
export type Logos = ReadonlyMap<string | null, string>;

const COLORS = COLORS_BY_THEME.dark;
/** The artwork ends here, and the footer takes the rest. */
const FOOTER_TOP = 540;
const MAX_FIGURE_COUNT = 3;
const ROW_HEIGHT = 100;

function readBrandImage(fileName: string): string {
  return `data:image/svg+xml;base64,${readFileSync(path.join(BROWSER_DIRECTORY, 'brand', fileName), 'base64')}`;
}

const WORDMARK = svg`
  <image x="968" y="558" width="36" height="48" href="${readBrandImage('mark.svg')}"/>
  <image x="1012" y="581" width="148" height="25" href="${readBrandImage('lettering.svg')}"/>`;

const SHADE = svg`
  <linearGradient id="shade" x2="0" y2="1"><stop stop-opacity=".5"/><stop offset="1" stop-opacity="0"/></linearGradient>
  <pattern id="stripes" width="56" height="56" patternUnits="userSpaceOnUse" patternTransform="skewX(-12.5)">
    <rect width="28" height="56" fill="#fff" opacity=".035"/>
  </pattern>
  <rect width="100%" height="${FOOTER_TOP}" fill="url(#stripes)"/>
  <rect width="100%" height="${FOOTER_TOP}" fill="url(#shade)"/>`;

function drawCrest(owner: CrestOwner, logos: Logos, x: number, y: number, size: number): SafeHtml {
  const logo = logos.get(owner.logoUrl);
  const logoSize = size * 0.74;
  const content = logo
    ? svg`<image x="${x - logoSize / 2}" y="${y - logoSize / 2}" width="${logoSize}" height="${logoSize}" href="${logo}"/>`
    : drawText(getInitials(owner.name), { x, y, size: size * 0.4, maxWidth: logoSize, anchor: 'middle' });
  const fill = logo ? '#fff' : getCrestColor(owner);
  return svg`<circle cx="${x}" cy="${y}" r="${size / 2}" fill="${fill}" stroke="#fff" stroke-width="${size / 32}"/>${content}`;
}

function drawMatchup({ teams, overline, headline, status }: MatchupCard, logos: Logos): SafeHtml {
  const sides = teams.map((team, index) => {
    const x = index === 0 ? 230 : 970;
    return [
      drawCrest(team, logos, x, 236, 216),
      drawText(team.name.toUpperCase(), { x, y: 438, size: 54, maxWidth: 410, maxLineCount: 2, anchor: 'middle' }),
    ];
  });
  const centered = { x: 600, anchor: 'middle' } as const;
  const texts = [
    drawText(overline.toUpperCase(), { ...centered, y: 60, size: 34, maxWidth: 1100, weight: 'regular' }),
    drawText(headline, { ...centered, y: status ? 214 : 236, size: 130, maxWidth: 300, color: COLORS.page }),
    drawText(status.toUpperCase(), { ...centered, y: 304, size: 30, maxWidth: 300, color: COLORS.separator }),
  ];
  return svg`
    <rect width="100%" height="${FOOTER_TOP}" fill="${getCrestColor(teams[0])}"/>
    <path d="M660 0H1200V${FOOTER_TOP}H540z" fill="${getCrestColor(teams[1])}"/>
    ${SHADE}<rect x="430" y="132" width="340" height="208" rx="16" fill="#fff"/>${sides}${texts}`;
}

function drawProfile({ owner, overline, title, figures }: ProfileCard, logos: Logos): SafeHtml {
  const top = figures.length > 0 ? 84 : 150;
  const texts = [
    drawText(overline.toUpperCase(), { x: 440, y: top, size: 36, maxWidth: 710, weight: 'regular' }),
    drawText(title.toUpperCase(), { x: 440, y: top + 140, size: 92, maxWidth: 710, maxLineCount: 2 }),
    figures
      .slice(0, MAX_FIGURE_COUNT)
      .map(({ label, text }, index) => [
        drawText(text, { x: 440 + index * 240, y: 406, size: 68, maxWidth: 216 }),
        drawText(label.toUpperCase(), { x: 440 + index * 240, y: 468, size: 26, maxWidth: 216, weight: 'regular' }),
      ]),
  ];
  return svg`
    <rect width="100%" height="${FOOTER_TOP}" fill="${getCrestColor(owner)}"/>
    ${SHADE}${drawCrest(owner, logos, 224, 270, 310)}${texts}`;
}

function drawRanking(card: RankingCard, logos: Logos): SafeHtml {
  const { owner, overline, title, rows } = card;
  if (rows.length === 0) return drawProfile({ ...card, layout: 'profile', figures: [] }, logos);
  const heading = [
    drawCrest(owner, logos, 104, 108, 124),
    drawText(overline.toUpperCase(), { x: 40, y: 250, size: 36, maxWidth: 340, weight: 'regular' }),
    drawText(title.toUpperCase(), { x: 40, y: 370, size: 72, maxWidth: 320, maxLineCount: 2 }),
  ];
  const drawnRows = rows.map(({ rank, team, name, detail, value, unit = '' }, index) => {
    const y = FOOTER_TOP / 2 + (index - (rows.length - 1) / 2) * ROW_HEIGHT;
    const color = rank === 1 ? COLORS.gold : COLORS.primary;
    const secondary = { size: 24, weight: 'regular', color: COLORS.secondary } as const;
    return [
      index > 0 ? svg`<path d="M500 ${y - ROW_HEIGHT / 2}H1160" stroke="${COLORS.separator}"/>` : null,
      drawText(String(rank), { x: 524, y, size: 42, maxWidth: 50, anchor: 'middle', color }),
      drawCrest(team, logos, 602, y, 68),
      drawText(name, { x: 656, y: y - 15, size: 38, maxWidth: 360 }),
      drawText(detail, { ...secondary, x: 656, y: y + 25, maxWidth: 360 }),
      drawText(value, { x: 1160, y: unit ? y - 13 : y, size: 50, maxWidth: 130, anchor: 'end', color }),
      drawText(unit.toUpperCase(), { ...secondary, x: 1160, y: y + 28, size: 20, maxWidth: 130, anchor: 'end' }),
    ];
  });
  return svg`<path d="M0 0H480L360 ${FOOTER_TOP}H0z" fill="${getCrestColor(owner)}"/>${SHADE}
    <path d="M480 0H1200V${FOOTER_TOP}H360z" fill="${COLORS.card}"/>${heading}${drawnRows}`;
}

function drawArtwork(card: PreviewCard, logos: Logos): SafeHtml {
  if (card.layout === 'matchup') return drawMatchup(card, logos);
  return card.layout === 'profile' ? drawProfile(card, logos) : drawRanking(card, logos);
}

export function drawCard(card: PreviewCard, logos: Logos): SafeHtml {
  return svg`<svg xmlns="http://www.w3.org/2000/svg" width="${PREVIEW_WIDTH}" height="${PREVIEW_HEIGHT}">
    <rect width="100%" height="100%" fill="${COLORS.page}"/>
    ${drawArtwork(card, logos)}
    ${drawText(card.footer, { x: 40, y: 585, size: 36, maxWidth: 890, weight: 'regular' })}${WORDMARK}
  </svg>`;
}
