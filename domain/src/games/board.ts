import { groupBy } from '../common/collections.ts';
import { shortenFirstName } from '../common/personNames.ts';
import type { Side } from '../common/sides.ts';
import { capitalizeText, formatOrdinal } from '../common/text.ts';
import type { GameClock } from '../events/gameClock.ts';
import type { TimelineKind } from '../events/timelineEntry.ts';
import { buildLineScore } from '../results/lineScore.ts';
import { formatSideResult } from '../results/resultLabels.ts';
import { getSideIndex } from '../results/scores.ts';
import { getSportRules } from '../sports/registry.ts';
import { sortStatTable } from '../statistics/statTable.ts';
import type { TeamSummary } from '../teams/team.ts';
import { hasScore, type Game } from './game.ts';
import { formatCompetition, type PartialGameDetail } from './gameDetail.ts';
import { getResultNote, getSideName, getStatusLabel, type StartLabels } from './gameLabels.ts';

const MAX_SCORER_LINES = 3;
/** A longer name does not fit a line beside its minutes. */
const MAX_SCORER_NAME_LENGTH = 20;
const MAX_PERIOD_COLUMNS = 9;
const GOAL_SUFFIXES: Partial<Record<TimelineKind, string>> = { goal: '', penaltyGoal: ' pen', ownGoal: ' og' };

export interface BoardScorer {
  name: string;
  /** The minutes of the player's goals, or their total: "12', 67' pen", "21 PTS". */
  detail: string;
}

export interface BoardSide {
  team: TeamSummary;
  name: string;
  score: string;
  scorers: BoardScorer[];
}

export interface BoardStatus {
  label: string;
  clock: GameClock | null;
  detail: string | null;
  /** A long detail, or one under a clock, needs a smaller font. */
  isDetailMinor: boolean;
}

/** What the app's board and the web page's both show. Sides and period scores are in display order. */
export interface Board {
  sides: [BoardSide, BoardSide];
  /** A score of three or more characters needs a smaller font. */
  hasLongScore: boolean;
  status: BoardStatus;
  periods: { label: string; score: string }[];
  competition: string;
}

function listGoalScorers({ timeline = [] }: PartialGameDetail, side: Side, maxCount: number): BoardScorer[] {
  const goals = timeline.filter((entry) => entry.side === side && entry.kind in GOAL_SUFFIXES);
  const scorers = [...groupBy(goals, ({ title }) => title)].map(([name, entries]) => ({
    name,
    detail: entries.every(({ timeLabel }) => timeLabel)
      ? entries.map(({ timeLabel, kind }) => `${timeLabel}${GOAL_SUFFIXES[kind]}`).join(', ')
      : `×${entries.length}${entries[0]?.kind === 'ownGoal' ? GOAL_SUFFIXES.ownGoal : ''}`,
  }));
  if (scorers.length <= maxCount) return scorers;
  const omittedCount = scorers.length - maxCount + 1;
  return [{ name: `${omittedCount} earlier scorers`, detail: '' }, ...scorers.slice(omittedCount)];
}

function listLeadingScorers(game: PartialGameDetail, side: Side, maxCount: number): BoardScorer[] {
  const groups = game.league ? getSportRules(game.sport).statistics.getGroups(game.league.settings) : [];
  const tables = game.boxScore?.teams.find(({ team }) => team.id === game[`${side}TeamId`])?.tables;
  return groups.flatMap(({ key, boardColumnKey }) => {
    const table = tables?.find((candidate) => candidate.key === key);
    const column = table?.columns.find((candidate) => candidate.key === boardColumnKey);
    if (!table || !column) return [];
    return sortStatTable(table, column.key)
      .rows.flatMap(({ player, cells }) => {
        const cell = cells[table.columns.indexOf(column)];
        return player && cell?.value ? { name: player.name, detail: `${cell.text} ${column.abbreviation}` } : [];
      })
      .slice(0, maxCount);
  });
}

export function listScorers(game: PartialGameDetail, side: Side, maxCount: number): BoardScorer[] {
  return game.forfeitedBy
    ? []
    : [...listGoalScorers(game, side, maxCount), ...listLeadingScorers(game, side, maxCount)];
}

/** A bout has no scorers. It lists the academy, and the counts that decide a level score. */
function listBoutLines(game: Game, side: Side): BoardScorer[] {
  const counts = (['advantages', 'penalties'] as const).flatMap((key) => {
    const pair = game.resultDetails[key];
    return pair?.some(Boolean) ? { name: capitalizeText(key), detail: String(pair[getSideIndex(side)]) } : [];
  });
  return [{ name: game[`${side}Team`].name, detail: '' }, ...counts];
}

function buildSide(game: PartialGameDetail, side: Side): BoardSide {
  return {
    team: game[`${side}Team`],
    name: getSideName(game, side),
    score: formatSideResult(game.status === 'scheduled' ? { ...game, status: 'live' } : game, side),
    scorers: game.homePlayer
      ? listBoutLines(game, side)
      : listScorers(game, side, MAX_SCORER_LINES).map(({ name, detail }) => ({
          name: shortenFirstName(name, MAX_SCORER_NAME_LENGTH),
          detail,
        })),
  };
}

function buildStatus(game: Game, start: StartLabels | null): Omit<BoardStatus, 'isDetailMinor'> {
  const { liveStatus } = game;
  if (liveStatus) {
    const { periodLabel, clock, detail } = liveStatus;
    const label = periodLabel || 'Live';
    return clock?.addedMinutes
      ? { label, clock: { ...clock, addedMinutes: 0 }, detail: `+${clock.addedMinutes}` }
      : { label, clock, detail };
  }
  if (game.status === 'scheduled' && start) return { label: start.date, clock: null, detail: start.time };
  return { label: getStatusLabel(game), clock: null, detail: getResultNote(game) };
}

export function buildBoard(game: PartialGameDetail, start: StartLabels | null): Board {
  const [leftSide, rightSide] = getSportRules(game.sport).sideOrder;
  const sides: Board['sides'] = [buildSide(game, leftSide), buildSide(game, rightSide)];
  const columns = game.league && hasScore(game) ? buildLineScore(game, game.league.settings).columns : [];
  const status = buildStatus(game, start);
  return {
    sides,
    hasLongScore: sides.some(({ score }) => score.length > 2),
    status: { ...status, isDetailMinor: status.clock !== null || (status.detail?.length ?? 0) > 7 },
    periods: columns
      .filter(({ isTotal }) => !isTotal)
      .slice(-MAX_PERIOD_COLUMNS)
      .map(({ label, values }) => ({
        label: Number(label) ? formatOrdinal(Number(label)) : label,
        score: `${values[leftSide]}–${values[rightSide]}`,
      })),
    competition: formatCompetition(game),
  };
}
