import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { PostEditor } from '@/components/posts/PostEditor';
import type { PostEditorParams } from '@/services/posts';

export default function LeaguePostEditorRoute(): ReactNode {
  const { postId, source } = useLocalSearchParams<PostEditorParams>();
  return (
    <LeagueStaffScreen title={postId ? 'Edit post' : 'New post'}>
      {(league) => <PostEditor league={league} postId={postId} source={source} />}
    </LeagueStaffScreen>
  );
}
