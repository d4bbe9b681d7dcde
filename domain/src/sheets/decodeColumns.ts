import { SIDES, type BySide } from '../common/sides.ts';
import type { PeriodScore } from '../results/gameResult.ts';
import { BLANK_PAIR } from '../results/resultDraft.ts';
import { assembleResult, type AssembledResult, type SheetContext, type SheetValues } from './assembleResult.ts';
import type { Candidate } from './candidates.ts';
import type { Rectangle, SheetCell } from './sheet.ts';
import type { ColumnKind } from './sheetLayout.ts';

export interface ObservedCell {
  region: Rectangle;
  /** The most probable first. */
  candidates: Candidate[];
  /** True when the cell is struck through or corrected. */
  isAmended?: boolean;
}

export interface ObservedColumn {
  kind: ColumnKind;
  cells: BySide<ObservedCell>;
}

export interface DecodedSheet extends AssembledResult {
  cells: SheetCell[];
}

/** One value per cell. `cost` is its negative log probability, relative to the most probable assignment. */
interface Assignment {
  values: (number | null)[];
  cost: number;
}

/** The negative log prior of each kind of sheet: most scorers add up correctly. */
const CONSISTENCY_COSTS: Record<AssembledResult['consistency'], number> = {
  verified: 0,
  unverified: 3,
  invalid: 6,
  contradictory: 11,
};
/** Scorers rarely write one team's final without the other's. */
const SINGLE_FINAL_COST = 5;
/** A cell is doubtful when an assignment within this cost of the best one gives it another value. */
const DOUBT_MARGIN = 6.5;
const BEAM_WIDTH = 1500;

function listAssignments(cells: ObservedCell[]): Assignment[] {
  return cells.reduce<Assignment[]>(
    (assignments, { candidates }) => {
      const maxProbability = candidates[0]?.probability ?? 1;
      return assignments
        .flatMap(({ values, cost }) =>
          candidates.map(({ value, probability }) => ({
            values,
            value,
            cost: cost + Math.log(maxProbability / probability),
          })),
        )
        .filter(({ cost }) => cost < CONSISTENCY_COSTS.contradictory)
        .sort((first, second) => first.cost - second.cost)
        .slice(0, BEAM_WIDTH)
        .map(({ values, value, cost }) => ({ values: [...values, value], cost }));
    },
    [{ values: [], cost: 0 }],
  );
}

function groupValues(columns: ObservedColumn[], values: Assignment['values']): SheetValues {
  const listPairs = (kind: ColumnKind): PeriodScore[] =>
    columns.flatMap((column, index): PeriodScore[] =>
      column.kind === kind ? [[values[index * 2] ?? null, values[index * 2 + 1] ?? null]] : [],
    );
  const [final = BLANK_PAIR] = listPairs('final');
  const [shootout = BLANK_PAIR] = listPairs('shootout');
  return { periods: listPairs('period'), final, shootout };
}

/**
 * True when `values` still verify with the one at `index` off by one, as with a set loser's points or a shootout.
 * A confident misreading of such a number breaks no rule, so its probability alone cannot clear it.
 */
function isValueUnchecked(
  columns: ObservedColumn[],
  values: Assignment['values'],
  index: number,
  context: SheetContext,
): boolean {
  const value = values[index] ?? null;
  if (value === null) return false;
  return [value - 1, value + 1]
    .filter((neighbor) => neighbor >= 0)
    .map((neighbor) =>
      assembleResult(
        groupValues(
          columns,
          values.map((other, otherIndex) => (otherIndex === index ? neighbor : other)),
        ),
        context,
      ),
    )
    .some((assembled) => assembled?.consistency === 'verified');
}

function getCellPath(kind: ColumnKind, columnIndex: number, { format }: SheetContext): string {
  if (kind === 'final') return format.isFinalPeriodTotal ? 'periodTotal' : 'score';
  return kind === 'period' ? `periodScores.${columnIndex}` : 'shootoutScore';
}

/**
 * Chooses the most probable reading, given that periods add up to the final and follow the sport's rules.
 * The period columns must come first. Returns null when the columns hold no score.
 */
export function decodeColumns(columns: ObservedColumn[], context: SheetContext): DecodedSheet | null {
  const cells = columns.flatMap(({ kind, cells: cellsBySide }, columnIndex) =>
    SIDES.map((side) => ({ ...cellsBySide[side], kind, side, path: getCellPath(kind, columnIndex, context) })),
  );
  const readings = listAssignments(cells).map(({ values, cost }) => {
    const sheetValues = groupValues(columns, values);
    const assembled = assembleResult(sheetValues, context);
    const finalCost = sheetValues.final.filter((value) => value === null).length === 1 ? SINGLE_FINAL_COST : 0;
    return assembled && { ...assembled, values, cost: cost + finalCost + CONSISTENCY_COSTS[assembled.consistency] };
  });
  const rankedReadings = readings
    .filter((reading) => reading !== null)
    .sort((first, second) => first.cost - second.cost);
  const [literalReading] = readings;
  const [best] = rankedReadings;
  if (!literalReading || !best) return null;

  const alternatives = [literalReading, ...rankedReadings.filter(({ cost }) => cost < best.cost + DOUBT_MARGIN)];
  const isRefused = best.consistency === 'invalid' || best.consistency === 'contradictory';
  const isFinalVerified = best.consistency === 'verified' && best === literalReading;
  return {
    result: best.result,
    consistency: best.consistency,
    cells: cells.map(({ kind, path, side, region, isAmended = false }, index) => {
      const isUncertain =
        isAmended ||
        (kind === 'final' && !isFinalVerified) ||
        (isRefused && best.values[index] !== null) ||
        alternatives.some(({ values }) => values[index] !== best.values[index]);
      const isDoubtful = isUncertain || isValueUnchecked(columns, best.values, index, context);
      return { path, side, region, isDoubtful, isLegible: !isUncertain };
    }),
  };
}
