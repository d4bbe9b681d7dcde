import type { ReactNode } from 'react';
import type { StoredResult } from '@homestand/domain/api/results';
import { getSportRules } from '@homestand/domain/sports/registry';
import { isStaffOrCaptain } from '@homestand/domain/users/user';
import { FormBody } from '@/components/forms/FormBody';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { SPORT_COMPONENTS } from '@/components/sports/sportComponents';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { Notice } from '@/components/ui/Notice';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useResultForm, useStoredResult } from '@/hooks/useResultForm';
import { FinalScoreFields } from './FinalScoreFields';
import { ForfeitFields } from './ForfeitFields';

const KIND_OPTIONS = [
  { value: false, label: 'Played' },
  { value: true, label: 'Forfeit' },
];

function ResultForm({ storedResult }: { storedResult: StoredResult }): ReactNode {
  const { form, fields, dropsPeriodScores } = useResultForm(storedResult);
  const { draft, onChange } = fields;
  const { terms, sideOrder } = getSportRules(storedResult.game.sport);
  const { ResultFields } = SPORT_COMPONENTS[storedResult.game.sport];
  const scoreTexts = sideOrder.map((side) => draft.scoreTexts[side]);
  // The button stays on screen, so it previews the score while the periods below are typed.
  const submitLabel =
    draft.isForfeit || scoreTexts.includes('') ? 'Save result' : `Save result ${scoreTexts.join('–')}`;
  return (
    <FormBody form={form} submitLabel={submitLabel}>
      <PillSwitch
        label="Kind of result"
        options={KIND_OPTIONS}
        value={draft.isForfeit}
        onChange={(isForfeit) => onChange({ ...draft, isForfeit })}
      />
      {draft.isForfeit ? (
        <ForfeitFields {...fields} />
      ) : (
        <>
          <FinalScoreFields {...fields} />
          {dropsPeriodScores && (
            <Notice
              tone="warning"
              message={`The ${terms.periods} below no longer match this score. Correct them, or saving removes them.`}
            />
          )}
          {ResultFields && <ResultFields {...fields} />}
        </>
      )}
    </FormBody>
  );
}

export function ResultScreen({ gameId }: { gameId: string }): ReactNode {
  const query = useStoredResult(gameId);
  return (
    <Screen
      avoidsKeyboard
      header={<Header title={query.data?.game.status === 'final' ? 'Correct result' : 'Enter result'} />}
    >
      <QueryBoundary query={query} notFound={{ title: 'Game not found' }}>
        {(storedResult) => {
          const { leagueId, homeTeamId, awayTeamId } = storedResult.game;
          return (
            <AccessBoundary
              isAllowed={(user) => isStaffOrCaptain(user, leagueId, [homeTeamId, awayTeamId])}
              message="Only league staff and the two captains can enter a result."
            >
              <ResultForm storedResult={storedResult} />
            </AccessBoundary>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
