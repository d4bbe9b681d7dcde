import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findKeyGames } from '@homestand/domain/following/agenda';
import { splitNameSuffix } from '@homestand/domain/teams/identity';
import { Crest } from '@/components/teams/Crest';
import { Badge } from '@/components/ui/Badge';
import { DISC_SIZE, DiscCell, DiscGroup, DiscRow, IconDisc } from '@/components/ui/DiscCell';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useFollowingFeed } from '@/hooks/useFollowingFeed';
import { useNowMs } from '@/hooks/useNowMs';
import { useFollows } from '@/store/follows';
import { describeResult } from './describeResult';
import { TeamPreviewSheet, type TeamPreview } from './TeamPreviewSheet';

const LIVE_BADGE = { label: 'Live', color: 'red' } as const;

function openFollowedTeams(): void {
  router.push('/followed-teams');
}

function TeamCell({
  team,
  keyGames: { liveGame, lastResult },
  onPress,
}: TeamPreview & { onPress: () => void }): ReactNode {
  const { page } = useColors();
  const { baseName, suffix } = splitNameSuffix(team.name);
  const badge = liveGame ? LIVE_BADGE : lastResult && describeResult(lastResult, team.id);
  return (
    <DiscCell
      caption={baseName}
      captionSuffix={suffix}
      aria-label={liveGame ? `${team.name}, playing now` : team.name}
      onPress={onPress}
      onLongPress={openFollowedTeams}
    >
      <Crest owner={team} size={DISC_SIZE} />
      {badge && (
        <View style={[styles.badge, { borderColor: page }]}>
          <Badge {...badge} />
        </View>
      )}
    </DiscCell>
  );
}

/** The followed teams' crests, each with its last result. A tap previews the team's games. `leading` shares the row. */
export function FollowedTeamsRow({ leading }: { leading?: ReactNode }): ReactNode {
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
      <DiscRow>
        {leading}
        <DiscGroup label="Followed teams">
          {previews.map((preview) => (
            <TeamCell key={preview.team.id} {...preview} onPress={() => openPreview(preview)} />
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
        </DiscGroup>
      </DiscRow>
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
  badge: { position: 'absolute', bottom: -SPACING.inner, borderWidth: 2, borderRadius: RADII.badge + 2 },
});
