import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const useConfirmation = create<{ pending: (Confirmation & { resolve(isConfirmed: boolean): void }) | null }>(
  () => ({ pending: null }),
);

/** Shows the confirmation dialog and resolves to the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmation.getState().pending?.resolve(false);
  return new Promise((resolvePromise) => {
    function resolve(isConfirmed: boolean): void {
      useConfirmation.setState({ pending: null });
      resolvePromise(isConfirmed);
    }
    useConfirmation.setState({ pending: { ...confirmation, resolve } });
  });
}
