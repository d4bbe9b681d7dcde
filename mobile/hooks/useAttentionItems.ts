import type { UseQueryResult } from '@tanstack/react-query';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getReportsPath } from '@homestand/domain/links/paths';
import { listUnscheduledTeams } from '@homestand/domain/scheduling/unscheduledTeams';
import type { IconName } from '@/components/ui/Icon';
import { getManagePath } from '@/services/management';
import { useAttentionGames } from './useAttentionGames';
import { useLeagueGames } from './useLeague';
import { useReportQueue } from './useReports';

interface AttentionItem {
  icon: IconName;
  title: string;
  /** The item is hidden at 0. */
  count: number;
  path: string;
  /** The source of `count`. */
  query: UseQueryResult<unknown>;
}

/** Everything that the management home lists under "Needs attention". */
export function useAttentionItems(league: LeagueDetail): AttentionItem[] {
  const reportsQuery = useReportQueue(league.id);
  const reportsItem: AttentionItem = {
    icon: 'flag-outline',
    title: 'Reports to review',
    count: reportsQuery.data?.items.length ?? 0,
    path: getReportsPath(league.id),
    query: reportsQuery,
  };
  const gamesQuery = useLeagueGames(league.id);
  const unscheduledItem: AttentionItem = {
    icon: 'shirt-outline',
    title: 'Unscheduled teams',
    count: listUnscheduledTeams(league.teams, gamesQuery.data?.games ?? []).length,
    path: getManagePath(league.id, 'generate'),
    query: gamesQuery,
  };
  const gameItems = useAttentionGames(league).map(({ key, icon, title, games, query }) => ({
    icon,
    title,
    count: games.length,
    path: getManagePath(league.id, `attention?list=${key}`),
    query,
  }));
  return [reportsItem, ...gameItems, unscheduledItem];
}
