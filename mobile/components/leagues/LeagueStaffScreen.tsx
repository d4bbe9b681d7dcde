import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { STAFF_NAMES, UNAVAILABLE_MESSAGES, type LeagueKind } from '@homestand/domain/leagues/leagueKind';
import { getSportRules } from '@homestand/domain/sports/registry';
import type { SportRules } from '@homestand/domain/sports/SportRules';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useLeague } from '@/hooks/useLeague';

interface LeagueStaffScreenProps {
  title: string | ((rules: SportRules) => string);
  /** Default: ordinary leagues only. */
  kinds?: readonly LeagueKind[];
  children: (league: LeagueDetail) => ReactNode;
}

/** The frame of a route under /league/:leagueId that only the league's staff can use. */
export function LeagueStaffScreen({ title, kinds = ['league'], children }: LeagueStaffScreenProps): ReactNode {
  const { leagueId, seasonId } = useLocalSearchParams<{ leagueId: string; seasonId?: string }>();
  const query = useLeague(leagueId, seasonId);
  const titleText = typeof title === 'string' ? title : query.data && title(getSportRules(query.data.sport));
  return (
    <Screen avoidsKeyboard header={<Header title={titleText ?? ''} />}>
      <QueryBoundary query={query} notFound={{ title: 'League not found' }}>
        {(league) => (
          <AccessBoundary
            isAllowed={(user) => isLeagueStaff(user, leagueId)}
            message={`Only ${STAFF_NAMES[league.kind]} can change this.`}
          >
            {kinds.includes(league.kind) ? (
              children(league)
            ) : (
              <EmptyState icon="remove-outline" title="Not available" message={UNAVAILABLE_MESSAGES[league.kind]} />
            )}
          </AccessBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
