import { useState, type ReactNode } from 'react';
import type { User } from '@homestand/domain/users/user';
import { requireSignIn } from '@/store/accountSheet';
import { useCurrentUser } from '@/store/session';
import { EmptyState } from './EmptyState';

interface AccessBoundaryProps {
  isAllowed: (user: User | null) => boolean;
  /** Says who may use the screen. */
  message: string;
  children: ReactNode;
}

export function AccessBoundary({ isAllowed, message, children }: AccessBoundaryProps): ReactNode {
  const user = useCurrentUser();
  // Access is kept while user is null, so that an expired session does not unmount a half-filled form.
  const [hasAccess, setHasAccess] = useState(false);
  if (user !== null && isAllowed(user) !== hasAccess) setHasAccess(!hasAccess);
  if (hasAccess) return children;
  const action = user ? undefined : { label: 'Sign in', onPress: () => void requireSignIn() };
  return <EmptyState icon="lock-closed-outline" title="No access" message={message} action={action} />;
}
