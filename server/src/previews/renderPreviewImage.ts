import sharp from 'sharp';
import type { CrestOwner } from '@homestand/domain/teams/identity';
import type { ServerContext } from '../context.ts';
import { RawResponse } from '../http/RawResponse.ts';
import { findImage } from '../images/queries.ts';
import { drawCard, type Logos } from './drawCard.ts';
import type { PreviewCard } from './preview.ts';

function listCrestOwners(card: PreviewCard): CrestOwner[] {
  if (card.layout === 'matchup') return card.teams;
  return card.layout === 'ranking' ? [card.owner, ...card.rows.map(({ team }) => team)] : [card.owner];
}

async function loadLogos(card: PreviewCard, { database, clock }: ServerContext): Promise<Logos> {
  const size = card.layout === 'profile' ? 'large' : 'small';
  const entries = await Promise.all(
    listCrestOwners(card).map(async ({ logoUrl }) => {
      const image = logoUrl === null ? undefined : await findImage(database, logoUrl, size, clock.now());
      if (!image) return [];
      // The SVG renderer cannot decode WebP.
      const png = await sharp(image.data).png().toBuffer();
      return [[logoUrl, `data:image/png;base64,${png.toString('base64')}`] as const];
    }),
  );
  return new Map(entries.flat());
}

export async function renderPreviewImage(card: PreviewCard, context: ServerContext): Promise<RawResponse> {
  const source = drawCard(card, await loadLogos(card, context));
  const jpeg = await sharp(Buffer.from(source.toString())).jpeg({ quality: 85, chromaSubsampling: '4:4:4' }).toBuffer();
  return new RawResponse(jpeg, { 'Content-Type': 'image/jpeg' });
}
