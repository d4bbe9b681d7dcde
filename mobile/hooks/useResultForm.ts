import type { UseQueryResult } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import type { FieldErrors } from '@homestand/domain/api/errors';
import { resultsApi, type StoredResult } from '@homestand/domain/api/results';
import { createResultDraft, validateResultDraft, type ResultDraft } from '@homestand/domain/results/resultDraft';
import type { ResultInput } from '@homestand/domain/results/resultInput';
import type { Bowler } from '@homestand/domain/sports/bowling/bowler';
import { UNSTORED_META } from '@/services/queryClient';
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
  // The draft is one form value, because its parts are only valid or invalid together.
  const form = useApiForm({
    schema: z.object({ draft: z.custom<ResultDraft>() }).transform(({ draft }, context) => {
      const { input } = validateResultDraft(draft, storedResult);
      if (!input) context.addIssue({ code: 'custom', path: ['draft'] });
      return input ?? z.NEVER;
    }),
    defaultValues: { draft: initialDraft },
    onSubmit: saveResult,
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
