import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/services/navigation';
import { showErrorToast } from '@/services/toasts';
import { requestConfirmation, type Confirmation } from '@/store/confirmation';
import { FormBody } from './FormBody';

interface Removal {
  label: string;
  confirmation: Pick<Confirmation, 'title' | 'message' | 'confirmLabel'>;
  sendRequest: () => Promise<unknown>;
  /** Default: closes the screen. */
  onRemoved?: () => void;
}

/** A FormBody that ends with a confirmed delete button. Omit `removal` for an item that is not saved yet. */
export function RemovableFormBody({
  removal,
  form,
  submitLabel,
  children,
}: ComponentProps<typeof FormBody> & { removal: Removal | undefined }): ReactNode {
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: ({ sendRequest }: Removal) => sendRequest(),
    onSuccess: (_response, { onRemoved = navigateBack }) => onRemoved(),
    onError: (error) => showErrorToast(error),
  });

  async function confirmRemoval(pendingRemoval: Removal): Promise<void> {
    if (await requestConfirmation({ ...pendingRemoval.confirmation, isDestructive: true })) mutate(pendingRemoval);
  }

  return (
    <FormBody
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isPending && !isSuccess }}
      submitLabel={submitLabel}
    >
      {children}
      {removal && (
        <Button
          variant="destructiveText"
          label={removal.label}
          isLoading={isPending}
          onPress={() => void confirmRemoval(removal)}
        />
      )}
    </FormBody>
  );
}
