import { memo, type ReactNode } from 'react';
import { LeagueTabScreen } from '@/components/leagues/LeagueTabScreen';
import { ContentTab } from '@/components/posts/ContentTab';
import { PostCardSkeletons } from '@/components/posts/PostCard';

export default memo(function ContentRoute(): ReactNode {
  return (
    <LeagueTabScreen skeleton={<PostCardSkeletons />}>{(league) => <ContentTab league={league} />}</LeagueTabScreen>
  );
});
