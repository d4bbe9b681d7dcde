import type { ReactNode } from 'react';
import { estimateGameMinutes } from '@homestand/domain/games/gameDuration';
import type { League } from '@homestand/domain/leagues/league';
import { describeClash, type ProposedGame } from '@homestand/domain/scheduling/clashes';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Notice } from '@/components/ui/Notice';
import { useLeagueGames } from '@/hooks/useLeague';

/** A warning, not a validation error: doubleheaders and shared venues are legitimate. */
export function ClashNotice({ league, proposals }: { league: League; proposals: ProposedGame[] }): ReactNode {
  const games = useLeagueGames(league.id).data?.games ?? [];
  // An academy has many bouts at one event.
  if (getSportRules(league.sport).hasCompetitors) return null;
  const clash = describeClash(games, proposals, estimateGameMinutes(league.sport, league.settings));
  return clash !== null && <Notice tone="warning" message={clash} />;
}
