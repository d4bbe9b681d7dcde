import type { ReactNode } from 'react';
import { usersApi } from '@homestand/domain/api/users';
import type { User } from '@homestand/domain/users/user';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { updateSessionUser } from '@/store/session';

export function EmailAlertsSwitch({ user }: { user: User }): ReactNode {
  const { mutate, isPending, variables } = useApiMutation(usersApi.updateCurrentUser, updateSessionUser);
  return (
    <SwitchRow
      title="Email alerts"
      subtitle="Such as when a game this week is moved or called off"
      value={isPending ? variables.body.acceptsAlertEmails === true : user.acceptsAlertEmails}
      onChange={(acceptsAlertEmails) => mutate({ body: { acceptsAlertEmails } })}
    />
  );
}
