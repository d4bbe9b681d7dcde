import { z } from 'zod';
import { getItemAt, groupBy, sumBy } from '../common/collections.ts';
import { capitalizeText } from '../common/text.ts';
import { teamSummarySchema, type TeamSummary } from '../teams/team.ts';
import { isDefaultAcademy } from './competitor.ts';

export const medalSchema = z.enum(['gold', 'silver', 'bronze']);
export type Medal = z.infer<typeof medalSchema>;
/** Best first. */
export const MEDALS = medalSchema.options;

const MEDAL_POINTS: Record<Medal, number> = { gold: 9, silver: 3, bronze: 1 };

export const medalOrderingSchema = z.enum(['medals', 'points'], 'Choose medals or points.');
export type MedalOrdering = z.infer<typeof medalOrderingSchema>;
export const DEFAULT_MEDAL_ORDERING: MedalOrdering = 'medals';

export const MEDAL_ORDERING_NOTES: Record<MedalOrdering, string> = {
  medals: 'Ranked by gold, then silver, then bronze.',
  points: 'Ranked by points: 9 for gold, 3 for silver and 1 for bronze.',
};

export const medalCountsSchema = z.object({ gold: z.number(), silver: z.number(), bronze: z.number() });

const medalRowSchema = medalCountsSchema.extend({ rank: z.number(), team: teamSummarySchema, points: z.number() });
export type MedalRow = z.infer<typeof medalRowSchema>;

export const medalTableSchema = z
  .object({ ordering: medalOrderingSchema, rows: z.array(medalRowSchema).describe('Academies that have a medal') })
  .meta({ id: 'MedalTable' });
export type MedalTable = z.infer<typeof medalTableSchema>;

export interface MedalAward {
  medal: Medal;
  team: TeamSummary;
}

/** Academies that are level share a rank and are listed by name. */
export function computeMedalTable(awards: readonly MedalAward[], ordering = DEFAULT_MEDAL_ORDERING): MedalTable {
  type UnrankedRow = Omit<MedalRow, 'rank'>;
  const compareRows = (first: UnrankedRow, second: UnrankedRow): number =>
    ordering === 'points'
      ? second.points - first.points
      : second.gold - first.gold || second.silver - first.silver || second.bronze - first.bronze;
  const academyAwards = awards.filter(({ team }) => !isDefaultAcademy(team));
  const rows = [...groupBy(academyAwards, ({ team }) => team.id).values()]
    .map((teamAwards): UnrankedRow => {
      const countMedals = (medal: Medal): number => teamAwards.filter((award) => award.medal === medal).length;
      return {
        team: getItemAt(teamAwards, 0).team,
        gold: countMedals('gold'),
        silver: countMedals('silver'),
        bronze: countMedals('bronze'),
        points: sumBy(teamAwards, ({ medal }) => MEDAL_POINTS[medal]),
      };
    })
    .sort((first, second) => compareRows(first, second) || first.team.name.localeCompare(second.team.name, 'en'));
  return {
    ordering,
    rows: rows.map((row) => ({ ...row, rank: rows.findIndex((other) => compareRows(row, other) === 0) + 1 })),
  };
}

export function listMedalColumns({
  ordering,
}: MedalTable): { key: Medal | 'points'; heading: string; isEmphasized: boolean }[] {
  const columns = MEDALS.map((key) => ({
    key,
    heading: capitalizeText(key),
    isEmphasized: ordering === 'medals' && key === 'gold',
  }));
  return ordering === 'points' ? [{ key: 'points', heading: 'Pts', isEmphasized: true }, ...columns] : columns;
}
