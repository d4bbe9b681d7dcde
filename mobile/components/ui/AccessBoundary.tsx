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
  // Access is remembered, so that a session that expires does not unmount a half-filled form.
  const [hasAccess, setHasAccess] = useState(false);
  if (!hasAccess && isAllowed(user)) setHasAccess(true);
  if (hasAccess) return children;
  const action = user ? undefined : { label: 'Sign in', onPress: () => void requireSignIn() };
  return <EmptyState icon="lock-closed-outline" title="No access" message={message} action={action} />;
}
