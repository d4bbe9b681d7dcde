import { sumBy } from '@homestand/domain/common/collections';
import { getOpposingSide, SIDES, type BySide, type Side } from '@homestand/domain/common/sides';
import type { Game } from '@homestand/domain/games/game';
import { getSideIndex, sumPeriodScores } from '@homestand/domain/results/scores';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Sport } from '@homestand/domain/sports/sport';
import { addCounts, sumCounts } from '@homestand/domain/statistics/definitions';
import type { StatLine } from '@homestand/domain/statistics/statLine';
import type { Player } from '@homestand/domain/teams/team';
import type { Random } from './random.ts';

type DemoGame = Pick<Game, 'sport' | 'homeTeamId' | 'awayTeamId' | 'homeScore' | 'awayScore'> &
  Partial<Pick<Game, 'periodScores' | 'resultDetails'>>;
type Stats = StatLine['stats'];

interface SideContext {
  game: DemoGame;
  side: Side;
  /** The generator fills these in. */
  lineup: Stats[];
  opposingLineup: Stats[];
  random: Random;
}

/** Favours the start of the list, so that the same players lead all season. */
function pickWeighted(random: Random, candidates: Stats[]): Stats {
  return random.pickItem(
    candidates.slice(0, random.nextInteger(Math.min(2, candidates.length), candidates.length + 1)),
  );
}

/** Adds `counts` to a random one of `candidates`, repeatCount times. */
function distributeCounts(random: Random, candidates: Stats[], repeatCount: number, counts: Stats): void {
  for (let index = 0; index < repeatCount; index++) addCounts(pickWeighted(random, candidates), counts);
}

function fillFootballLines({ game, side, lineup, random }: SideContext): void {
  const attackers = [...lineup].reverse().slice(0, 9);
  for (let goalIndex = 0; goalIndex < game[`${side}Score`]; goalIndex++) {
    const scorer = pickWeighted(random, attackers);
    const teammates = attackers.filter((stats) => stats !== scorer);
    addCounts(scorer, { goals: 1 });
    if (teammates.length > 0 && random.nextFloat() < 0.7) addCounts(random.pickItem(teammates), { assists: 1 });
  }
  for (const stats of lineup) if (random.nextFloat() < 0.1) stats.yellowCards = 1;
}

function fillBasketballLines({ game, side, lineup, random }: SideContext): void {
  const score = game[`${side}Score`];
  const threeCount = Math.floor((score * random.nextInteger(4, 11)) / 100);
  const twoCount = Math.floor((score - 3 * threeCount) * 0.4);
  distributeCounts(random, lineup, threeCount, { threePointers: 1, points: 3 });
  distributeCounts(random, lineup, twoCount, { twoPointers: 1, points: 2 });
  distributeCounts(random, lineup, score - 3 * threeCount - 2 * twoCount, { freeThrows: 1, points: 1 });
  distributeCounts(random, lineup, Math.floor((threeCount + twoCount) / 2), { assists: 1 });
  distributeCounts(random, lineup, random.nextInteger(3, 9), { steals: 1 });
  const forwards = [...lineup].reverse();
  distributeCounts(random, forwards, random.nextInteger(26, 40), { rebounds: 1 });
  distributeCounts(random, forwards, random.nextInteger(0, 5), { blocks: 1 });
  for (const stats of lineup) stats.fouls = random.nextInteger(0, 4);
}

function fillVolleyballLines({ game, side, lineup, random }: SideContext): void {
  const pointCount = sumPeriodScores(game.periodScores ?? [])[getSideIndex(side)];
  distributeCounts(random, lineup, Math.floor(pointCount * 0.48), { kills: 1, points: 1 });
  distributeCounts(random, lineup, Math.floor(pointCount * 0.08), { aces: 1, points: 1 });
  const defenders = [...lineup].reverse();
  distributeCounts(random, defenders, Math.floor(pointCount * 0.09), { blocks: 1, points: 1 });
  distributeCounts(random, defenders, Math.floor(pointCount * 0.45), { digs: 1 });
}

function fillBattingLines({ game, side, lineup, random }: SideContext, outCount: number): void {
  const runCount = game[`${side}Score`];
  const hitCount = game.resultDetails?.hits?.[getSideIndex(side)] ?? runCount + random.nextInteger(1, 5);
  let remainingHitCount = hitCount;
  for (let turnIndex = 0; turnIndex < outCount + hitCount; turnIndex++) {
    const batter = lineup[turnIndex % lineup.length] ?? {};
    const isHit = random.nextFloat() * (outCount + hitCount - turnIndex) < remainingHitCount;
    const sample = random.nextFloat();
    addCounts(batter, { atBats: 1, hits: Number(isHit), strikeouts: Number(!isHit && sample < 0.25) });
    if (random.nextFloat() < 0.08) addCounts(batter, { walks: 1 });
    if (!isHit) continue;
    remainingHitCount--;
    if (sample < 0.08 && sumCounts(lineup, 'runs') < runCount)
      addCounts(batter, { homeRuns: 1, runs: 1, runsBattedIn: 1 });
    else if (sample < 0.28) addCounts(batter, { doubles: 1 });
    else if (sample > 0.88) addCounts(batter, { stolenBases: 1 });
  }
  const baserunners = lineup.filter((stats) => sumCounts([stats], 'hits', 'walks') > 0);
  const candidates = baserunners.length > 0 ? baserunners : lineup;
  for (let runIndex = sumCounts(lineup, 'runs'); runIndex < runCount; runIndex++) {
    addCounts(random.pickItem(candidates), { runs: 1 });
    addCounts(random.pickItem(candidates), { runsBattedIn: 1 });
  }
}

/** Fills the side's batting, then the opposing pitchers' lines to match it. */
function fillInningsLines(context: SideContext): void {
  const { game, side, lineup, opposingLineup, random } = context;
  const inningCount = sumBy(game.periodScores ?? [], (runs) => Number(runs[getSideIndex(side)] !== null));
  const outCount = 3 * (inningCount || getSportRules(game.sport).defaultSettings.periodCount);
  fillBattingLines(context, outCount);

  const totals = {
    outsPitched: outCount,
    hitsAllowed: sumCounts(lineup, 'hits'),
    runsAllowed: game[`${side}Score`],
    earnedRuns: Math.max(0, game[`${side}Score`] - random.nextInteger(0, 1)),
    walksAllowed: sumCounts(lineup, 'walks'),
    strikeoutsPitched: sumCounts(lineup, 'strikeouts'),
  };
  const [starter = {}, reliever = starter] = opposingLineup.slice(-2);
  const starterShare = random.nextInteger(55, 85) / 100;
  for (const [key, total] of Object.entries(totals)) {
    const starterCount = Math.round(total * starterShare);
    addCounts(starter, { [key]: starterCount });
    addCounts(reliever, { [key]: total - starterCount });
  }
}

const GENERATORS: Partial<Record<Sport, { lineupSize: number; fillLines?: (context: SideContext) => void }>> = {
  football: { lineupSize: 11, fillLines: fillFootballLines },
  basketball: { lineupSize: 8, fillLines: fillBasketballLines },
  baseball: { lineupSize: 9, fillLines: fillInningsLines },
  softball: { lineupSize: 9, fillLines: fillInningsLines },
  volleyball: { lineupSize: 7, fillLines: fillVolleyballLines },
  padel: { lineupSize: 2 },
};

/** Valid lines that add up to the game's result. Returns none for bowling, whose result is computed from its lines. */
export function generateStatLines(
  game: DemoGame,
  players: readonly Pick<Player, 'id' | 'teamId'>[],
  random: Random,
): StatLine[] {
  const generator = GENERATORS[game.sport];
  if (!generator) return [];

  const createLines = (teamId: string): StatLine[] => {
    const squad = players.filter((player) => player.teamId === teamId);
    while (squad.length > generator.lineupSize) squad.splice(random.nextInteger(1, squad.length - 2), 1);
    return squad.map(({ id }) => ({ playerId: id, teamId, stats: {} }));
  };
  const lines: BySide<StatLine[]> = { home: createLines(game.homeTeamId), away: createLines(game.awayTeamId) };
  const getLineup = (side: Side): Stats[] => lines[side].map(({ stats }) => stats);
  for (const side of SIDES.filter((candidate) => lines[candidate].length > 0)) {
    generator.fillLines?.({
      game,
      side,
      random,
      lineup: getLineup(side),
      opposingLineup: getLineup(getOpposingSide(side)),
    });
  }
  return [...lines.home, ...lines.away];
}
