import { getOpposingSide, SIDES, type Side } from '../common/sides.ts';
import { formatUtcOffset, formatVenueDate, formatVenueTime } from '../common/venueTime.ts';
import { formatBoutEnding } from '../sports/combat/boutLabels.ts';
import { BOUT_METHOD_ABBREVIATIONS } from '../sports/combat/methods.ts';
import { getSportRules } from '../sports/registry.ts';
import { getFormResult } from '../standings/form.ts';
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

/** How a final game was decided when its score does not say: "4–3 pens", "KO · R2 1:14". */
export function getResultNote(game: Game): string | null {
  if (game.shootoutScore) return `${game.shootoutScore.join('–')} pens`;
  if (game.resultDetails.winner && !getSportRules(game.sport).hasCompetitors) return 'Tiebreak';
  return game.resultDetails.hasExtraTime ? 'Extra time' : formatBoutEnding(game);
}

export function hasLost({ outcome }: Pick<Game, 'outcome'>, side: Side): boolean {
  return outcome === 'doubleLoss' || outcome === getOpposingSide(side);
}

/** The competitor's name in a bout, otherwise the team's. */
export function getSideName(game: Pick<Game, `${Side}Team` | `${Side}Player`>, side: Side): string {
  return (game[`${side}Player`] ?? game[`${side}Team`]).name;
}

/** A side's score, or the letter of its result in a sport without scores. Empty while there is neither. */
export function formatSideScore(game: Game, side: Side): string {
  if (!getSportRules(game.sport).isScoreless) return hasScore(game) ? String(game[`${side}Score`]) : '';
  if (game.outcome === null) return '';
  return getFormResult(game.outcome, side)?.charAt(0).toUpperCase() ?? 'NC';
}

/** "2–0" with `side` first, or "KO" for a bout that its score did not decide. */
export function formatOwnScore(game: Game, side: Side): string {
  const { method } = game.resultDetails;
  if (method && method !== 'points') return BOUT_METHOD_ABBREVIATIONS[method];
  return getSportRules(game.sport).isScoreless
    ? ''
    : `${game[`${side}Score`]}–${game[`${getOpposingSide(side)}Score`]}`;
}

/** "Ana vs Bea", with `side` first. */
export function formatOwnMatchup(game: Game, side: Side): string {
  return `${getSideName(game, side)} vs ${getSideName(game, getOpposingSide(side))}`;
}

/** "Rovers 2–1 United" or "Rovers vs United", in the sport's side order. A decided bout reads "Bea beat Ana". */
export function formatMatchup(game: Game): string {
  const {
    sideOrder: [first, second],
    isScoreless,
  } = getSportRules(game.sport);
  if (!hasScore(game)) return formatOwnMatchup(game, first);
  const winner = game.resultDetails.winner ?? SIDES.find((side) => isScoreless && side === game.outcome);
  if (winner) return `${getSideName(game, winner)} beat ${getSideName(game, getOpposingSide(winner))}`;
  const separator = isScoreless ? 'vs' : `${game[`${first}Score`]}–${game[`${second}Score`]}`;
  return `${getSideName(game, first)} ${separator} ${getSideName(game, second)}`;
}
