import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/account/SignedInScreen';
import { BlockedUsers } from '@/components/safety/RestrictedUsers';

export default function BlockedUsersRoute(): ReactNode {
  return <SignedInScreen title="Blocked users">{() => <BlockedUsers />}</SignedInScreen>;
}
