import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { NightWinner } from '@homestand/domain/statistics/nightAward';
import { TeamName } from '@/components/teams/TeamName';
import { Avatar } from '@/components/ui/Avatar';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import { StatScopeContext } from '@/contexts/statScope';
import { useStartLabels } from '@/hooks/useStartLabels';
import { useNightSummary } from '@/hooks/useStatistics';
import { openPlayer } from '@/services/navigation';
import { SeasonTable } from './SeasonTable';

const COLLAPSED_AVERAGE_COUNT = 10;

function WinnerCard({ winner: { player, team, value, parts } }: { winner: NightWinner }): ReactNode {
  const scope = use(StatScopeContext);
  const hasPicture = !useIsLargeText();
  return (
    <TouchableCard
      summary={`${player.name}, ${team.name}, series ${value}: ${parts.join(', ')}`}
      onPress={() => openPlayer(player.id, scope)}
      style={[layout.row, styles.card]}
    >
      {hasPicture && <Avatar person={player} size={56} />}
      <View style={layout.fill}>
        <Text variant="rowStrong" numberOfLines={2}>
          {player.name}
        </Text>
        <TeamName name={team.name} variant="caption" color="secondary" />
        <Text>{parts.join(' · ')}</Text>
      </View>
      <View style={layout.center}>
        <Text variant="score" color="gold">
          {value}
        </Text>
        <Text variant="label" color="secondary">
          Series
        </Text>
      </View>
    </TouchableCard>
  );
}

function PlayersOfTheNight({ winners }: { winners: NightWinner[] }): ReactNode {
  const startLabels = useStartLabels(winners[0] ?? { startAt: null, utcOffsetMinutes: 0 });
  if (winners.length === 0) return null;
  return (
    <Section title={winners.length > 1 ? 'Players of the night' : 'Player of the night'} detail={startLabels?.date}>
      {winners.map((winner) => (
        <WinnerCard key={`${winner.gameId} ${winner.player.id}`} winner={winner} />
      ))}
    </Section>
  );
}

/** The player of the night and the averages list, under a bowling division's table. */
export function BowlingNight({ league, divisionId }: { league: LeagueDetail; divisionId: string }): ReactNode {
  const seasonId = league.divisions.find(({ id }) => id === divisionId)?.seasonId;
  return (
    <QueryBoundary query={useNightSummary(league.id, divisionId)} skeleton={<SkeletonRows count={3} />}>
      {({ playersOfTheNight, tables }) =>
        tables.length > 0 && (
          <StatScopeContext value={{ seasonId }}>
            <View style={layout.sections}>
              <PlayersOfTheNight winners={playersOfTheNight} />
              {tables.map((table) => (
                <SeasonTable key={table.key} title="Averages" table={table} collapsedCount={COLLAPSED_AVERAGE_COUNT} />
              ))}
            </View>
          </StatScopeContext>
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gutter } });
