import { formatOrdinal } from '../common/text.ts';
import { MEDALS } from '../competitors/medals.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import { listCriteria, type Criterion } from './criteria.ts';
import { formatSignedNumber, getMetric } from './metrics.ts';
import type { TeamStanding } from './standings.ts';
import type { ColumnKey, ColumnLabel } from './StandingsFormat.ts';
import type { StandingsConfig, Totals } from './totals.ts';

export function getColumnLabel(sport: Sport, key: ColumnKey): ColumnLabel {
  const { terms, standings } = getSportRules(sport);
  const initial = terms.score.charAt(0).toUpperCase();
  const labels: Record<ColumnKey, ColumnLabel> = {
    points: { heading: 'Pts', name: 'points' },
    winPercentage: { heading: 'Pct', name: 'win percentage' },
    gamesPlayed: { heading: 'P', name: 'played' },
    wins: { heading: 'W', name: 'wins' },
    draws: { heading: 'D', name: 'draws' },
    losses: { heading: 'L', name: 'losses' },
    noContests: { heading: 'NC', name: 'no contests' },
    gamesBehind: { heading: 'GB', name: 'games behind' },
    lastNightPoints: { heading: 'Last', name: "last night's points" },
    scoreFor: { heading: `${initial}F`, name: `${terms.scores} for` },
    scoreAgainst: { heading: `${initial}A`, name: `${terms.scores} against` },
    scoreDifference: { heading: `${initial}D`, name: `${terms.score} difference` },
    scoreRatio: { heading: `${initial}R`, name: `${terms.score} ratio` },
    periodScoreFor: { heading: 'PF', name: 'points for' },
    periodScoreAgainst: { heading: 'PA', name: 'points against' },
    periodScoreDifference: { heading: 'PD', name: 'point difference' },
    periodScoreRatio: { heading: 'PR', name: 'point ratio' },
  };
  return standings.labels?.[key] ?? labels[key];
}

/** "goal difference", "head-to-head wins" or "fewer runs allowed". */
export function getCriterionName(sport: Sport, { metricKey, isHeadToHead }: Criterion): string {
  const { name } = getColumnLabel(sport, metricKey);
  if (isHeadToHead) return `head-to-head ${name}`;
  return getMetric(metricKey).isLowerBetter ? `fewer ${name}` : name;
}

/** Wins, draws and losses in the order of the sport's columns: "5-1-2", "10-4" or "10-4-1 (1 NC)". */
export function formatRecord(sport: Sport, { wins, draws, losses, noContests }: Totals): string {
  const { columns, hasRegularDraws } = getSportRules(sport).standings;
  const allCounts =
    columns.indexOf('draws') < columns.indexOf('losses') ? [wins, draws, losses] : [wins, losses, draws];
  const record = (draws === 0 && !hasRegularDraws ? [wins, losses] : allCounts).join('-');
  return noContests > 0 ? `${record} (${noContests} NC)` : record;
}

/** "Ranked by points, then goal difference, then goals for." */
export function describeRankingOrder(config: StandingsConfig): string {
  const names = listCriteria(config).map((criterion) => getCriterionName(config.sport, criterion));
  return `Ranked by ${names.join(', then ')}.`;
}

/** "−3 points" or "+1 point". */
export function formatAdjustment(points: number): string {
  return `${formatSignedNumber(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}`;
}

/** One figure for each kind of medal that an academy has. */
export function listMedalFigures({ medals }: TeamStanding): { text: string; label: string }[] {
  return MEDALS.flatMap((medal) => (medals?.[medal] ? { text: String(medals[medal]), label: medal } : []));
}

/** Position, points and record. Empty before the first result, when a position means nothing. */
export function listStandingFigures(standing: TeamStanding | null): { text: string; label: string }[] {
  if (!standing?.gamesPlayed) return [];
  const { rank, teamCount, points, record } = standing;
  return [
    ...(teamCount > 1 ? [{ text: formatOrdinal(rank), label: `of ${teamCount}` }] : []),
    ...(points === undefined ? [] : [{ text: String(points), label: points === 1 ? 'pt' : 'pts' }]),
    ...(standing.medals ? listMedalFigures(standing) : [{ text: record, label: 'record' }]),
  ];
}
