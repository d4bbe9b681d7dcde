import { create } from 'zustand';
import { useToken } from './session';

/** In "signIn" mode the sheet closes as soon as the user is signed in. */
export type AccountSheetMode = 'account' | 'signIn';

export const useAccountSheet = create<{ isOpen: boolean; mode: AccountSheetMode }>(() => ({
  isOpen: false,
  mode: 'account',
}));

export function closeAccountSheet(): void {
  useAccountSheet.setState({ isOpen: false });
}

/** Resolves when the sheet closes. */
export function openAccountSheet(mode: AccountSheetMode): Promise<void> {
  useAccountSheet.setState({ isOpen: true, mode });
  return new Promise((resolve) => {
    const unsubscribe = useAccountSheet.subscribe(({ isOpen }) => {
      if (isOpen) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Asks a guest to sign in over the current screen. Resolves to false when they decline. */
export async function requireSignIn(): Promise<boolean> {
  if (useToken.getState().token === null) await openAccountSheet('signIn');
  return useToken.getState().token !== null;
}
