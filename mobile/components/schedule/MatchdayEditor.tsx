import type { ReactNode } from 'react';
import { hasScore } from '@homestand/domain/games/game';
import { describeMatchday, groupByMatchday } from '@homestand/domain/games/matchdays';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useGeneratedSchedules } from '@/hooks/useGeneratedSchedules';
import { useLeagueGames } from '@/hooks/useLeague';
import { useNowMs } from '@/hooks/useNowMs';
import { navigateBack } from '@/services/navigation';
import { MatchdayForm } from './MatchdayForm';
import { PlayedGames } from './PlayedGames';

interface MatchdayEditorProps {
  league: LeagueDetail;
  matchdayKey?: string;
}

export function MatchdayEditor({ league, matchdayKey }: MatchdayEditorProps): ReactNode {
  const nowMs = useNowMs();
  const schedulesQuery = useGeneratedSchedules(league.id);
  return (
    <QueryBoundary query={useLeagueGames(league.id)}>
      {({ games }) => {
        const matchdays = groupByMatchday(games);
        const index = matchdays.findIndex(({ key }) => key === matchdayKey);
        const matchday = matchdays[index];
        if (!matchday) {
          return (
            <EmptyState
              icon="calendar-outline"
              title="No longer on the schedule"
              message="It was moved or deleted."
              action={{ label: 'Go back', onPress: navigateBack }}
            />
          );
        }
        return matchday.games.every(hasScore) ? (
          <ScreenScrollView>
            <PlayedGames {...describeMatchday(matchday, nowMs)} matchday={matchday} />
          </ScreenScrollView>
        ) : (
          <QueryBoundary query={schedulesQuery}>
            {({ schedules }) => (
              <MatchdayForm
                league={league}
                matchday={matchday}
                laterMatchdays={matchdays.slice(index + 1)}
                schedules={schedules}
              />
            )}
          </QueryBoundary>
        );
      }}
    </QueryBoundary>
  );
}
