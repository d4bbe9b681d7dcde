import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isStandaloneTeam, type TeamDetail } from '@homestand/domain/teams/teamDetail';
import { splitTeamSchedule } from '@homestand/domain/teams/teamSchedule';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { CalledOffNotice } from '@/components/games/CalledOffNotice';
import { GameCard } from '@/components/games/GameCard';
import { OwnTeamActions } from '@/components/myTeam/OwnTeamActions';
import { SeasonRecord } from '@/components/myTeam/SeasonRecord';
import { SeasonStrip } from '@/components/statistics/StatFilters';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Lists';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { SectionHeading } from '@/components/ui/Section';
import { Separator } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { useRefresh } from '@/hooks/useRefresh';
import { useTeamGames } from '@/hooks/useTeam';
import { useCurrentUser } from '@/store/session';
import { TeamGameRow } from './TeamGameRow';

export function TeamGames({ team }: { team: TeamDetail }): ReactNode {
  const { terms } = getSportRules(team.league.sport);
  const [selectedId, setSelectedId] = useState<string>();
  // Undefined for the current season, and after the selected one is deleted.
  const seasonId = team.seasons.find(({ id }) => id === selectedId && id !== team.currentSeasonId)?.id;
  const canSchedule = isLeagueStaff(useCurrentUser(), team.leagueId) && isStandaloneTeam(team) && !seasonId;
  const [listKey, setListKey] = useState('results');
  const query = useTeamGames(team, seasonId);
  const { calledOffGame, featuredGame, pastGames, upcomingGames } = splitTeamSchedule(
    query.data?.games ?? [],
    team.id,
    useNowMs(),
  );
  const lists = [
    { value: 'results', label: 'Results', games: pastGames },
    { value: 'upcoming', label: 'Upcoming', games: upcomingGames },
  ].filter(({ games }) => games.length > 0);
  const list = lists.find(({ value }) => value === listKey) ?? lists[0];

  return (
    <ScreenList
      refresh={useRefresh(query)}
      data={list?.games ?? []}
      keyExtractor={(game) => game.id}
      ItemSeparatorComponent={Separator}
      renderItem={({ item: game }) => <TeamGameRow game={game} teamId={team.id} isPast={list?.games === pastGames} />}
      ListHeaderComponent={
        <View style={[layout.stack, styles.header]}>
          <SeasonStrip seasons={team.seasons} seasonId={seasonId ?? team.currentSeasonId} onChange={setSelectedId} />
          {calledOffGame && <CalledOffNotice game={calledOffGame} teamId={team.id} />}
          {featuredGame && (
            <GameCard
              game={featuredGame}
              caption={featuredGame.status === 'live' ? 'Playing now' : `Next ${terms.game}`}
            />
          )}
          {isStandaloneTeam(team) &&
            (seasonId ? (
              <SeasonRecord team={team} seasonId={seasonId} />
            ) : (
              <OwnTeamActions team={team} nextGame={featuredGame} />
            ))}
          {lists.length > 1 ? (
            <PillSwitch label="Show" options={lists} value={listKey} onChange={setListKey} />
          ) : (
            list && <SectionHeading title={list.label} />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={<SkeletonRows />}>
          {() =>
            !featuredGame && (
              <EmptyState
                icon="calendar-outline"
                title={`No ${terms.games} scheduled`}
                message={
                  canSchedule
                    ? 'Add your next opponent, then score the game live or type its result.'
                    : `They appear here as soon as the ${team.league.kind === 'league' ? 'league' : 'team'} publishes them.`
                }
              />
            )
          }
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.gutter, paddingBottom: SPACING.tight } });
