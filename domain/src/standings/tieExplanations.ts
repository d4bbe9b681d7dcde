import { joinWithAnd } from '../common/text.ts';
import type { Sport } from '../sports/sport.ts';
import type { RankedEntrant, StandingsEntrant } from './computeStandings.ts';
import { getColumnLabel, getCriterionName } from './labels.ts';
import { formatMetricValue, type MetricKey } from './metrics.ts';

const MAX_EXTRA_DIGITS = 6;

function describePrimaryValue(metricKey: MetricKey, value: number): string {
  const text = formatMetricValue(metricKey, value);
  if (metricKey === 'winPercentage') return `win percentage (${text})`;
  return `${text} ${metricKey === 'points' ? 'point' : 'win'}${Math.abs(value) === 1 ? '' : 's'}`;
}

/** "+12 to +9". Ratios that round to the same text get more digits. */
function formatValuePair(metricKey: MetricKey, values: number[], extraDigitCount = 0): string {
  const [first, second] = values.map((value) => formatMetricValue(metricKey, value, extraDigitCount));
  return first === second && extraDigitCount < MAX_EXTRA_DIGITS
    ? formatValuePair(metricKey, values, extraDigitCount + 1)
    : `${first} to ${second}`;
}

/** Says what put `upper` above or level with `lower`. Returns null when the primary criterion separates them. */
export function explainTie(
  sport: Sport,
  upper: RankedEntrant<StandingsEntrant>,
  lower: RankedEntrant<StandingsEntrant>,
): string | null {
  const [primary, ...tiebreakers] = upper.criterionValues;
  if (!primary || primary.value !== lower.criterionValues[0]?.value) return null;

  const levelCriteria = [describePrimaryValue(primary.metricKey, primary.value ?? 0)];
  let conclusion =
    upper.manualReason === null ? 'They share the position.' : `Ahead by the league's decision: ${upper.manualReason}`;
  let skipNote = '';
  for (const [index, criterion] of tiebreakers.entries()) {
    const { value, metricKey, isHeadToHead } = criterion;
    const lowerValue = lower.criterionValues[index + 1]?.value ?? null;
    if (value === null || lowerValue === null) {
      skipNote = ' Head-to-head counts once the tied teams have all met.';
    } else if (value === lowerValue) {
      const name = isHeadToHead ? getCriterionName(sport, criterion) : getColumnLabel(sport, metricKey).name;
      levelCriteria.push(`${name} (${formatMetricValue(metricKey, value)})`);
    } else {
      conclusion = `Ahead on ${getCriterionName(sport, criterion)}, ${formatValuePair(metricKey, [value, lowerValue])}.`;
      break;
    }
  }
  return `Level on ${joinWithAnd(levelCriteria)}.${skipNote} ${conclusion}`;
}
