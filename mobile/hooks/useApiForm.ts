import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import type { z } from 'zod';
import { ApiError } from '@homestand/domain/api/errors';
import { getErrorMessage } from '@/services/errorMessages';
import { playHaptic } from '@/services/haptics';
import { useDirtyFormRegistration } from '@/store/dirtyForms';
import { useStoredValueSync } from './useStoredValueSync';

/** What FormBody and SubmitButton need from a form. */
export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that is not shown beside a field. */
  errorMessage: string | null;
  /** The first field error that remains from a submit. */
  fieldErrorMessage: string | undefined;
  hasUnsavedChanges: boolean;
}

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** True when defaultValues are the stored values that saving replaces. The form then follows their changes. */
  isEditing?: boolean;
  /** Saves, and navigates afterwards if it should. The fieldErrors of a thrown ApiError go to their fields. */
  onSubmit(values: Output): Promise<unknown>;
}

/** `errors` is nested like the form's values. */
function findErrorMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}

/** A react-hook-form form that validates with the endpoint's schema and keeps its input when saving fails. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>(
  options: ApiFormOptions<Input, Output>,
): UseFormReturn<Input, unknown, Output> & FormStatus {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const syncStoredValues = useStoredValueSync(form, options.isEditing ? options.defaultValues : undefined);
  const [isSyncing, setIsSyncing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A ref, because a second tap can come before the next render.
  const isSavingRef = useRef(false);
  useDirtyFormRegistration(isDirty);

  function showError(error: unknown): void {
    playHaptic('error');
    const fieldErrors = Object.entries(error instanceof ApiError ? (error.fieldErrors ?? {}) : {}) as [
      Path<Input>,
      string,
    ][];
    for (const [name, message] of fieldErrors) form.setError(name, { message });
    if (!fieldErrors.some(([name]) => form.getValues(name) !== undefined)) setErrorMessage(getErrorMessage(error));
  }

  // The latest onSubmit, because it can compare the values with data that the sync has just replaced.
  const saveValues = useLatestCallback(async (values: Output): Promise<void> => {
    await options.onSubmit(values);
    form.reset(form.getValues());
  });

  async function syncAndSave(): Promise<void> {
    if (options.isEditing && (await form.trigger())) {
      setIsSyncing(true);
      if (!(await syncStoredValues().finally(() => setIsSyncing(false)))) return;
    }
    await form.handleSubmit(
      (values) => saveValues(values).catch(showError),
      () => playHaptic('error'),
    )();
  }

  function submit(): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setErrorMessage(null);
    void syncAndSave()
      .catch(showError)
      .finally(() => (isSavingRef.current = false));
  }

  return {
    ...form,
    submit,
    isSubmitting: isSyncing || isSubmitting,
    errorMessage,
    fieldErrorMessage: isSubmitted ? findErrorMessage(errors) : undefined,
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
