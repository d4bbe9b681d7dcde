import type { ReactNode } from 'react';
import type { Entrant } from '@homestand/domain/brackets/bracket';
import { Crest } from '@/components/teams/Crest';
import { Avatar } from '@/components/ui/Avatar';

export function EntrantMark({ entrant: { team, player }, size }: { entrant: Entrant; size: number }): ReactNode {
  return player ? <Avatar person={player} size={size} /> : <Crest owner={team} size={size} />;
}
