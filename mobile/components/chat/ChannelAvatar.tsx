import type { ReactNode } from 'react';
import type { Channel } from '@homestand/domain/chat/channel';
import { ProfileAvatar } from '@/components/account/ProfileAvatar';
import { Crest } from '@/components/teams/Crest';

export function ChannelAvatar({ channel, size }: { channel: Channel; size: number }): ReactNode {
  if (channel.peer) return <ProfileAvatar profile={channel.peer} size={size} />;
  return <Crest owner={{ ...channel, color: channel.color ?? undefined }} size={size} />;
}
