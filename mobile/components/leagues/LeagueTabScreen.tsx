import { Redirect, router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { layout, SPACING } from '@/constants/theme';
import { useLeague } from '@/hooks/useLeague';
import { hasErrorCode } from '@/services/errorMessages';
import { usePreferences } from '@/store/preferences';

interface LeagueTabScreenProps {
  /** The tab's own placeholders, shown under a placeholder title. */
  skeleton: ReactNode;
  children: (league: LeagueDetail) => ReactNode;
}

const NOT_FOUND = { title: 'League not found', action: undefined };

function LeagueBoundary({ leagueId, skeleton, children }: LeagueTabScreenProps & { leagueId: string }): ReactNode {
  const query = useLeague(leagueId);
  const fullSkeleton = (
    <View style={[layout.sections, styles.skeleton]}>
      <SkeletonRows count={1} />
      {skeleton}
    </View>
  );
  return (
    <Screen isWide>
      <QueryBoundary query={query} skeleton={fullSkeleton} notFound={NOT_FOUND}>
        {(league) => <Fragment key={league.id}>{children(league)}</Fragment>}
      </QueryBoundary>
      {(query.isLoadingError || hasErrorCode(query.error, 'not_found')) && (
        <Button variant="text" label="Find another league" onPress={() => router.push('/leagues')} />
      )}
    </Screen>
  );
}

/** The frame of a tab that shows the chosen league. Its content's state resets when the league changes. */
export function LeagueTabScreen(props: LeagueTabScreenProps): ReactNode {
  const leagueId = usePreferences((state) => state.leagueId);
  // Redirect acts on focus only, so it never replaces a linked screen that covers the tabs.
  return leagueId === null ? <Redirect href="/welcome" /> : <LeagueBoundary leagueId={leagueId} {...props} />;
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.gutter } });
