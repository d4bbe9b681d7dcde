import { z } from 'zod';
import { teamSummarySchema, type TeamSummary } from '../teams/team.ts';

/** Keeps the Following request's URL under the 8 KB that proxies accept by default. */
export const MAX_FOLLOWED_TEAMS = 200;
export const FOLLOW_LIMIT_MESSAGE = `You can follow at most ${MAX_FOLLOWED_TEAMS} teams.`;

export const TEAM_ALERT_KINDS = ['reminder', 'start', 'final', 'schedule', 'video'] as const;
export const teamAlertKindSchema = z.enum(TEAM_ALERT_KINDS);
export type TeamAlertKind = z.infer<typeof teamAlertKindSchema>;

export const followSchema = z
  .object({ team: teamSummarySchema, mutedKinds: z.array(teamAlertKindSchema) })
  .meta({ id: 'Follow' });
export type Follow = z.infer<typeof followSchema>;

/** One edit of a follow list. Devices sync edits, not lists, so a stale device cannot restore an unfollowed team. */
export type FollowChange =
  | { type: 'follow'; team: TeamSummary }
  | { type: 'unfollow'; teamId: string }
  | { type: 'mute'; teamId: string; mutedKinds: TeamAlertKind[] }
  | { type: 'reorder'; teamIds: string[] };

/** Idempotent. A reorder moves the teams that it does not list to the end. */
export function applyFollowChange(follows: Follow[], change: FollowChange): Follow[] {
  switch (change.type) {
    case 'follow':
      return follows.some(({ team }) => team.id === change.team.id)
        ? follows
        : [...follows, { team: change.team, mutedKinds: [] }];
    case 'unfollow':
      return follows.filter(({ team }) => team.id !== change.teamId);
    case 'mute':
      return follows.map((follow) =>
        follow.team.id === change.teamId ? { ...follow, mutedKinds: change.mutedKinds } : follow,
      );
    case 'reorder': {
      const listedFollows = change.teamIds.flatMap((teamId) => follows.find(({ team }) => team.id === teamId) ?? []);
      return [...new Set([...listedFollows, ...follows])];
    }
  }
}

/** The changes that add a guest's follows to an account without removing any of the account's own. */
export function createMergeChanges(follows: readonly Follow[]): FollowChange[] {
  return follows.flatMap(({ team, mutedKinds }): FollowChange[] => [
    { type: 'follow', team },
    ...(mutedKinds.length > 0 ? [{ type: 'mute' as const, teamId: team.id, mutedKinds }] : []),
  ]);
}
