import type { ReactNode } from 'react';
import { safetyApi } from '@homestand/domain/api/safety';
import type { Profile } from '@homestand/domain/users/profile';
import { ProfileList } from '@/components/account/ProfileList';
import { Button } from '@/components/ui/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useBlockedUsers, useSuspendedUsers } from '@/hooks/useProfileLists';

interface LiftButtonProps {
  endpoint: typeof safetyApi.unblockUser | typeof safetyApi.liftSuspension;
  label: string;
  profile: Profile;
}

function LiftButton({ endpoint, label, profile }: LiftButtonProps): ReactNode {
  const { mutate, isPending } = useApiMutation(endpoint);
  return (
    <Button
      variant="text"
      label={label}
      aria-label={`${label}, @${profile.username}`}
      isLoading={isPending}
      onPress={() => mutate({ params: { userId: profile.id } })}
    />
  );
}

export function BlockedUsers(): ReactNode {
  return (
    <ProfileList
      query={useBlockedUsers()}
      getRowProps={(profile) => ({
        control: <LiftButton endpoint={safetyApi.unblockUser} label="Unblock" profile={profile} />,
      })}
      emptyState={{
        icon: 'ban-outline',
        title: 'Nobody is blocked',
        message: 'To block someone, press and hold one of their messages.',
      }}
    />
  );
}

export function SuspendedUsers(): ReactNode {
  return (
    <ProfileList
      query={useSuspendedUsers()}
      getRowProps={(profile) => ({
        control: <LiftButton endpoint={safetyApi.liftSuspension} label="Lift suspension" profile={profile} />,
      })}
      emptyState={{
        icon: 'shield-checkmark-outline',
        title: 'Nobody is suspended',
        message: 'Accounts that you suspend from a report are listed here.',
      }}
    />
  );
}
