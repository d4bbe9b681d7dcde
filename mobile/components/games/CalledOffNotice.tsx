import type { ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import { getStatusLabel } from '@homestand/domain/games/gameLabels';
import { Notice } from '@/components/ui/Notice';
import { useStartLabels } from '@/hooks/useStartLabels';

/** Goes above a team's next game, to say why an earlier one is skipped. */
export function CalledOffNotice({ game, teamId }: { game: Game; teamId: string }): ReactNode {
  const opponent = game.homeTeamId === teamId ? game.awayTeam : game.homeTeam;
  const date = useStartLabels(game)?.date ?? '';
  return <Notice tone="warning" message={`${getStatusLabel(game)}: ${date} against ${opponent.name}`} />;
}
