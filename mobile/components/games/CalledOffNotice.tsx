import type { ReactNode } from 'react';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup, getStatusLabel } from '@homestand/domain/games/gameLabels';
import { Notice } from '@/components/ui/Notice';
import { useStartLabels } from '@/hooks/useStartLabels';

/** Goes above a team's next game, to say why an earlier one is skipped. */
export function CalledOffNotice({ game, teamId }: { game: Game; teamId: string }): ReactNode {
  const opponent = game.homeTeamId === teamId ? game.awayTeam : game.homeTeam;
  const matchup = game.homePlayer ? formatMatchup(game) : `against ${opponent.name}`;
  const date = useStartLabels(game)?.date ?? '';
  return <Notice tone="warning" message={`${getStatusLabel(game)}: ${date} ${matchup}`} />;
}
