import { groupBy, sumBy } from '../common/collections.ts';
import type { Side } from '../common/sides.ts';
import { listCriteria, type Criterion } from './criteria.ts';
import { getMetric } from './metrics.ts';
import { accumulateTotals, createTotals, type StandingsConfig, type StandingsGame, type Totals } from './totals.ts';

/** A team, a competitor or a player. */
export interface StandingsEntrant {
  id: string;
  name: string;
}

export interface StandingsOptions {
  /** Counts each entrant's games on this side only. */
  side?: Side;
  adjustments?: readonly { entrantId: string; points: number }[];
  /** The first order that lists all of the entrants who are level on everything ranks them. */
  manualOrders?: readonly { entrantIds: readonly string[]; reason: string }[];
}

export interface RankedEntrant<Item extends StandingsEntrant> {
  entrant: Item;
  rank: number;
  totals: Totals;
  /** Each criterion that was tried while the entrant was tied, in order. A null value marks a skipped head-to-head. */
  criterionValues: (Criterion & { value: number | null })[];
  /** Set when a manual order decided the rank. */
  manualReason: string | null;
}

const nameCollator = new Intl.Collator('en', { numeric: true });

/** The table of the games between entrantIds, or null until every pair of them has met. */
function computeHeadToHeadTotals(
  entrantIds: string[],
  games: readonly StandingsGame[],
  config: StandingsConfig,
): Map<string, Totals> | null {
  const totalsById = new Map(entrantIds.map((id) => [id, createTotals(config)]));
  const mutualGames = games.filter(
    ({ homeId, awayId, outcome }) => totalsById.has(homeId) && totalsById.has(awayId) && outcome !== 'noContest',
  );
  const pairKeys = new Set(mutualGames.map(({ homeId, awayId }) => [homeId, awayId].sort().join()));
  if (pairKeys.size < (entrantIds.length * (entrantIds.length - 1)) / 2) return null;
  accumulateTotals(totalsById, mutualGames, config);
  return totalsById;
}

/**
 * Ranks entrants by the sport's primary criterion and then the league's tiebreakers. `games` are the games that
 * count, in any order; a game against an id outside `entrants` counts for the entrant alone.
 */
export function computeStandings<Item extends StandingsEntrant>(
  entrants: readonly Item[],
  games: readonly StandingsGame[],
  config: StandingsConfig,
  { side, adjustments = [], manualOrders = [] }: StandingsOptions = {},
): RankedEntrant<Item>[] {
  type Row = RankedEntrant<Item>;
  const criteria = listCriteria(config);

  function applyManualOrder(tiedRows: Row[]): Row[][] {
    const order = manualOrders.find(({ entrantIds }) => tiedRows.every((row) => entrantIds.includes(row.entrant.id)));
    if (!order) return [tiedRows];
    for (const row of tiedRows) row.manualReason = order.reason;
    return order.entrantIds.map((id) => tiedRows.filter((row) => row.entrant.id === id));
  }

  /** Returns groups that share a rank, best first. Consecutive head-to-head criteria read one table. */
  function splitTiedRows(tiedRows: Row[], criterionIndex: number, inheritedTotals?: Map<string, Totals>): Row[][] {
    if (tiedRows.length <= 1) return [tiedRows];
    const criterion = criteria[criterionIndex];
    if (!criterion) return applyManualOrder(tiedRows);

    const { getValue, isLowerBetter } = getMetric(criterion.metricKey);
    const tiedIds = tiedRows.map((row) => row.entrant.id);
    const headToHeadTotals = criterion.isHeadToHead
      ? (inheritedTotals ?? computeHeadToHeadTotals(tiedIds, games, config) ?? undefined)
      : undefined;
    for (const row of tiedRows) {
      const totals = criterion.isHeadToHead ? headToHeadTotals?.get(row.entrant.id) : row.totals;
      row.criterionValues.push({ ...criterion, value: totals ? getValue(totals) : null });
    }
    return [...groupBy(tiedRows, (row) => row.criterionValues[criterionIndex]?.value ?? 0)]
      .sort(([first], [second]) => (isLowerBetter ? first - second : second - first))
      .flatMap(([, levelRows]) => splitTiedRows(levelRows, criterionIndex + 1, headToHeadTotals));
  }

  const adjustmentsById = groupBy(adjustments, (adjustment) => adjustment.entrantId);
  const rows = [...entrants]
    .sort((first, second) => nameCollator.compare(first.name, second.name) || nameCollator.compare(first.id, second.id))
    .map((entrant): Row => {
      const adjustmentPoints = sumBy(adjustmentsById.get(entrant.id) ?? [], ({ points }) => points);
      return {
        entrant,
        rank: 0,
        totals: createTotals(config, adjustmentPoints),
        criterionValues: [],
        manualReason: null,
      };
    });
  accumulateTotals(new Map(rows.map((row) => [row.entrant.id, row.totals])), games, config, side && [side]);

  const rankedRows: Row[] = [];
  for (const group of splitTiedRows(rows, 0)) {
    const rank = rankedRows.length + 1;
    rankedRows.push(...group.map((row) => ({ ...row, rank })));
  }
  return rankedRows;
}
