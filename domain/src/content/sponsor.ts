import { z } from 'zod';

export const MAX_SPONSORS_PER_LEAGUE = 20;

export const SPONSOR_PLACEMENTS = ['games', 'gameDetail', 'standings', 'teams', 'content', 'storyImages'] as const;
export const sponsorPlacementSchema = z.enum(SPONSOR_PLACEMENTS, 'Choose from the listed screens.');
export type SponsorPlacement = z.infer<typeof sponsorPlacementSchema>;

export const SPONSOR_PLACEMENT_LABELS: Record<SponsorPlacement, string> = {
  games: 'Games',
  gameDetail: 'Game detail',
  standings: 'Standings',
  teams: 'Teams',
  content: 'Content',
  storyImages: 'Story images',
};

export const sponsorSchema = z
  .object({
    id: z.string(),
    leagueId: z.string(),
    name: z.string(),
    imageUrl: z.string().nullable(),
    linkUrl: z.string().nullable(),
    placements: z.array(sponsorPlacementSchema),
  })
  .meta({ id: 'Sponsor' });
export type Sponsor = z.infer<typeof sponsorSchema>;

export function filterSponsors(sponsors: readonly Sponsor[], placement: SponsorPlacement): Sponsor[] {
  return sponsors.filter(({ placements }) => placements.includes(placement));
}

/** One of the placement's sponsors. A uniform randomFraction in [0, 1) gives each an equal share. */
export function selectSponsor(
  sponsors: readonly Sponsor[],
  placement: SponsorPlacement,
  randomFraction: number,
): Sponsor | undefined {
  const candidates = filterSponsors(sponsors, placement);
  return candidates[Math.floor(randomFraction * candidates.length)];
}
