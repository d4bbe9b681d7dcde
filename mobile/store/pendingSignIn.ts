import { createPersistedStore } from './createPersistedStore';

const NO_PENDING_SIGN_IN = { email: '', expiresAtMs: 0 };

/** The last code requested. Persisted, because the system may end the app while the user reads the email. */
export const usePendingSignIn = createPersistedStore(NO_PENDING_SIGN_IN, { name: 'pendingSignIn', version: 1 });

export function savePendingSignIn(email: string, { expiresInSeconds }: { expiresInSeconds: number }): void {
  usePendingSignIn.setState({ email, expiresAtMs: Date.now() + expiresInSeconds * 1000 });
}

export function clearPendingSignIn(): void {
  usePendingSignIn.setState(NO_PENDING_SIGN_IN);
}

export function getSignInStep(): { email: string; isCodeSent: boolean } {
  const { email, expiresAtMs } = usePendingSignIn.getState();
  return { email, isCodeSent: Date.now() < expiresAtMs };
}
