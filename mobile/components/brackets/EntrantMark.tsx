import type { ReactNode } from 'react';
import { getEntrantCrest, type EntrantIdentity } from '@homestand/domain/brackets/bracket';
import { Crest } from '@/components/teams/Crest';
import { Avatar } from '@/components/ui/Avatar';

/** A team's crest, or a competitor's photo or initials. */
export function EntrantMark({ entrant, size }: { entrant: EntrantIdentity; size: number }): ReactNode {
  const { player } = entrant;
  return player?.photoUrl ? (
    <Avatar person={player} size={size} />
  ) : (
    <Crest owner={getEntrantCrest(entrant)} size={size} />
  );
}
