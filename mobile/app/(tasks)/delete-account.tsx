import type { ReactNode } from 'react';
import { AccountDeletion } from '@/components/account/AccountDeletion';
import { SignedInScreen } from '@/components/account/SignedInScreen';

export default function DeleteAccountRoute(): ReactNode {
  return <SignedInScreen title="Delete account">{({ email }) => <AccountDeletion email={email} />}</SignedInScreen>;
}
