import type { Game } from '../games/game.ts';
import type { GameSettings } from '../sports/gameSettings.ts';
import type { SheetFormat } from './SheetFormat.ts';

/** The content of a printed sheet's QR code. It fixes the layout, because settings can change after printing. */
export interface SheetCode {
  gameId: string;
  periodColumnCount: number;
  hasShootout: boolean;
}

// HS1 is the layout version. Capitals, digits, "-" and ":" fit a QR code's compact alphanumeric mode.
const CODE_PATTERN = /^HS1:([\dA-F]{8}(?:-[\dA-F]{4}){3}-[\dA-F]{12}):(1?\d):([01])$/;

export function createSheetCode(game: Game, settings: GameSettings, format: SheetFormat): SheetCode {
  const { extraPeriodCount = 0, hasKnockoutShootout = false } = format;
  return {
    gameId: game.id,
    periodColumnCount: settings.periodCount + (hasKnockoutShootout && !game.isKnockout ? 0 : extraPeriodCount),
    hasShootout: hasKnockoutShootout && game.isKnockout,
  };
}

export function formatSheetCode({ gameId, periodColumnCount, hasShootout }: SheetCode): string {
  return ['HS1', gameId, periodColumnCount, Number(hasShootout)].join(':').toUpperCase();
}

export function parseSheetCode(text: string): SheetCode | null {
  const [, gameId, periodColumnCount, shootoutFlag] = CODE_PATTERN.exec(text) ?? [];
  if (!gameId) return null;
  return {
    gameId: gameId.toLowerCase(),
    periodColumnCount: Number(periodColumnCount),
    hasShootout: shootoutFlag === '1',
  };
}
