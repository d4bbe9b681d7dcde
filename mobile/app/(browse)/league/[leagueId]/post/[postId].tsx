import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostReader } from '@/components/posts/PostReader';

export default function PostRoute(): ReactNode {
  const { leagueId, postId } = useLocalSearchParams<{ leagueId: string; postId: string }>();
  return <PostReader leagueId={leagueId} postId={postId} />;
}
