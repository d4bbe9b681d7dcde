import { z } from 'zod';
import { createIntegerSchema, nameSchema } from '../common/schemas.ts';
import { formatOrdinal } from '../common/text.ts';
import type { RankRange } from './rankRanges.ts';

export const MAX_ZONE_COUNT = 6;

export const zoneSchema = z
  .object({
    name: nameSchema,
    kind: z.enum(['title', 'promotion', 'playoffs', 'relegation'], 'Choose a kind of zone.'),
    firstRank: createIntegerSchema(1, 999),
    lastRank: createIntegerSchema(1, 999),
  })
  .meta({ id: 'Zone' });
export type Zone = z.infer<typeof zoneSchema>;

export const zonesSchema = z
  .array(zoneSchema)
  .max(MAX_ZONE_COUNT, `A table can have at most ${MAX_ZONE_COUNT} zones.`)
  .superRefine((zones, context) => {
    for (const [index, zone] of zones.entries()) {
      const addIssue = (message: string): void =>
        context.addIssue({ code: 'custom', path: [index, 'lastRank'], message });
      const overlappingZone = zones
        .slice(0, index)
        .find((other) => other.firstRank <= zone.lastRank && zone.firstRank <= other.lastRank);
      if (zone.lastRank < zone.firstRank) addIssue("The last position can't be above the first.");
      else if (overlappingZone) addIssue(`These positions overlap with ${overlappingZone.name}.`);
    }
  })
  .overwrite((zones) => [...zones].sort((first, second) => first.firstRank - second.firstRank));

/** "clinched": certain to finish in the zone. "atLeast": in it or above. "safe" and "eliminated": outside it. */
export interface ZoneMark {
  type: 'clinched' | 'atLeast' | 'safe' | 'eliminated';
  zone: Zone;
}

export function findZone(zones: readonly Zone[], position: number): Zone | undefined {
  return zones.find(({ firstRank, lastRank }) => firstRank <= position && position <= lastRank);
}

/** "1st" or "2nd–4th". */
export function formatRankSpan(firstRank: number, lastRank: number): string {
  return firstRank === lastRank ? formatOrdinal(firstRank) : `${formatOrdinal(firstRank)}–${formatOrdinal(lastRank)}`;
}

/** The most significant thing that is certain about a team's finish. `zones` must be in rank order. */
export function getZoneMark(zones: readonly Zone[], range: RankRange | null): ZoneMark | null {
  if (range === null) return null;
  const { best, worst } = range;
  const upperZones = zones.filter((zone) => zone.kind !== 'relegation');
  const firstRelegationZone = zones.find((zone) => zone.kind === 'relegation');
  const candidates = [
    ['clinched', zones.find((zone) => zone.firstRank <= best && worst <= zone.lastRank)],
    ['atLeast', upperZones.find((zone) => worst <= zone.lastRank)],
    ['safe', firstRelegationZone && worst < firstRelegationZone.firstRank ? firstRelegationZone : undefined],
    ['eliminated', upperZones.findLast((zone) => best > zone.lastRank)],
  ] as const;
  for (const [type, zone] of candidates) if (zone) return { type, zone };
  return null;
}

const CLINCH_LETTERS: Record<Zone['kind'], string> = { title: 'C', promotion: 'P', playoffs: 'Q', relegation: 'R' };

export function describeZoneMark({ type, zone }: ZoneMark): { letter: string; description: string } {
  const letter = CLINCH_LETTERS[zone.kind];
  return {
    clinched: { letter, description: `${zone.name}: ${zone.kind === 'relegation' ? 'confirmed' : 'clinched'}` },
    atLeast: { letter: `${letter}+`, description: `${zone.name} or better: clinched` },
    safe: { letter: 'S', description: `${zone.name}: safe` },
    eliminated: { letter: 'E', description: `${zone.name}: out of reach` },
  }[type];
}

const DEFAULT_ZONE_NAMES: Record<Zone['kind'], string> = {
  title: 'Champions',
  promotion: 'Promotion',
  playoffs: 'Playoffs',
  relegation: 'Relegation',
};

/** A zone at the highest free position, or at the lowest for relegation. Playoffs also take the next, if it is free. */
export function suggestZone(kind: Zone['kind'], zones: readonly Zone[], teamCount: number): Zone {
  const freePositions = Array.from({ length: teamCount }, (_value, index) => index + 1).filter(
    (position) => !findZone(zones, position),
  );
  const position = freePositions.at(kind === 'relegation' ? -1 : 0) ?? 1;
  const lastRank = kind === 'playoffs' && freePositions[1] === position + 1 ? position + 1 : position;
  return { name: DEFAULT_ZONE_NAMES[kind], kind, firstRank: position, lastRank };
}
