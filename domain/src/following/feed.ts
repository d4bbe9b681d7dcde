import { z } from 'zod';
import { gameSchema } from '../games/game.ts';
import { teamDetailSchema } from '../teams/teamDetail.ts';
import { videoWithGameSchema } from '../videos/video.ts';

export const listedTeamSchema = teamDetailSchema.omit({ standing: true });
export type ListedTeam = z.infer<typeof listedTeamSchema>;

const feedTeamSchema = teamDetailSchema.extend({
  gameMinutes: z.number().describe("The estimated length of the league's games"),
});
export type FeedTeam = z.infer<typeof feedTeamSchema>;

export const followingFeedSchema = z.object({
  leagueIds: z.array(z.string()),
  teams: z.array(feedTeamSchema),
  games: z.array(gameSchema).describe("Each team's live games, coming games and last result, in schedule order"),
  videos: z.array(videoWithGameSchema),
});
export type FollowingFeed = z.infer<typeof followingFeedSchema>;
