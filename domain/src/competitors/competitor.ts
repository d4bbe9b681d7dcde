import { z } from 'zod';
import { groupBy } from '../common/collections.ts';
import { idSchema, nameSchema } from '../common/schemas.ts';
import { normalizeSearchText } from '../common/text.ts';
import { playerSchema, teamSummarySchema } from '../teams/team.ts';

const DEFAULT_ACADEMY_NAME = 'Independent';
export const MAX_COMPETITORS_PER_REQUEST = 1000;
const MAX_DIVISIONS_PER_COMPETITOR = 50;

export const competitorSchema = playerSchema
  .extend({ team: teamSummarySchema.describe('The academy'), divisionIds: z.array(z.string()) })
  .meta({ id: 'Competitor' });
export type Competitor = z.infer<typeof competitorSchema>;

export const divisionIdsSchema = z
  .array(idSchema)
  .max(MAX_DIVISIONS_PER_COMPETITOR, `Choose at most ${MAX_DIVISIONS_PER_COMPETITOR} divisions.`);

export const newCompetitorSchema = z.object({
  name: nameSchema,
  academyName: nameSchema.optional().describe(`Default: "${DEFAULT_ACADEMY_NAME}"`),
  divisionIds: divisionIdsSchema.default([]),
});
export type NewCompetitor = z.infer<typeof newCompetitorSchema>;

/** Equal for spellings that differ only in case, accents or spacing. */
export function getAcademyKey(academyName = DEFAULT_ACADEMY_NAME): string {
  return normalizeSearchText(academyName);
}

/** Competitors without an academy share one team row, but are not teammates. */
export function isDefaultAcademy({ name }: { name: string }): boolean {
  return getAcademyKey(name) === getAcademyKey();
}

export function getCompetitorKey(name: string, academyName: string | undefined): string {
  return JSON.stringify([normalizeSearchText(name), getAcademyKey(academyName)]);
}

/** The first spelling of each academy of `competitors` that is not among `academies`. */
export function listNewAcademyNames(
  competitors: readonly Pick<NewCompetitor, 'academyName'>[],
  academies: readonly { name: string }[],
): string[] {
  const storedKeys = new Set(academies.map(({ name }) => getAcademyKey(name)));
  return [...groupBy(competitors, ({ academyName }) => getAcademyKey(academyName))]
    .filter(([key]) => !storedKeys.has(key))
    .map(([, [competitor]]) => competitor?.academyName ?? DEFAULT_ACADEMY_NAME);
}
