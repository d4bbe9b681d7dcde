import type { ReactNode } from 'react';
import { EmailAlertsSwitch } from '@/components/alerts/EmailAlertsSwitch';
import { Field } from '@/components/forms/Field';
import { navigateFromAccountSheet } from '@/services/navigation';
import { useCurrentUser } from '@/store/session';
import { FollowedTeamList } from './FollowedTeamList';

/** The account sheet's followed teams and alert settings. */
export function FollowSettings(): ReactNode {
  const user = useCurrentUser();
  return (
    <>
      <Field label="Followed teams">
        <FollowedTeamList onNavigate={navigateFromAccountSheet} />
      </Field>
      {user && <EmailAlertsSwitch user={user} />}
    </>
  );
}
