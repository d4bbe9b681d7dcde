import { getTeamSide, type Game } from '@homestand/domain/games/game';
import { formatOwnScore } from '@homestand/domain/games/gameLabels';
import { getFormResult } from '@homestand/domain/standings/form';
import { FORM_STYLES } from '@/components/standings/FormBadges';
import type { ColorRole } from '@/constants/theme';

/** A final game as one team sees it, with its own score first: "W 2–0" in green. */
export function describeResult(game: Game, teamId: string): { label: string; color: ColorRole } {
  const side = getTeamSide(game, teamId) ?? 'home';
  const result = game.outcome && getFormResult(game.outcome, side);
  const score = formatOwnScore(game, side);
  if (!result) return { label: score, color: 'secondary' };
  return { label: `${FORM_STYLES[result].letter} ${score}`.trim(), color: FORM_STYLES[result].color };
}
