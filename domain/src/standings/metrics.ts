import type { Totals } from './totals.ts';

/** A number derived from totals. Ranking, columns and tie explanations all read the same definition. */
export interface Metric {
  getValue: (totals: Totals) => number;
  /** extraDigitCount widens a rounded value. Default: formatNumber. */
  formatValue?: (value: number, extraDigitCount: number) => string;
  isLowerBetter?: boolean;
}

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value).replace('-', '−');
}

export function formatSignedNumber(value: number): string {
  return (value > 0 ? '+' : '') + formatNumber(value);
}

function formatRatio(value: number, extraDigitCount: number): string {
  return value === Infinity ? 'MAX' : value.toFixed(3 + extraDigitCount);
}

/** 0 / 0 is 0, and any other n / 0 is Infinity. */
function computeUnboundedRatio(numerator: number, denominator: number): number {
  return numerator === 0 ? 0 : numerator / denominator;
}

const METRICS = {
  points: { getValue: (totals) => totals.points ?? 0 },
  winPercentage: {
    getValue: ({ wins, draws, gamesPlayed }) => computeUnboundedRatio(wins + draws / 2, gamesPlayed),
    formatValue: (value, extraDigitCount) => formatRatio(value, extraDigitCount).replace(/^0/, ''),
  },
  gamesPlayed: { getValue: (totals) => totals.gamesPlayed },
  wins: { getValue: (totals) => totals.wins },
  draws: { getValue: (totals) => totals.draws },
  losses: { getValue: (totals) => totals.losses, isLowerBetter: true },
  noContests: { getValue: (totals) => totals.noContests },
  scoreFor: { getValue: (totals) => totals.scoreFor },
  scoreAgainst: { getValue: (totals) => totals.scoreAgainst, isLowerBetter: true },
  scoreDifference: { getValue: (totals) => totals.scoreFor - totals.scoreAgainst, formatValue: formatSignedNumber },
  scoreRatio: {
    getValue: (totals) => computeUnboundedRatio(totals.scoreFor, totals.scoreAgainst),
    formatValue: formatRatio,
  },
  periodScoreFor: { getValue: (totals) => totals.periodScoreFor },
  periodScoreAgainst: { getValue: (totals) => totals.periodScoreAgainst },
  periodScoreDifference: {
    getValue: (totals) => totals.periodScoreFor - totals.periodScoreAgainst,
    formatValue: formatSignedNumber,
  },
  periodScoreRatio: {
    getValue: (totals) => computeUnboundedRatio(totals.periodScoreFor, totals.periodScoreAgainst),
    formatValue: formatRatio,
  },
} satisfies Record<string, Metric>;
export type MetricKey = keyof typeof METRICS;

export function getMetric(key: MetricKey): Metric {
  return METRICS[key];
}

export function formatMetricValue(key: MetricKey, value: number, extraDigitCount = 0): string {
  return (getMetric(key).formatValue ?? formatNumber)(value, extraDigitCount);
}
