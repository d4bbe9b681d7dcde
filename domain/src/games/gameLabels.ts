import type { Side } from '../common/sides.ts';
import { formatUtcOffset, formatVenueDate, formatVenueTime } from '../common/venueTime.ts';
import { getSportRules } from '../sports/registry.ts';
import { hasScore, type Game } from './game.ts';

export interface StartLabels {
  date: string;
  time: string;
  /** Null when the reader's clock shows the venue's time. */
  zone: string | null;
}

/** Returns null for a game with no date. A null readerOffsetMinutes always labels the zone. */
export function getStartLabels(
  { startAt, utcOffsetMinutes }: Pick<Game, 'startAt' | 'utcOffsetMinutes'>,
  nowMs: number,
  readerOffsetMinutes: number | null,
): StartLabels | null {
  if (startAt === null) return null;
  return {
    date: formatVenueDate(startAt, utcOffsetMinutes, nowMs),
    time: formatVenueTime(startAt, utcOffsetMinutes),
    zone: utcOffsetMinutes === readerOffsetMinutes ? null : formatUtcOffset(utcOffsetMinutes),
  };
}

export function getStatusLabel(game: Game): string {
  if (game.status === 'final' && game.forfeitedBy) return 'Forfeit';
  return { scheduled: 'Scheduled', live: 'Live', final: 'Final', postponed: 'Postponed', cancelled: 'Cancelled' }[
    game.status
  ];
}

/** How a final game was decided when its score does not say: "4–3 pens". */
export function getResultNote(game: Game): string | null {
  if (game.shootoutScore) return `${game.shootoutScore.join('–')} pens`;
  return game.resultDetails.hasExtraTime ? 'Extra time' : null;
}

export function hasLost({ outcome }: Pick<Game, 'outcome'>, side: Side): boolean {
  return outcome === 'doubleLoss' || outcome === (side === 'home' ? 'away' : 'home');
}

/** The competitor's name in a bout, otherwise the team's. */
export function getSideName(game: Game, side: Side): string {
  return (game[`${side}Player`] ?? game[`${side}Team`]).name;
}

/** "Rovers 2–1 United" or "Rovers vs United", in the sport's side order. */
export function formatMatchup(game: Game): string {
  const [first, second] = getSportRules(game.sport).sideOrder;
  const separator = hasScore(game) ? `${game[`${first}Score`]}–${game[`${second}Score`]}` : 'vs';
  return `${getSideName(game, first)} ${separator} ${getSideName(game, second)}`;
}
