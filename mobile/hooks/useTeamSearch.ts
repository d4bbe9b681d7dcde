import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { rostersApi } from '@homestand/domain/api/rosters';
import { capitalizeText } from '@homestand/domain/common/text';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { Player, Team } from '@homestand/domain/teams/team';
import { formatTeamCount } from '@homestand/domain/teams/teamGroups';
import { searchTeams } from '@homestand/domain/teams/teamSearch';
import { SEARCH_QUERY_OPTIONS, useApiQuery } from './useApiQuery';
import { useDebouncedValue } from './useDebouncedValue';

export type TeamSearchItem = { key: string } & (
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'team'; team: Team }
  | { type: 'player'; player: Player; teamName: string | undefined }
);

interface TeamSearch {
  items: TeamSearchItem[];
  playerCount: number;
  /** "idle" without search text. */
  playerStatus: 'idle' | UseQueryResult['status'];
}

function buildPlayerItems(league: LeagueDetail, players: Player[]): TeamSearchItem[] {
  if (players.length === 0) return [];
  return [
    { type: 'heading', key: 'players', title: `${capitalizeText(getSportRules(league.sport).terms.player)}s` },
    ...players.map((player) => {
      const teamName = league.teams.find(({ id }) => id === player.teamId)?.name;
      return { type: 'player' as const, key: player.id, player, teamName };
    }),
  ];
}

/** Teams are matched on the phone, so they need no connection. Players are matched by the server. */
export function useTeamSearch(league: LeagueDetail, searchText: string, category: string | undefined): TeamSearch {
  const trimmedText = searchText.trim();
  const query = useDebouncedValue(trimmedText);
  const playerQuery = useApiQuery(
    rostersApi.searchPlayers,
    { params: { leagueId: league.id }, query: { query, category } },
    { ...SEARCH_QUERY_OPTIONS, enabled: query !== '' },
  );
  const players = trimmedText && query ? playerQuery.data?.players : undefined;

  const items = useMemo(() => {
    const teamItems = searchTeams(league, trimmedText, category).flatMap(
      ({ divisionId, title, teams }): TeamSearchItem[] => [
        { type: 'heading', key: `division:${divisionId}`, title, detail: formatTeamCount(teams.length, league.sport) },
        ...teams.map((team) => ({ type: 'team' as const, key: team.id, team })),
      ],
    );
    return [...teamItems, ...buildPlayerItems(league, players ?? [])];
  }, [league, trimmedText, category, players]);

  const queryStatus = query !== trimmedText || playerQuery.isPlaceholderData ? 'pending' : playerQuery.status;
  return { items, playerCount: players?.length ?? 0, playerStatus: trimmedText ? queryStatus : 'idle' };
}
