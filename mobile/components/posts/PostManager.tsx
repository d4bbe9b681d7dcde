import type { ReactNode } from 'react';
import { postsApi } from '@homestand/domain/api/posts';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { Footer } from '@/components/forms/FormBody';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApiMutation } from '@/hooks/useApiMutation';
import { openPostEditor } from '@/services/posts';
import { PostFeed } from './PostFeed';

function OwnContentSwitch({ league }: { league: LeagueDetail }): ReactNode {
  const { mutate, variables, isError } = useApiMutation(postsApi.setContentSettings);
  return (
    <SwitchRow
      title="Only our own posts"
      subtitle="Leaves Homestand's announcements out of your Content tab."
      value={variables && !isError ? variables.body.ownContentOnly : league.ownContentOnly}
      onChange={(ownContentOnly) => mutate({ params: { leagueId: league.id }, body: { ownContentOnly } })}
    />
  );
}

/** A null league manages the platform-wide posts. */
export function PostManager({ league }: { league: LeagueDetail | null }): ReactNode {
  const header = league ? (
    <OwnContentSwitch league={league} />
  ) : (
    <Notice message="These appear in every league's Content tab, unless it shows only its own posts." />
  );
  return (
    <>
      <PostFeed league={league} header={header} />
      <Footer>
        <Button icon="create-outline" label="Write a post" onPress={() => openPostEditor(league?.id ?? null)} />
      </Footer>
    </>
  );
}
