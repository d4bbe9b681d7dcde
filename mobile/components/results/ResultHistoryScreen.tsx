import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '@homestand/domain/games/game';
import { formatMatchup, formatSideScore } from '@homestand/domain/games/gameLabels';
import type { AuditEntry, EventChange, ResultSource } from '@homestand/domain/results/auditEntry';
import type { GameResult } from '@homestand/domain/results/gameResult';
import { formatResultDetails } from '@homestand/domain/results/resultLabels';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Lists';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useGame } from '@/hooks/useGame';
import { useResultHistory } from '@/hooks/useResultHistory';

const SOURCE_LABELS: Record<ResultSource, string> = {
  form: 'Entered',
  liveScoring: 'Scored live',
  eventCorrection: 'Timeline edited',
  sheet: 'Score sheet confirmed',
  import: 'Imported',
  withdrawal: 'Withdrawal recorded',
  averageChange: 'Recalculated because an average changed',
  reset: 'Reset',
};

/** "2–1", or "W–L" in a sport without scores. */
function formatHeadline(result: GameResult, game: Game): string {
  const { sideOrder, results } = getSportRules(game.sport);
  const finalGame: Game = { ...game, ...result, status: 'final', outcome: results.getOutcome(result) };
  return sideOrder.map((side) => formatSideScore(finalGame, side)).join('–');
}

function ResultColumn({ label, result, game }: { label: string; result: GameResult | null; game: Game }): ReactNode {
  const details = result ? formatResultDetails(result, game) : '';
  return (
    <View style={layout.fill}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant={result ? 'title' : 'heading'} color={result ? 'primary' : 'tertiary'}>
        {result ? formatHeadline(result, game) : 'No result'}
      </Text>
      {details !== '' && (
        <Text variant="caption" color="secondary">
          {details}
        </Text>
      )}
    </View>
  );
}

function EventChangeRow({ previousSummary, summary }: EventChange): ReactNode {
  const isReplacement = previousSummary !== null && summary !== null;
  return (
    <View>
      <Text variant="label" color="secondary">
        {isReplacement ? 'Changed' : summary === null ? 'Removed' : 'Added'}
      </Text>
      <Text>{summary ?? previousSummary}</Text>
      {isReplacement && <Text color="secondary">Was: {previousSummary}</Text>}
    </View>
  );
}

function AuditEntryCard({ entry, game }: { entry: AuditEntry; game: Game }): ReactNode {
  const action = entry.source === 'form' && entry.previousResult ? 'Corrected' : SOURCE_LABELS[entry.source];
  const authorName = entry.userName === '' ? 'a member with no name yet' : (entry.userName ?? 'a deleted account');
  return (
    <Card accessible style={layout.stack}>
      <View>
        <Text variant="rowStrong">{entry.source === 'averageChange' ? action : `${action} by ${authorName}`}</Text>
        <Text variant="caption" color="secondary">
          {dayjs(entry.createdAt).format('ddd D MMM YYYY, HH:mm')}
        </Text>
      </View>
      <View style={styles.columns}>
        <ResultColumn label="From" result={entry.previousResult} game={game} />
        <ResultColumn label="To" result={entry.result} game={game} />
      </View>
      {entry.eventChanges.map((change, index) => (
        <EventChangeRow key={index} {...change} />
      ))}
    </Card>
  );
}

function ResultHistory({ game }: { game: Game }): ReactNode {
  return (
    <QueryBoundary query={useResultHistory(game.id)}>
      {({ entries }) => (
        <ScreenScrollView>
          <Section title={formatMatchup(game)}>
            {entries.length === 0 && (
              <EmptyState
                icon="list-outline"
                title="No result yet"
                message="Once a result is entered, every change to it is listed here."
              />
            )}
            {entries.map((entry) => (
              <AuditEntryCard key={entry.id} entry={entry} game={game} />
            ))}
          </Section>
        </ScreenScrollView>
      )}
    </QueryBoundary>
  );
}

export function ResultHistoryScreen({ gameId }: { gameId: string }): ReactNode {
  return (
    <Screen header={<Header title="Result history" />}>
      <QueryBoundary query={useGame(gameId)} notFound={{ title: 'Game not found' }}>
        {(game) => <ResultHistory game={game} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: SPACING.gutter } });
