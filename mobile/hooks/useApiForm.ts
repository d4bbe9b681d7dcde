import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@homestand/domain/api/errors';
import { getErrorMessage } from '@/services/errorMessages';
import { playHaptic } from '@/services/haptics';

/** What FormBody and SubmitButton need from a form. */
export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that is not shown beside a field. */
  errorMessage: string | null;
  hasUnsavedChanges: boolean;
}

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Saves, and navigates afterwards if it should. The fieldErrors of a thrown ApiError go to their fields. */
  onSubmit(values: Output): Promise<unknown>;
}

/** A react-hook-form form that validates with the endpoint's schema and keeps its input when saving fails. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>(
  options: ApiFormOptions<Input, Output>,
): UseFormReturn<Input, unknown, Output> & FormStatus {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
  });
  const { isDirty, isSubmitting } = form.formState;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A ref, because a second tap can come before the next render.
  const isSavingRef = useRef(false);

  function showError(error: unknown): void {
    playHaptic('error');
    const fieldErrors = Object.entries(error instanceof ApiError ? (error.fieldErrors ?? {}) : {}) as [
      Path<Input>,
      string,
    ][];
    for (const [name, message] of fieldErrors) form.setError(name, { message });
    if (!fieldErrors.some(([name]) => form.getValues(name) !== undefined)) setErrorMessage(getErrorMessage(error));
  }

  async function saveValues(values: Output): Promise<void> {
    await options.onSubmit(values);
    form.reset(form.getValues());
  }

  function submit(): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setErrorMessage(null);
    void form
      .handleSubmit(
        (values) => saveValues(values).catch(showError),
        () => playHaptic('error'),
      )()
      .finally(() => (isSavingRef.current = false));
  }

  return { ...form, submit, isSubmitting, errorMessage, hasUnsavedChanges: isDirty && !isSubmitting };
}
