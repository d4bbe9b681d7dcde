import type { ReactNode } from 'react';
import type { User } from '@homestand/domain/users/user';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { AccessBoundary } from '@/components/ui/AccessBoundary';
import { useCurrentUser } from '@/store/session';

/** The frame of a route about the signed-in user's own account. */
export function SignedInScreen({ title, children }: { title: string; children: (user: User) => ReactNode }): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen header={<Header title={title} />}>
      <AccessBoundary key={user?.id} isAllowed={Boolean} message="Sign in to manage your account.">
        {user && children(user)}
      </AccessBoundary>
    </Screen>
  );
}
