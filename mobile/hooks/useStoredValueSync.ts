import { notifyManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { mergeValues } from '@/services/mergeValues';
import { refetchVisibleQueries } from '@/services/mutations';
import { requestConfirmation } from '@/store/confirmation';

const RESET_OPTIONS = { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true };

const MERGE_CONFIRMATION = {
  title: 'There is a newer edit',
  message: 'The form now shows it together with your changes.',
  confirmLabel: 'Save both',
  cancelLabel: 'Keep editing',
};

const CONFLICT_CONFIRMATION = {
  ...MERGE_CONFIRMATION,
  message: 'It changed some of the same details as you did. Saving replaces those with yours.',
  confirmLabel: 'Save mine',
  isDestructive: true,
};

/**
 * Merges each change of storedValues into the fields that the user has not changed. Returns the function that fetches
 * the newest values before a save, and resolves to false if the user then decides against saving.
 */
export function useStoredValueSync<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  storedValues: DefaultValues<Values> | undefined,
): () => Promise<boolean> {
  const { defaultValues, isSubmitting } = form.formState;
  const stateRef = useRef({ storedValues, hasConflict: false, hasUnseenChange: false });
  const [afterRender, setAfterRender] = useState<() => void>();

  useEffect(() => {
    const state = stateRef.current;
    // A reset would end the submitting state early.
    if (!storedValues || isSubmitting || isEqual(storedValues, state.storedValues)) return;
    const local = form.getValues();
    const versions = { base: defaultValues as Values, local, remote: storedValues as Values };
    const mergedValues = mergeValues(versions, () => (state.hasConflict = true));
    state.storedValues = storedValues;
    state.hasUnseenChange ||= !isEqual(mergedValues, local);
    form.resetDefaultValues(storedValues);
    form.reset(mergedValues, RESET_OPTIONS);
  });
  useEffect(() => afterRender?.(), [afterRender]);

  return async () => {
    const state = stateRef.current;
    state.hasUnseenChange = false;
    await refetchVisibleQueries();
    // Resolves once the responses have been rendered and merged.
    await new Promise<void>((resolve) => notifyManager.schedule(() => setAfterRender(() => resolve)));
    if (!state.hasConflict) return !state.hasUnseenChange || requestConfirmation(MERGE_CONFIRMATION);
    state.hasConflict = !(await requestConfirmation(CONFLICT_CONFIRMATION));
    return !state.hasConflict;
  };
}
