import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OperatorScreen } from '@/components/account/OperatorScreen';
import { PostEditor } from '@/components/posts/PostEditor';
import type { PostEditorParams } from '@/services/posts';

export default function PlatformPostEditorRoute(): ReactNode {
  const { postId, source } = useLocalSearchParams<PostEditorParams>();
  return (
    <OperatorScreen title="Post for every league">
      <PostEditor league={null} postId={postId} source={source} />
    </OperatorScreen>
  );
}
