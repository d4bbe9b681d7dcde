import type { BySide } from '../common/sides.ts';
import type { Game } from '../games/game.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import type { SheetFormat } from './SheetFormat.ts';

/** The content of a printed sheet's QR code. It fixes the layout, because settings and sides can change after printing. */
export interface SheetCode {
  gameId: string;
  /** The start of each team's id. */
  teamKeys: BySide<string>;
  periodColumnCount: number;
  hasShootout: boolean;
}

// HS1 is the layout version. 47 capitals, digits and ":" are the most that a QR code of 29 modules holds at level Q.
const CODE_PATTERN = /^HS1:([\dA-F]{32})([\dA-F]{4})([\dA-F]{4})([01]\d)([01])$/;
const TEAM_KEY_LENGTH = 4;

type GameTeams = Pick<Game, 'homeTeamId' | 'awayTeamId'>;

function getTeamKeys({ homeTeamId, awayTeamId }: GameTeams): BySide<string> {
  return { home: homeTeamId.slice(0, TEAM_KEY_LENGTH), away: awayTeamId.slice(0, TEAM_KEY_LENGTH) };
}

/** Compares the printed rows with the game's sides. One team is enough, as after a change of opponent. */
export function compareSides({ teamKeys }: SheetCode, game: GameTeams): 'same' | 'swapped' | 'unknown' {
  const { home, away } = getTeamKeys(game);
  const isSame = teamKeys.home === home || teamKeys.away === away;
  const isSwapped = teamKeys.home === away || teamKeys.away === home;
  if (isSame === isSwapped) return 'unknown';
  return isSame ? 'same' : 'swapped';
}

export function createSheetCode(game: Game, settings: GameSettings, format: SheetFormat): SheetCode {
  const { extraPeriodCount = 0, hasKnockoutShootout = false } = format;
  return {
    gameId: game.id,
    teamKeys: getTeamKeys(game),
    periodColumnCount: settings.periodCount + (hasKnockoutShootout && !game.isKnockout ? 0 : extraPeriodCount),
    hasShootout: hasKnockoutShootout && game.isKnockout,
  };
}

export function formatSheetCode({ gameId, teamKeys, periodColumnCount, hasShootout }: SheetCode): string {
  const layout = `${String(periodColumnCount).padStart(2, '0')}${Number(hasShootout)}`;
  return `HS1:${gameId.replaceAll('-', '')}${teamKeys.home}${teamKeys.away}${layout}`.toUpperCase();
}

export function parseSheetCode(text: string): SheetCode | null {
  const [, gameKey, home, away, periodColumnCount, shootoutFlag] = (CODE_PATTERN.exec(text) ?? []).map((part) =>
    part.toLowerCase(),
  );
  if (!gameKey || !home || !away) return null;
  return {
    gameId: gameKey.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    teamKeys: { home, away },
    periodColumnCount: Number(periodColumnCount),
    hasShootout: shootoutFlag === '1',
  };
}
