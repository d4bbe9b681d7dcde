import type { UseQueryResult } from '@tanstack/react-query';
import isEqual from 'react-fast-compare';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import type { FieldErrors } from '@homestand/domain/api/errors';
import { resultsApi, type StoredResult } from '@homestand/domain/api/results';
import { formatMatchup } from '@homestand/domain/games/gameLabels';
import { createResultDraft, validateResultDraft, type ResultDraft } from '@homestand/domain/results/resultDraft';
import type { ResultInput } from '@homestand/domain/results/resultInput';
import type { Bowler } from '@homestand/domain/sports/bowling/bowler';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { callApi } from '@/services/apiClient';
import { requireConfirmation } from '@/services/mutations';
import { UNSTORED_META } from '@/services/queryClient';
import { useCurrentUser } from '@/store/session';
import { useApiForm, type FormStatus } from './useApiForm';
import { useApiQuery } from './useApiQuery';

/** What every part of the result form receives. */
export interface ResultFieldsProps {
  storedResult: StoredResult;
  draft: ResultDraft;
  onChange: (draft: ResultDraft) => void;
  fieldErrors: FieldErrors;
}

/** Read once per visit and never cached: a form that started from an old copy would save old values over newer ones. */
const UNCACHED_QUERY_OPTIONS = {
  gcTime: 0,
  staleTime: 'static',
  subscribed: true,
  meta: UNSTORED_META,
} as const;

export function useStoredResult(gameId: string): UseQueryResult<StoredResult> {
  return useApiQuery(resultsApi.getResult, { params: { gameId } }, UNCACHED_QUERY_OPTIONS);
}

export function useBowlers(gameId: string): UseQueryResult<{ bowlers: Bowler[] }> {
  return useApiQuery(resultsApi.listBowlers, { params: { gameId } }, UNCACHED_QUERY_OPTIONS);
}

/** Throws unless the user agrees to replace a result that was saved after openedResult was read. */
async function confirmReplacement(openedResult: StoredResult, draft: ResultDraft): Promise<void> {
  const latestResult = await callApi(resultsApi.getResult, { params: { gameId: openedResult.game.id } });
  const latestDraft = createResultDraft(latestResult);
  // It equals `draft` when the response to an earlier save was lost.
  const isKnown = [createResultDraft(openedResult), draft].some((knownDraft) => isEqual(knownDraft, latestDraft));
  if (isKnown || latestResult.game.status !== 'final') return;
  await requireConfirmation({
    title: 'There is a newer result',
    message: `${formatMatchup(latestResult.game)} was saved after you opened this form. Saving replaces it with yours.`,
    confirmLabel: 'Save mine',
    cancelLabel: 'Keep editing',
  });
}

export interface ResultFormState {
  form: FormStatus;
  fields: ResultFieldsProps;
  dropsPeriodScores: boolean;
}

interface ResultFormOptions {
  /** Default: the stored result. */
  initialDraft?: ResultDraft;
  saveResult: (input: ResultInput) => Promise<void>;
}

export function useResultForm(
  storedResult: StoredResult,
  { initialDraft = createResultDraft(storedResult), saveResult }: ResultFormOptions,
): ResultFormState {
  const isStaff = isLeagueStaff(useCurrentUser(), storedResult.game.leagueId);
  // The draft is one form value, because its parts are only valid or invalid together.
  const form = useApiForm({
    schema: z.object({ draft: z.custom<ResultDraft>() }).transform(({ draft }, context) => {
      const { input } = validateResultDraft(draft, storedResult);
      if (!input) context.addIssue({ code: 'custom', path: ['draft'] });
      return input ?? z.NEVER;
    }),
    defaultValues: { draft: initialDraft },
    async onSubmit(resultInput): Promise<void> {
      // Only league staff can replace a final result.
      if (isStaff) await confirmReplacement(storedResult, draft);
      await saveResult(resultInput);
    },
  });
  const {
    field: { value: draft, onChange },
    formState,
  } = useController({ control: form.control, name: 'draft' });
  const { input, fieldErrors, dropsPeriodScores } = validateResultDraft(draft, storedResult);
  const showsErrors = formState.isSubmitted && !input;
  return {
    form: showsErrors ? { ...form, errorMessage: 'Not saved. Check the fields marked in red.' } : form,
    fields: { storedResult, draft, onChange, fieldErrors: showsErrors ? fieldErrors : {} },
    dropsPeriodScores,
  };
}
