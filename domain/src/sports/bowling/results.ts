import { SIDES } from '../../common/sides.ts';
import { formatCount } from '../../common/text.ts';
import { defineResultRules, getOutcomeByScore } from '../../results/defineResultRules.ts';
import { allowDetails, refuseShootout, requireCompletePeriods, type ResultCheck } from '../../results/resultChecks.ts';
import { getScorePair, isSameScore, sumPeriodScores } from '../../results/scores.ts';
import { computeNightPoints, getPointsPerNight } from './night.ts';

const checkPoints: ResultCheck = (result, { settings }) => {
  const invalidSide = SIDES.find((side) => !Number.isInteger(result[`${side}Score`] * 2));
  if (invalidSide) return { [`${invalidSide}Score`]: 'Enter whole or half points, such as 3 or 2.5.' };
  const totalPoints = result.homeScore + result.awayScore;
  if (!Number.isInteger(totalPoints)) return { awayScore: 'A tie gives half a point to both teams.' };
  const pointsPerNight = getPointsPerNight(settings);
  return totalPoints > pointsPerNight
    ? { awayScore: `The two teams share ${formatCount(pointsPerNight, 'point')} a night.` }
    : null;
};

const checkPins: ResultCheck = (result, { settings }) => {
  if (result.periodScores.length === 0) return null;
  if (result.periodScores.length > settings.periodCount) {
    return { periodScores: `This league bowls ${formatCount(settings.periodCount, 'game')} a night.` };
  }
  const points = computeNightPoints(result.periodScores, settings);
  return isSameScore(points, getScorePair(result))
    ? null
    : { periodScores: `These pins make it ${points.join('–')} in points, not ${getScorePair(result).join('–')}.` };
};

const checkTiebreakWinner: ResultCheck = ({ homeScore, awayScore, resultDetails: { winner } }, { isKnockout }) => {
  const needsWinner = isKnockout && homeScore === awayScore;
  if (needsWinner === (winner !== undefined)) return null;
  return {
    'resultDetails.winner': needsWinner
      ? 'A knockout match needs a winner. Choose who won the tiebreak.'
      : 'Choose a winner only when a knockout match is level.',
  };
};

export const bowlingResultRules = defineResultRules({
  checks: [checkPoints, checkTiebreakWinner, refuseShootout, allowDetails('winner'), requireCompletePeriods, checkPins],
  getPlayedOutcome: (result) => result.resultDetails.winner ?? getOutcomeByScore(result),
  getForfeitAward: (settings) => ({ score: getPointsPerNight(settings), periodScores: [] }),
  computeScore: computeNightPoints,
  getPeriodLabel: (gameIndex) => `G${gameIndex + 1}`,
  getPeriodName: (gameIndex) => `Game ${gameIndex + 1}`,
  getTotalColumns: (result) => [
    ...(result.periodScores.length > 0
      ? [{ label: 'Pins', name: 'Total pins', values: sumPeriodScores(result.periodScores) }]
      : []),
    { label: 'Pts', name: 'Points', values: getScorePair(result) },
  ],
  hasPeriodWinners: true,
  hasHalfPoints: true,
});
