import { useState } from 'react';
import type { TeamSummary } from '@homestand/domain/teams/team';
import { useFollows } from '@/store/follows';

/** The followed teams. One that is unfollowed keeps its row while the list is mounted, so its star can undo it. */
export function useFollowedTeamRows(): TeamSummary[] {
  const follows = useFollows((state) => state.follows);
  const [previous, setPrevious] = useState({ follows, teams: follows.map(({ team }) => team) });
  if (previous.follows === follows) return previous.teams;
  const teams = follows.map(({ team }) => team);
  for (const [index, team] of previous.teams.entries()) {
    if (!teams.some(({ id }) => id === team.id)) teams.splice(index, 0, team);
  }
  setPrevious({ follows, teams });
  return teams;
}
