import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findKeyGames } from '@homestand/domain/following/agenda';
import { Crest } from '@/components/teams/Crest';
import { Badge } from '@/components/ui/Badge';
import { DISC_SIZE, DiscCell, IconDisc } from '@/components/ui/DiscCell';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { SPACING } from '@/constants/theme';
import { useFollowingFeed } from '@/hooks/useFollowingFeed';
import { useNowMs } from '@/hooks/useNowMs';
import { useFollows } from '@/store/follows';
import { TeamPreviewSheet, type TeamPreview } from './TeamPreviewSheet';

function openFollowedTeams(): void {
  router.push('/followed-teams');
}

/** The followed teams' crests. A tap previews a team's next game and last result. */
export function FollowedTeamsRow(): ReactNode {
  const follows = useFollows((state) => state.follows);
  const { teams, games } = useFollowingFeed();
  const nowMs = useNowMs();
  const previews = follows.map(({ team }) => ({
    team: teams.find(({ id }) => id === team.id) ?? team,
    keyGames: findKeyGames(games, team.id, nowMs),
  }));
  // The copy keeps the sheet filled after an unfollow, so a second tap on the star undoes it.
  const [selectedPreview, setSelectedPreview] = useState<TeamPreview>();
  const [isOpen, setIsOpen] = useState(false);
  const isFocused = useIsFocused();
  if (isOpen && !isFocused) setIsOpen(false);

  function openPreview(preview: TeamPreview): void {
    setSelectedPreview(preview);
    setIsOpen(true);
  }

  return (
    <>
      <HorizontalRow role="group" aria-label="Followed teams" contentContainerStyle={styles.row}>
        {previews.map(({ team, keyGames }) => (
          <DiscCell
            key={team.id}
            caption={team.name}
            aria-label={keyGames.liveGame ? `${team.name}, playing now` : team.name}
            onPress={() => openPreview({ team, keyGames })}
            onLongPress={openFollowedTeams}
          >
            <Crest owner={team} size={DISC_SIZE} />
            {keyGames.liveGame && (
              <View style={styles.liveBadge}>
                <Badge color="red" label="Live" />
              </View>
            )}
          </DiscCell>
        ))}
        {follows.length > 0 ? (
          <DiscCell caption="Edit" aria-label="Edit followed teams" onPress={openFollowedTeams}>
            <IconDisc icon="pencil" />
          </DiscCell>
        ) : (
          <DiscCell caption="Follow a team" onPress={() => router.push('/find-teams')}>
            <IconDisc icon="star-outline" />
          </DiscCell>
        )}
      </HorizontalRow>
      {selectedPreview && (
        <TeamPreviewSheet
          {...(previews.find(({ team }) => team.id === selectedPreview.team.id) ?? selectedPreview)}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.tight, paddingHorizontal: SPACING.inner },
  liveBadge: { position: 'absolute', bottom: -SPACING.tight, alignSelf: 'center' },
});
