import type { ReactNode } from 'react';
import { OperatorScreen } from '@/components/account/OperatorScreen';
import { PostManager } from '@/components/posts/PostManager';

export default function PlatformPostsRoute(): ReactNode {
  return (
    <OperatorScreen title="Posts for every league">
      <PostManager league={null} />
    </OperatorScreen>
  );
}
