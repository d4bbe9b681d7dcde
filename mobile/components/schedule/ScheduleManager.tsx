import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import type { Game } from '@homestand/domain/games/game';
import { describeMatchday, groupByMatchday } from '@homestand/domain/games/matchdays';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenList } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Surfaces';
import { layout } from '@/constants/theme';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { getManagePath, openManagePage } from '@/services/management';
import { GeneratedSchedules } from './GeneratedSchedules';

const STATUS_LABELS = { final: 'played', postponed: 'postponed', cancelled: 'cancelled' };

function listStatusCounts(games: Game[]): string[] {
  return Object.entries(STATUS_LABELS).flatMap(([status, label]) => {
    const count = games.filter((game) => game.status === status).length;
    return count === 0 ? [] : `${count} ${label}`;
  });
}

export function ScheduleManager({ league }: { league: LeagueDetail }): ReactNode {
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const nowMs = useNowMs();
  const query = useLeagueGames(league.id);
  const games = query.data?.games;
  const matchdays = useMemo(() => groupByMatchday(games ?? []), [games]);
  const openGenerator = (): void => openManagePage(league.id, 'generate');

  return (
    <ScreenList
      data={matchdays}
      keyExtractor={({ key }) => key}
      ItemSeparatorComponent={Separator}
      renderItem={({ item: matchday }) => {
        const { title, detail } = describeMatchday(matchday, nowMs);
        const gameCount = formatCount(matchday.games.length, terms.game, terms.games);
        return (
          <ListRow
            title={title}
            color={matchday.games.every(({ status }) => status === 'final') ? 'tertiary' : undefined}
            subtitle={joinDetails([detail, gameCount, ...listStatusCounts(matchday.games)])}
            onPress={() =>
              router.push({ pathname: getManagePath(league.id, 'matchday'), params: { matchdayKey: matchday.key } })
            }
          />
        );
      }}
      ListHeaderComponent={
        <View style={layout.tightStack}>
          <HorizontalRow>
            {hasCompetitors ? (
              <Chip icon="trophy-outline" label="Draw a bracket" onPress={() => openManagePage(league.id, 'bracket')} />
            ) : (
              <Chip icon="sparkles-outline" label="Generate" onPress={openGenerator} />
            )}
            <Chip icon="add" label={`Add a ${terms.game}`} onPress={() => openManagePage(league.id, 'add-game')} />
            <Chip
              icon="download-outline"
              label="Import"
              onPress={() => router.push(`/league/${league.id}/import/games`)}
            />
          </HorizontalRow>
          <GeneratedSchedules league={league} />
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon="calendar-outline"
              title={`No ${terms.games} scheduled`}
              message={
                hasCompetitors
                  ? `Draw a bracket for a division, or add ${terms.games} one by one.`
                  : 'Pick the days, times and venues, and get a whole season in one go.'
              }
              action={hasCompetitors ? undefined : { label: 'Generate a schedule', onPress: openGenerator }}
            />
          )}
        </QueryBoundary>
      }
    />
  );
}
