import { memo, type ComponentType, type ReactNode } from 'react';
import { GameHeader } from '@/components/gameDetail/GameHeader';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { SPORT_COMPONENTS } from '@/components/sports/sportComponents';
import { EmptyState } from '@/components/ui/EmptyState';
import { PrerenderedSheetHost } from '@/components/ui/PrerenderedSheet';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useQueueRecord } from '@/hooks/useQueueRecord';
import { hasErrorCode } from '@/services/errorMessages';
import type { QueueRecord } from '@/services/scoring/queueRecord';
import { SIGN_IN_ACTION } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';
import type { SportConsole } from './SportConsole';

/** A queued event leaves record.log unchanged. */
const MemoizedGameHeader = memo(GameHeader);

export interface ScoringContentProps {
  record: QueueRecord;
  sportConsole: SportConsole;
}

interface ScoringScreenProps {
  gameId: string;
  /** Shown until the game has loaded. */
  title: string;
  headerActions?: ReactNode;
  Content: ComponentType<ScoringContentProps>;
}

/** Loads a game's log for Content. The server decides who may score; a stored log opens without asking it. */
export function ScoringScreen({ gameId, title, headerActions, Content }: ScoringScreenProps): ReactNode {
  const user = useCurrentUser();
  const { record, query } = useQueueRecord(gameId);
  const isRefused = ['forbidden', 'not_found'].some((code) => hasErrorCode(query.error, code));
  const sportConsole = record && SPORT_COMPONENTS[record.log.sport].console;
  // A refused scorer still sees what became of the entries that they made.
  if (record && sportConsole && (!isRefused || record.items.length > 0)) {
    return (
      <PrerenderedSheetHost>
        <Screen header={<MemoizedGameHeader game={record.log} actions={headerActions} />}>
          <Content key={record.userId} record={record} sportConsole={sportConsole} />
        </Screen>
      </PrerenderedSheetHost>
    );
  }
  return (
    <Screen header={<Header title={title} />}>
      {user ? (
        <QueryBoundary query={query} notFound={{ title: 'Game not found' }}>
          {() => null}
        </QueryBoundary>
      ) : (
        <EmptyState
          icon="person-outline"
          title="Sign in needed"
          message="League staff and the two teams' captains keep the score."
          action={SIGN_IN_ACTION}
        />
      )}
    </Screen>
  );
}
