import { MIN_THIRD_PLACE_ENTRANTS, resolveRounds } from '../brackets/rounds.ts';
import { listPlayedSlots } from '../brackets/slots.ts';
import { groupBy } from '../common/collections.ts';
import type { BySide } from '../common/sides.ts';
import { createRoundRobin } from '../scheduling/roundRobin.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import { getSportRules } from '../sports/registry.ts';
import type { Sport } from '../sports/sport.ts';
import type { FlashSettings } from './flashTournament.ts';

const PLAYING_TIME_RATIO = 0.8;

/** The sides are indexes into the list of entrants. */
interface GroupGame extends BySide<number> {
  groupIndex: number;
  matchday: number;
  venueIndex: number;
  offsetMinutes: number;
}

export interface FlashStage {
  name: string;
  gameCount: number;
  offsetMinutes: number;
}

export interface FlashPlan {
  /** The entrant indexes of each division. */
  groups: number[][];
  groupGames: GroupGame[];
  /** 0 for a round robin. */
  knockoutEntrantCount: number;
  knockoutRounds: FlashStage[];
  totalMinutes: number;
}

/** Assigns seeds in the order A, B, C, C, B, A, so that the groups are equally strong. */
function createGroups(entrantCount: number, groupCount: number): number[][] {
  const getGroupIndex = (index: number): number =>
    Math.floor(index / groupCount) % 2 === 0 ? index % groupCount : groupCount - 1 - (index % groupCount);
  return [...groupBy(Array(entrantCount).keys(), getGroupIndex).values()];
}

/** Each game takes the first batch that has a free venue and follows both entrants' previous games. */
function scheduleGroupGames(groups: number[][], { venueCount, gameMinutes }: FlashSettings): GroupGame[] {
  const gameCountsByBatch: number[] = [];
  const nextBatchByEntrant = new Map<number, number>();
  return groups
    .flatMap((group, groupIndex) =>
      createRoundRobin(group).flatMap((pairings, index) =>
        pairings.map((pairing) => ({ ...pairing, groupIndex, matchday: index + 1 })),
      ),
    )
    .sort((first, second) => first.matchday - second.matchday || first.groupIndex - second.groupIndex)
    .map((game) => {
      let batchIndex = Math.max(nextBatchByEntrant.get(game.home) ?? 0, nextBatchByEntrant.get(game.away) ?? 0);
      while (gameCountsByBatch[batchIndex] === venueCount) batchIndex++;
      const venueIndex = gameCountsByBatch[batchIndex] ?? 0;
      gameCountsByBatch[batchIndex] = venueIndex + 1;
      nextBatchByEntrant.set(game.home, batchIndex + 1).set(game.away, batchIndex + 1);
      return { ...game, venueIndex, offsetMinutes: batchIndex * gameMinutes };
    });
}

/** Shortens a timed sport's periods so that the game clock fits gameMinutes and leaves a changeover. */
export function fitGameSettings(sport: Sport, gameMinutes: number): Partial<GameSettings> {
  const { editableSettings, defaultSettings } = getSportRules(sport);
  if (!editableSettings.includes('periodMinutes')) return {};
  const periodMinutes = Math.floor((gameMinutes * PLAYING_TIME_RATIO) / defaultSettings.periodCount);
  return { periodMinutes: Math.max(1, Math.min(periodMinutes, defaultSettings.periodMinutes)) };
}

/** The day's timetable, in minutes from its start. findFormatProblem must have accepted the arguments. */
export function planFlashTournament(entrantCount: number, settings: FlashSettings): FlashPlan {
  const { format, groupCount, qualifiersPerGroup, gameMinutes, venueCount } = settings;
  const groups = createGroups(entrantCount, format === 'groups' ? groupCount : 1);
  const groupGames = format === 'knockout' ? [] : scheduleGroupGames(groups, settings);
  const knockoutEntrantCount = { knockout: entrantCount, roundRobin: 0, groups: groupCount * qualifiersPerGroup }[
    format
  ];
  const hasThirdPlace = settings.hasThirdPlace && knockoutEntrantCount >= MIN_THIRD_PLACE_ENTRANTS;

  let totalMinutes = Math.max(0, ...groupGames.map(({ offsetMinutes }) => offsetMinutes + gameMinutes));
  const knockoutRounds = (format === 'roundRobin' ? [] : resolveRounds(knockoutEntrantCount)).map(
    ({ name }, roundIndex) => {
      const gameCount = listPlayedSlots(roundIndex, knockoutEntrantCount, hasThirdPlace).length;
      const offsetMinutes = totalMinutes;
      totalMinutes += Math.ceil(gameCount / venueCount) * gameMinutes;
      return { name, gameCount, offsetMinutes };
    },
  );
  return { groups, groupGames, knockoutEntrantCount, knockoutRounds, totalMinutes };
}
