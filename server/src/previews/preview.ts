import { hash } from 'node:crypto';
import type { CrestOwner } from '@homestand/domain/teams/identity';

export const PREVIEW_WIDTH = 1200;
export const PREVIEW_HEIGHT = 630;
export const PREVIEW_ROW_COUNT = 5;
export const PREVIEW_PATH_PREFIX = '/previews';

export interface MatchupCard {
  layout: 'matchup';
  teams: [CrestOwner, CrestOwner];
  overline: string;
  headline: string;
  status: string;
}

export interface ProfileCard {
  layout: 'profile';
  owner: CrestOwner;
  overline: string;
  title: string;
  figures: { label: string; text: string }[];
}

export interface RankingCard {
  layout: 'ranking';
  owner: CrestOwner;
  overline: string;
  title: string;
  /** At most PREVIEW_ROW_COUNT. */
  rows: { rank: number; team: CrestOwner; name: string; detail: string; value: string; unit?: string }[];
}

/** Everything that a preview image shows. */
export type PreviewCard = (MatchupCard | ProfileCard | RankingCard) & { footer: string };

/** What a messenger shows for a link. */
export interface Preview {
  title: string;
  description: string;
  card: PreviewCard;
}

/** A preview of one crest and name. By default the name is the owner's and the footer is `description`. */
export function createProfilePreview(
  title: string,
  description: string,
  card: Pick<ProfileCard, 'owner' | 'overline'> & { title?: string; footer?: string },
): Preview {
  return {
    title,
    description,
    card: { layout: 'profile', title: card.owner.name, footer: description, figures: [], ...card },
  };
}

export function hashCard(card: PreviewCard): string {
  return hash('sha1', JSON.stringify(card), 'base64url');
}

/** Messengers cache an image by its URL, so the URL changes with the card. */
export function getPreviewPath(pagePath: string, card: PreviewCard): string {
  return `${PREVIEW_PATH_PREFIX}${pagePath}${pagePath.includes('?') ? '&' : '?'}v=${hashCard(card)}`;
}
