import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { BracketLocation } from '@homestand/domain/links/paths';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ShareButton } from '@/components/sharing/ShareButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SelectorStrip } from '@/components/ui/SelectorStrip';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { Card } from '@/components/ui/Surfaces';
import { layout, SPACING } from '@/constants/theme';
import { useBracket } from '@/hooks/useBracket';
import { useDefaultLeague } from '@/hooks/useDefaultLeague';
import { useLeague } from '@/hooks/useLeague';
import { openBracketForm } from '@/services/brackets';
import { useCurrentUser } from '@/store/session';
import { BracketView } from './BracketView';
import { CONNECTOR_WIDTH } from './dimensions';
import { QualifiersButton } from './QualifiersPrompt';

function BracketSkeleton(): ReactNode {
  const card = (
    <Card style={layout.sections}>
      <SkeletonBlock width={104} height={16} />
      <SkeletonBlock width={80} height={16} />
      <SkeletonBlock width={56} />
    </Card>
  );
  return (
    <SkeletonGroup count={2}>
      <View style={[layout.row, layout.gutter, styles.skeletonRow]}>
        <View style={[layout.fill, layout.stack]}>
          {card}
          {card}
        </View>
        <View style={layout.fill}>{card}</View>
      </View>
    </SkeletonGroup>
  );
}

interface SelectedBracketProps {
  league: LeagueDetail;
  bracketId: string;
  gameId: string | undefined;
  isStaff: boolean;
  onSelect: (bracketId: string) => void;
}

function SelectedBracket({ league, bracketId, gameId, isStaff, onSelect }: SelectedBracketProps): ReactNode {
  const query = useBracket(league.id, bracketId);
  const openForm = (): void => openBracketForm(league.id, bracketId);
  const options = league.brackets.map(({ id, name }) => ({ value: id, label: name }));
  const isEditable = isStaff && query.data?.seasonId === league.currentSeasonId;
  const actions = query.data && (
    <>
      {isEditable && <IconButton icon="create-outline" label="Edit bracket" onPress={openForm} />}
      <ShareButton subject={{ type: 'bracket', league, bracket: query.data }} />
    </>
  );
  return (
    <Screen isWide header={<Header title={query.data?.name ?? 'Bracket'} actions={actions} />}>
      <View style={[layout.gutter, layout.tightStack]}>
        {options.length > 1 && (
          <SelectorStrip label="Bracket" options={options} value={bracketId} onChange={onSelect} />
        )}
        {query.data?.hasEntrants === false &&
          (isEditable ? (
            <QualifiersButton leagueId={league.id} bracketId={bracketId} />
          ) : (
            <Notice message="The qualifiers appear here once the groups are over." />
          ))}
      </View>
      <QueryBoundary query={query} skeleton={<BracketSkeleton />} notFound={{ title: 'Bracket not found' }}>
        {(bracket) => (
          <BracketView
            key={bracket.id}
            bracket={bracket}
            gameId={gameId}
            isCached={!query.isFetchedAfterMount && query.isFetching}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function BracketScreen({ leagueId, location }: { leagueId: string; location: BracketLocation }): ReactNode {
  const query = useLeague(leagueId);
  const isStaff = isLeagueStaff(useCurrentUser(), leagueId);
  const [selectedId, setSelectedId] = useState(location.bracketId);
  const bracketId = selectedId ?? query.data?.brackets[0]?.id;
  useDefaultLeague(query.data);
  if (query.data && bracketId) {
    return (
      <SelectedBracket
        league={query.data}
        bracketId={bracketId}
        gameId={location.gameId}
        isStaff={isStaff}
        onSelect={setSelectedId}
      />
    );
  }
  return (
    <Screen header={<Header title="Bracket" />}>
      <QueryBoundary query={query} skeleton={<BracketSkeleton />} notFound={{ title: 'League not found' }}>
        {() => (
          <EmptyState
            icon="trophy-outline"
            title="No bracket yet"
            message="It appears here as soon as the league draws it."
            action={isStaff ? { label: 'Create a bracket', onPress: () => openBracketForm(leagueId) } : undefined}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeletonRow: { gap: CONNECTOR_WIDTH, paddingTop: SPACING.tight } });
