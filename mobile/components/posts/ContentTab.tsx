import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { isLeagueStaff } from '@homestand/domain/users/user';
import { LeagueTitle } from '@/components/leagues/LeagueTitle';
import { SponsorBanner } from '@/components/sponsors/SponsorBanner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/constants/theme';
import { openPostEditor } from '@/services/posts';
import { useCurrentUser } from '@/store/session';
import { PostFeed } from './PostFeed';

export function ContentTab({ league }: { league: LeagueDetail }): ReactNode {
  const isStaff = isLeagueStaff(useCurrentUser(), league.id);
  const header = (
    <View style={layout.tightStack}>
      <LeagueTitle league={league} />
      <View style={layout.stack}>
        <SponsorBanner sponsors={league.sponsors} placement="content" />
        {isStaff && (
          <Button
            variant="outlined"
            icon="create-outline"
            label="Write a post"
            onPress={() => openPostEditor(league.id)}
          />
        )}
      </View>
    </View>
  );
  return <PostFeed league={league} header={header} />;
}
