import { create } from 'zustand';
import { findMissingProfileStep, type ProfileLevel } from '@homestand/domain/users/profile';
import { useSession, useToken } from './session';

/** In every mode but "account" the sheet asks for what is missing, and then closes. */
export type AccountSheetMode = 'account' | 'signIn' | ProfileLevel;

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

export const SIGN_IN_ACTION = { label: 'Sign in', onPress: (): void => void requireSignIn() };

function hasProfile(level: ProfileLevel): boolean {
  const { user } = useSession.getState();
  return user !== null && findMissingProfileStep(user, level) === null;
}

/** Asks for sign-in, a username and, for "posting", the terms, as far as needed. Resolves to false when declined. */
export async function requireProfile(level: ProfileLevel): Promise<boolean> {
  if (hasProfile(level)) return true;
  const unsubscribe = useSession.subscribe(() => {
    if (hasProfile(level)) closeAccountSheet();
  });
  await openAccountSheet(level);
  unsubscribe();
  return hasProfile(level);
}
