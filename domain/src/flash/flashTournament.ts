import { z } from 'zod';
import { gameMinutesSchema } from '../brackets/bracket.ts';
import { MAX_ROUND_VENUES } from '../brackets/rounds.ts';
import { hasUniqueItems } from '../common/collections.ts';
import { createIntegerSchema, nameSchema, timeZoneSchema } from '../common/schemas.ts';
import { normalizeSearchText } from '../common/text.ts';
import { getCompetitorKey } from '../competitors/competitor.ts';
import { localDateTimeSchema } from '../scheduling/scheduleChange.ts';
import { getSportRules } from '../sports/registry.ts';
import { sportSchema } from '../sports/sport.ts';

const MAX_FLASH_ENTRANTS = 128;
const MAX_GROUP_SIZE = 20;
export const MAX_GROUP_COUNT = 26;
export const MAX_QUALIFIERS_PER_GROUP = 8;

const flashEntrantSchema = z.object({
  name: nameSchema,
  academyName: nameSchema.optional().describe('For a competitor'),
});
export type FlashEntrant = z.infer<typeof flashEntrantSchema>;

const flashSettingsSchema = z.object({
  format: z.enum(['knockout', 'roundRobin', 'groups'], 'Choose a format.').default('knockout'),
  groupCount: createIntegerSchema(1, MAX_GROUP_COUNT).default(2),
  qualifiersPerGroup: createIntegerSchema(1, MAX_QUALIFIERS_PER_GROUP).default(2),
  hasThirdPlace: z.boolean().default(false),
  gameMinutes: gameMinutesSchema,
  venueCount: createIntegerSchema(1, MAX_ROUND_VENUES).default(1).describe('Courts, pitches or mats'),
});
export type FlashSettings = z.infer<typeof flashSettingsSchema>;

/** Returns null when entrantCount entrants can play with these settings. */
export function findFormatProblem(
  entrantCount: number,
  { format, groupCount, qualifiersPerGroup }: FlashSettings,
): { field: keyof FlashSettings; message: string } | null {
  if (format === 'roundRobin' && entrantCount > MAX_GROUP_SIZE) {
    return { field: 'format', message: `A round robin takes at most ${MAX_GROUP_SIZE} entrants. Use groups.` };
  }
  if (format !== 'groups') return null;
  const groupSize = entrantCount / groupCount;
  if (groupSize < 2)
    return { field: 'groupCount', message: 'Each group needs at least two entrants. Use fewer groups.' };
  if (groupSize > MAX_GROUP_SIZE) {
    return { field: 'groupCount', message: `A group takes at most ${MAX_GROUP_SIZE} entrants. Use more groups.` };
  }
  if (qualifiersPerGroup > groupSize) {
    return { field: 'qualifiersPerGroup', message: `The smallest group has only ${Math.floor(groupSize)} entrants.` };
  }
  return groupCount * qualifiersPerGroup < 2
    ? { field: 'qualifiersPerGroup', message: 'The knockout needs at least two qualifiers.' }
    : null;
}

export const flashTournamentSchema = flashSettingsSchema
  .extend({
    name: nameSchema,
    sport: sportSchema,
    timeZone: timeZoneSchema,
    localStartAt: localDateTimeSchema,
    entrants: z
      .array(flashEntrantSchema)
      .min(2, 'List at least two entrants.')
      .max(MAX_FLASH_ENTRANTS, `List at most ${MAX_FLASH_ENTRANTS} entrants.`)
      .describe('Best seed first'),
  })
  .superRefine((tournament, context) => {
    const { entrants, sport } = tournament;
    const { hasCompetitors } = getSportRules(sport);
    const keys = entrants.map(({ name, academyName }) =>
      hasCompetitors ? getCompetitorKey(name, academyName) : normalizeSearchText(name),
    );
    if (!hasUniqueItems(keys))
      context.addIssue({ code: 'custom', path: ['entrants'], message: 'List each name once.' });
    const problem = findFormatProblem(entrants.length, tournament);
    if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
  });
export type FlashTournament = z.infer<typeof flashTournamentSchema>;
