import type { ReactNode } from 'react';
import { resultsApi, type StoredResult } from '@homestand/domain/api/results';
import { canScoreGame } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useResultForm, useStoredResult } from '@/hooks/useResultForm';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';
import { showToast } from '@/services/toasts';
import { ResultForm } from './ResultForm';

function ResultEditor({ storedResult }: { storedResult: StoredResult }): ReactNode {
  const resultForm = useResultForm(storedResult, {
    async saveResult(body) {
      await sendMutation(resultsApi.recordResult, { params: { gameId: storedResult.game.id }, body });
      showToast('Result saved');
      navigateBack();
    },
  });
  return <ResultForm {...resultForm} submitVerb="Save result" />;
}

export function ResultScreen({ gameId }: { gameId: string }): ReactNode {
  const query = useStoredResult(gameId);
  return (
    <Screen
      avoidsKeyboard
      header={<Header title={query.data?.game.status === 'final' ? 'Correct result' : 'Enter result'} />}
    >
      <QueryBoundary query={query} notFound={{ title: 'Game not found' }}>
        {(storedResult) => (
          <AccessBoundary
            isAllowed={(user) => canScoreGame(user, storedResult.game)}
            message="Only league staff and the two captains can enter a result."
          >
            <ResultEditor storedResult={storedResult} />
          </AccessBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
