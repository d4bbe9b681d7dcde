import { formatCount } from '../../common/text.ts';
import { defineResultRules } from '../../results/defineResultRules.ts';
import type { GameResult, PeriodScore, ScorePair } from '../../results/gameResult.ts';
import {
  allowDetails,
  createPeriodError,
  refuseShootout,
  requireCompletePeriods,
  requireWholeScores,
  requireWinner,
  type ResultCheck,
} from '../../results/resultChecks.ts';
import type { ResultRules } from '../../results/ResultRules.ts';
import { countPeriodWins, getLeadingSide, getScorePair, getSideIndex, isSameScore } from '../../results/scores.ts';
import type { GameSettings } from '../gameSettings.ts';
import {
  getPadelSetFormat,
  getSetName,
  getSetsToWin,
  getVolleyballSetFormat,
  isSuperTiebreak,
  type SetFormat,
} from './setFormats.ts';

interface MatchFormat {
  getSetFormat: (setIndex: number, settings: GameSettings) => SetFormat;
  /** True when a time limit or a retirement can end the match before a side has won enough sets. */
  canEndEarly: boolean;
}

function requireWinningSetCount({ canEndEarly }: MatchFormat): ResultCheck {
  return (result, { settings }) => {
    const setsToWin = getSetsToWin(settings);
    const field = `${getLeadingSide(getScorePair(result)) ?? 'away'}Score` as const;
    const isPossible = canEndEarly ? result[field] <= setsToWin : result[field] === setsToWin;
    return isPossible ? null : { [field]: `The match ends when one side has won ${formatCount(setsToWin, 'set')}.` };
  };
}

/** After an unfinished set, the winner may be credited with the sets that were not played out. */
function isEarlyEndScore(result: GameResult, setWins: ScorePair): boolean {
  const winnerIndex = getSideIndex(getLeadingSide(getScorePair(result)) ?? 'home');
  const loserIndex = winnerIndex === 0 ? 1 : 0;
  const score = getScorePair(result);
  return score[winnerIndex] >= setWins[winnerIndex] && score[loserIndex] === setWins[loserIndex];
}

function requirePossibleSets({ getSetFormat, canEndEarly }: MatchFormat): ResultCheck {
  return (result, { settings }) => {
    const { periodScores } = result;
    const finishedSets: PeriodScore[] = [];
    for (const [setIndex, score] of periodScores.entries()) {
      if (Math.max(...countPeriodWins(finishedSets)) === getSetsToWin(settings)) {
        return createPeriodError(setIndex, 'The match was already won before this set.');
      }
      const setFormat = getSetFormat(setIndex, settings);
      const status = setFormat.getStatus(score);
      const isEarlyEnd = canEndEarly && status === 'unfinished' && setIndex === periodScores.length - 1;
      if (status === 'finished') finishedSets.push(score);
      else if (!isEarlyEnd) return createPeriodError(setIndex, setFormat.description);
    }

    const setWins = countPeriodWins(finishedSets);
    const isConsistent =
      finishedSets.length < periodScores.length
        ? isEarlyEndScore(result, setWins)
        : isSameScore(getScorePair(result), setWins);
    return periodScores.length === 0 || isConsistent
      ? null
      : { periodScores: `These sets make it ${setWins.join('–')}, not ${getScorePair(result).join('–')}.` };
  };
}

function defineSetResultRules(matchFormat: MatchFormat): ResultRules {
  const listEndedSets = (periodScores: readonly PeriodScore[], settings: GameSettings): PeriodScore[] =>
    periodScores.filter((score, index) => matchFormat.getSetFormat(index, settings).getStatus(score) !== 'unfinished');

  return defineResultRules({
    checks: [
      requireWinner("A match can't end level."),
      requireWinningSetCount(matchFormat),
      requireWholeScores(9),
      refuseShootout,
      allowDetails(),
      requireCompletePeriods,
      requirePossibleSets(matchFormat),
    ],
    getForfeitAward: (settings) => ({
      score: getSetsToWin(settings),
      periodScores: Array<number>(getSetsToWin(settings)).fill(matchFormat.getSetFormat(0, settings).targetScore),
    }),
    computeScore(periodScores, settings) {
      const setWins = countPeriodWins(listEndedSets(periodScores, settings));
      // An unfinished set decides only a match that is otherwise level.
      return matchFormat.canEndEarly && getLeadingSide(setWins) ? setWins : countPeriodWins(periodScores);
    },
    getPeriodCount(periodScores, { settings }) {
      const [homeWins, awayWins] = countPeriodWins(listEndedSets(periodScores, settings));
      return getSetsToWin(settings) + Math.min(homeWins, awayWins);
    },
    getPeriodLabel: (setIndex, settings) => (isSuperTiebreak(setIndex, settings) ? 'STB' : String(setIndex + 1)),
    getPeriodName: getSetName,
    getTotalColumns: (result) => [{ label: 'Sets', name: 'Sets', values: getScorePair(result) }],
    hasPeriodWinners: true,
  });
}

export const volleyballResultRules = defineSetResultRules({ getSetFormat: getVolleyballSetFormat, canEndEarly: false });
export const padelResultRules = defineSetResultRules({ getSetFormat: getPadelSetFormat, canEndEarly: true });
