import type { League } from '@homestand/domain/leagues/league';
import type { GameResult, PeriodScore, ResultDetails, ScorePair } from '@homestand/domain/results/gameResult';
import { getLeadingSide, sumPeriodScores } from '@homestand/domain/results/scores';
import type { GameSettings } from '@homestand/domain/sports/gameSettings';
import { getSportRules } from '@homestand/domain/sports/registry';
import { getVolleyballSetFormat } from '@homestand/domain/sports/sets/setFormats';
import type { Sport } from '@homestand/domain/sports/sport';
import type { Random } from './random.ts';

interface PeriodContext {
  random: Random;
  settings: GameSettings;
  /** The home team's share of the play, from 0 to 1. */
  homeShare: number;
  earlierScores: PeriodScore[];
}

interface ResultGenerator {
  generatePeriod: (context: PeriodContext) => PeriodScore;
  generateDetails?: (score: ScorePair, random: Random) => ResultDetails;
}

function samplePoisson(random: Random, mean: number): number {
  let count = 0;
  for (let product = random.nextFloat(); product > Math.exp(-mean); product *= random.nextFloat()) count++;
  return count;
}

/** Each side scores around baseMean, plus its share of sharedMean. */
function samplePeriod({ random, homeShare }: PeriodContext, sharedMean: number, baseMean = 0): ScorePair {
  return [
    samplePoisson(random, baseMean + sharedMean * homeShare),
    samplePoisson(random, baseMean + sharedMean * (1 - homeShare)),
  ];
}

function awardSet({ random, homeShare }: PeriodContext, winnerScore: number, loserScore: number): ScorePair {
  return random.nextFloat() < homeShare ? [winnerScore, loserScore] : [loserScore, winnerScore];
}

const inningsGenerator: ResultGenerator = {
  generatePeriod(context) {
    const [homeRuns, awayRuns] = samplePeriod(context, context.random.pickItem([0.4, 0.8, 1.2, 3]));
    if (context.earlierScores.length < context.settings.periodCount - 1) return [homeRuns, awayRuns];
    const score = sumPeriodScores([...context.earlierScores, [0, awayRuns]]);
    return [getLeadingSide(score) === 'home' ? null : Math.min(homeRuns, score[1] - score[0] + 1), awayRuns];
  },
  generateDetails: ([homeRuns, awayRuns], random) => ({
    hits: [homeRuns + random.nextInteger(2, 6), awayRuns + random.nextInteger(2, 6)],
    errors: [random.nextInteger(0, 3), random.nextInteger(0, 3)],
  }),
};

const GENERATORS: Partial<Record<Sport, ResultGenerator>> = {
  football: { generatePeriod: (context) => samplePeriod(context, 1.7) },
  basketball: {
    generatePeriod: (context) =>
      context.earlierScores.length < context.settings.periodCount
        ? samplePeriod(context, 8, 12)
        : samplePeriod(context, 4, 6),
  },
  baseball: inningsGenerator,
  softball: inningsGenerator,
  volleyball: {
    generatePeriod(context) {
      const { targetScore } = getVolleyballSetFormat(context.earlierScores.length, context.settings);
      const loserScore = context.random.nextInteger(Math.ceil(targetScore / 2), targetScore);
      return awardSet(context, Math.max(targetScore, loserScore + 2), loserScore);
    },
  },
  padel: {
    generatePeriod(context) {
      const loserScore = context.random.nextInteger(1, 6);
      return awardSet(context, loserScore < 5 ? 6 : 7, loserScore);
    },
  },
};

/** A valid result with period scores. Bowling has none: its result is computed from the bowlers' lines. */
export function generateResult(
  { sport, settings }: League,
  homeShare: number,
  random: Random,
): Omit<GameResult, 'shootoutScore' | 'forfeitedBy'> {
  const generator = GENERATORS[sport];
  if (!generator) throw new RangeError(`No result generator for sport "${sport}"`);
  const rules = getSportRules(sport).results;
  const periodScores: PeriodScore[] = [];
  while (periodScores.length < rules.getPeriodCount(periodScores, { settings, isKnockout: false })) {
    periodScores.push(generator.generatePeriod({ random, settings, homeShare, earlierScores: periodScores }));
  }
  const score = rules.computeScore(periodScores, settings);
  return {
    homeScore: score[0],
    awayScore: score[1],
    periodScores,
    resultDetails: generator.generateDetails?.(score, random) ?? {},
  };
}
