import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { SportRules } from '@homestand/domain/sports/SportRules';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useLeague } from '@/hooks/useLeague';

interface LeagueStaffScreenProps {
  title: string | ((rules: SportRules) => string);
  children: (league: LeagueDetail) => ReactNode;
}

/** The frame of a route under /league/:leagueId that only the league's staff can use. */
export function LeagueStaffScreen({ title, children }: LeagueStaffScreenProps): ReactNode {
  const { leagueId, seasonId } = useLocalSearchParams<{ leagueId: string; seasonId?: string }>();
  const query = useLeague(leagueId, seasonId);
  const titleText = typeof title === 'string' ? title : query.data && title(getSportRules(query.data.sport));
  return (
    <Screen avoidsKeyboard header={<Header title={titleText ?? ''} />}>
      <QueryBoundary query={query} notFound={{ title: 'League not found' }}>
        {(league) => (
          <AccessBoundary
            isAllowed={(user) => isLeagueStaff(user, leagueId)}
            message="Only league staff can change this."
          >
            {children(league)}
          </AccessBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
