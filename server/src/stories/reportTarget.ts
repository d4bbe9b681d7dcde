import sql from 'sql-template-tag';
import type { ReportTarget } from '../reports/ReportTarget.ts';
import { deleteStories, findStory } from './queries.ts';

export const storyReportTarget: ReportTarget = {
  kind: 'story',
  async findSnapshot({ database, clock }, storyId, reporterId) {
    const story = await findStory(database, { userId: reporterId, now: clock.now() }, storyId);
    return (
      story && {
        authorId: story.author.id,
        leagueId: story.leagueId ?? story.groupId,
        sourceName: `${story.sourceName} stories`,
        text: story.caption,
        imageUrl: story.imageUrl,
      }
    );
  },
  removeContent: ({ database }, storyId) => deleteStories(database, sql`id = ${storyId}`),
};
