import { groupBy } from '../common/collections.ts';
import { WEEK_MS } from '../common/durations.ts';
import { formatCount, joinDetails } from '../common/text.ts';
import { formatVenueDateTime } from '../common/venueTime.ts';
import { STARTED_GAME_GRACE_MS } from '../following/agenda.ts';
import type { TeamAlertKind } from '../following/follows.ts';
import { hasScore, isPostponedOrCancelled, type Game } from '../games/game.ts';
import { formatMatchup, getResultNote, getStatusLabel } from '../games/gameLabels.ts';
import { getGamePath, getLeaguePath } from '../links/paths.ts';
import { getSportRules } from '../sports/registry.ts';
import type { AlertContent } from './alert.ts';

export interface GameAlert extends AlertContent {
  kind: Exclude<TeamAlertKind, 'reminder'>;
  game: Game;
  /** The bracket game that `game` replaces. Its followers are alerted too. */
  replacedGame?: Game;
  /** The same for every detection of one occurrence. */
  dedupeKey: string;
  /** "urgent" is also emailed. "summaryOnly" counts in a summary and is never sent alone. */
  priority: 'urgent' | 'normal' | 'summaryOnly';
}

/** `previous` is undefined for a new game, and `current` for a deleted one. */
export interface GameChange {
  previous?: Game;
  current?: Game;
}

/** A bracket changes a pairing by deleting its game and inserting another. Merges each such pair into one change. */
export function mergeReplacedGames(changes: readonly GameChange[]): GameChange[] {
  const changesBySlot = groupBy(changes, ({ previous, current }) => {
    const game = current ?? previous;
    return game?.bracketId ? `${game.bracketId}:${game.bracketSlot}:${game.seriesGameNumber}` : game?.id;
  });
  return [...changesBySlot.values()].flatMap((slotChanges) => {
    const previous = slotChanges.find((change) => !change.current)?.previous;
    const current = slotChanges.find((change) => !change.previous)?.current;
    return previous && current?.status === 'scheduled' ? { previous, current } : slotChanges;
  });
}

function createAlert(kind: GameAlert['kind'], game: Game, title: string, details: (string | null)[] = []): GameAlert {
  const body = joinDetails([formatMatchup(game), ...details]);
  return { kind, game, title, body, path: getGamePath(game.id), dedupeKey: `${kind}:${game.id}`, priority: 'normal' };
}

/** NaN, for which every comparison is false, when there is no game or no date. */
function getMsUntilStart(game: Game | undefined, nowMs: number): number {
  return Date.parse(game?.startAt ?? '') - nowMs;
}

function formatStart({ startAt, utcOffsetMinutes }: Game): string {
  return startAt === null ? 'Date to be confirmed' : formatVenueDateTime(startAt, utcOffsetMinutes);
}

function describeScheduleChange({ previous, current }: GameChange): GameAlert | null {
  if (!current) {
    if (previous?.status !== 'scheduled') return null;
    const alert = createAlert('schedule', previous, 'Removed from the schedule', [formatStart(previous)]);
    return { ...alert, path: getLeaguePath(previous.leagueId) };
  }
  if (hasScore(current)) return null;
  if (current.status !== 'scheduled') {
    if (!previous || previous.status === current.status) return null;
    return createAlert('schedule', current, getStatusLabel(current), [`Was ${formatStart(previous)}`]);
  }

  const details = [formatStart(current), current.venue?.name ?? (previous?.venue ? 'Venue to be confirmed' : null)];
  if (!previous) return createAlert('schedule', current, `New ${getSportRules(current.sport).terms.game}`, details);
  if (previous.id !== current.id) {
    const previousPairing = `Was ${formatMatchup({ ...previous, status: 'scheduled', outcome: null })}`;
    const alert = createAlert('schedule', current, 'Bracket changed', [...details, previousPairing]);
    return { ...alert, replacedGame: previous };
  }
  const changedParts = [
    ...(previous.startAt === current.startAt ? [] : ['time']),
    ...(previous.venueId === current.venueId ? [] : ['venue']),
  ];
  if (changedParts.length > 0) return createAlert('schedule', current, `New ${changedParts.join(' and ')}`, details);
  return isPostponedOrCancelled(previous) ? createAlert('schedule', current, 'Back on', details) : null;
}

function detectScheduleAlert(change: GameChange, nowMs: number): GameAlert | null {
  const alert = describeScheduleChange(change);
  const delaysMs = [change.previous, change.current]
    .map((game) => getMsUntilStart(game, nowMs))
    .filter((delayMs) => delayMs > -STARTED_GAME_GRACE_MS);
  if (!alert || (delaysMs.length === 0 && !alert.replacedGame)) return null;
  const isUrgent = change.previous !== undefined && Math.min(...delaysMs) <= WEEK_MS;
  return {
    ...alert,
    dedupeKey: `${alert.dedupeKey}:${change.current?.updatedAt ?? 'deleted'}`,
    priority: isUrgent ? 'urgent' : 'normal',
  };
}

function getResultKey(game: Game): string {
  return `${game.homeScore}-${game.awayScore}:${game.outcome}`;
}

function detectStatusAlert({ previous, current }: GameChange, nowMs: number): GameAlert | null {
  if (current?.status === 'live' && !(previous && hasScore(previous))) {
    // Omits the live score, which is stale by the time the alert is read.
    return createAlert('start', { ...current, status: 'scheduled' }, 'Under way', [current.venue?.name ?? null]);
  }
  if (current?.status !== 'final') return null;
  const isCorrection = previous?.status === 'final';
  if (isCorrection && getResultKey(previous) === getResultKey(current)) return null;
  const note = current.forfeitedBy ? getStatusLabel(current) : getResultNote(current);
  const title = current.homePlayer ? 'Result' : 'Final score';
  const alert = createAlert('final', current, isCorrection ? 'Result corrected' : title, [note]);
  return {
    ...alert,
    dedupeKey: `${alert.dedupeKey}:${isCorrection ? current.updatedAt : getResultKey(current)}`,
    priority: getMsUntilStart(current, nowMs) < -WEEK_MS ? 'summaryOnly' : 'normal',
  };
}

function detectVideoAlert({ previous, current }: GameChange): GameAlert | null {
  const videoId = current?.videoIds.find((id) => !previous?.videoIds.includes(id));
  if (!current || videoId === undefined) return null;
  const alert = createAlert('video', current, 'New video');
  return { ...alert, dedupeKey: `${alert.dedupeKey}:${videoId}` };
}

/** What a game's followers should be told, from its state before and after any number of writes. */
export function detectGameAlerts(change: GameChange, nowMs: number): GameAlert[] {
  return [detectScheduleAlert(change, nowMs), detectStatusAlert(change, nowMs), detectVideoAlert(change)].filter(
    (alert) => alert !== null,
  );
}

const SUMMARY_NOUNS: [GameAlert['kind'], singular: string, plural?: string][] = [
  ['final', 'result'],
  ['schedule', 'schedule change'],
  ['start', 'game under way', 'games under way'],
  ['video', 'new video'],
];

/** "12 results, 1 schedule change for your teams" */
export function summarizeGameAlerts(alerts: readonly GameAlert[]): string {
  const counts = SUMMARY_NOUNS.flatMap(([kind, singular, plural]) => {
    const count = alerts.filter((alert) => alert.kind === kind).length;
    return count > 0 ? formatCount(count, singular, plural) : [];
  });
  return `${counts.join(', ')} for your teams`;
}
