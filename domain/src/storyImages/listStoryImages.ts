import { isGameDetail } from '../games/gameDetail.ts';
import type { ShareSubject } from '../links/sharedLink.ts';
import { buildGameImage } from './gameImage.ts';
import type { StoryImage } from './storyImage.ts';
import { buildLeadersImage, buildMedalsImage, buildStandingsImage } from './tableImages.ts';

export type StorySubject = Extract<ShareSubject, { type: 'game' | 'standings' | 'medals' | 'leaders' }>;

export function isStorySubject(subject: ShareSubject): subject is StorySubject {
  return ['game', 'standings', 'medals', 'leaders'].includes(subject.type);
}

/** Empty for a table without rows, and for a game whose detail, which has the sponsors, has not loaded. */
export function listStoryImages(subject: StorySubject): StoryImage[] {
  switch (subject.type) {
    case 'game':
      return isGameDetail(subject.game) ? [buildGameImage(subject.game)] : [];
    case 'standings':
      return subject.division.rows.length > 0 ? [buildStandingsImage(subject.league, subject.division)] : [];
    case 'medals':
      return subject.table.rows.length > 0 ? [buildMedalsImage(subject.league, subject.table)] : [];
    case 'leaders':
      return subject.tables
        .filter(({ rows }) => rows.length > 0)
        .map((table) => buildLeadersImage(subject.league, subject.location, table));
  }
}
