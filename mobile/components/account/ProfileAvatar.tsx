import type { ReactNode } from 'react';
import type { Profile } from '@homestand/domain/users/profile';
import { Crest } from '@/components/teams/Crest';

/** The username's initials on a colour that stays the same for the user. */
export function ProfileAvatar({ profile: { id, username }, size }: { profile: Profile; size: number }): ReactNode {
  return <Crest owner={{ id, name: username.replaceAll('_', ' '), logoUrl: null }} size={size} />;
}
