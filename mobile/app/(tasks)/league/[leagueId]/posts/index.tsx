import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { PostManager } from '@/components/posts/PostManager';

export default function LeaguePostsRoute(): ReactNode {
  return <LeagueStaffScreen title="News">{(league) => <PostManager league={league} />}</LeagueStaffScreen>;
}
