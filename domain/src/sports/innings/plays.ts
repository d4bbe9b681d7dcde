import { requireValue, requireVariant } from '../../events/eventChecks.ts';
import type { GameEvent } from '../../events/gameEvent.ts';
import type { StatLine } from '../../statistics/statLine.ts';

/** What one event of the batting team adds to the game, the batter and the pitcher. */
export interface BattingPlay {
  label: string;
  batting: StatLine['stats'];
  pitching: StatLine['stats'];
  runCount?: number;
  hitCount?: number;
  outCount?: number;
}

type PlayVariant = Pick<BattingPlay, 'label' | 'batting' | 'pitching' | 'runCount'>;

const HITS_BY_BASE_COUNT: Record<1 | 2 | 3 | 4, PlayVariant> = {
  1: { label: 'Single', batting: {}, pitching: {} },
  2: { label: 'Double', batting: { doubles: 1 }, pitching: {} },
  3: { label: 'Triple', batting: { triples: 1 }, pitching: {} },
  4: {
    label: 'Home run',
    runCount: 1,
    batting: { homeRuns: 1, runs: 1, runsBattedIn: 1 },
    pitching: { homeRunsAllowed: 1, runsAllowed: 1, earnedRuns: 1 },
  },
};

const FIELD_OUT: PlayVariant = { label: 'Out', batting: { atBats: 1 }, pitching: {} };
export const OUT_VARIANTS: Record<string, PlayVariant> = {
  strikeout: { label: 'Strikeout', batting: { atBats: 1, strikeouts: 1 }, pitching: { strikeoutsPitched: 1 } },
  sacrificeFly: { label: 'Sacrifice fly', batting: { sacrificeFlies: 1 }, pitching: {} },
  sacrificeBunt: { label: 'Sacrifice bunt', batting: { sacrificeBunts: 1 }, pitching: {} },
  runner: { label: 'Out on the bases', batting: {}, pitching: {} },
};

const WALK: PlayVariant = { label: 'Walk', batting: { walks: 1 }, pitching: { walksAllowed: 1 } };
const HIT_BY_PITCH: PlayVariant = { label: 'Hit by pitch', batting: { hitByPitch: 1 }, pitching: {} };
const STOLEN_BASE: PlayVariant = { label: 'Stolen base', batting: { stolenBases: 1 }, pitching: {} };

const MAX_RUNS_PER_EVENT = 50;

/** Returns null for a type that is not an event of the batting team. */
export function getBattingPlay(event: GameEvent): BattingPlay | null {
  switch (event.type) {
    case 'point': {
      const runCount = requireValue(event, MAX_RUNS_PER_EVENT, `Enter from 1 to ${MAX_RUNS_PER_EVENT} runs.`);
      const earnedRuns = requireVariant(event, { unearned: 0 }, runCount);
      const label = runCount === 1 ? 'Run' : `${runCount} runs`;
      return { label, runCount, batting: { runs: runCount }, pitching: { runsAllowed: runCount, earnedRuns } };
    }
    case 'hit': {
      const hit = HITS_BY_BASE_COUNT[requireValue(event, 4, 'A hit is from 1 to 4 bases.') as 1 | 2 | 3 | 4];
      const batting = { atBats: 1, hits: 1, ...hit.batting };
      return { ...hit, hitCount: 1, batting, pitching: { hitsAllowed: 1, ...hit.pitching } };
    }
    case 'out': {
      const outCount = requireValue(event, 3, 'A play makes from 1 to 3 outs.');
      const out = requireVariant(event, OUT_VARIANTS, FIELD_OUT);
      const label = { 2: 'Double play', 3: 'Triple play' }[outCount] ?? out.label;
      return { ...out, label, outCount, pitching: { outsPitched: outCount, ...out.pitching } };
    }
    case 'walk':
      return requireVariant(event, { hitByPitch: HIT_BY_PITCH }, WALK);
    case 'stat':
      return requireVariant(event, { stolenBases: STOLEN_BASE });
    default:
      return null;
  }
}
