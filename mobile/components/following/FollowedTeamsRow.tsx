import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { findKeyGames } from '@homestand/domain/following/agenda';
import { splitNameSuffix } from '@homestand/domain/teams/identity';
import { Crest } from '@/components/teams/Crest';
import { DISC_SIZE, DiscCell, DiscGroup, DiscRow, IconDisc, useDiscCellHeight } from '@/components/ui/DiscCell';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { useContentWidth } from '@/contexts/contentWidth';
import { useScreenActivity } from '@/contexts/screenActivity';
import { useColors } from '@/contexts/theme';
import { useFollowingFeed } from '@/hooks/useFollowingFeed';
import { useNowMs } from '@/hooks/useNowMs';
import { playHaptic } from '@/services/haptics';
import { useFollows } from '@/store/follows';
import { describeResult } from './describeResult';
import { reorderFollows } from './reorderFollows';
import { TeamPreviewSheet, type TeamPreview } from './TeamPreviewSheet';

const LIVE_BADGE = { label: 'Live', color: 'red' } as const;
const DRAG_DELAY_MS = 220;

function TeamCell({
  team,
  keyGames: { liveGame, lastResult },
  onPress,
}: TeamPreview & { onPress: () => void }): ReactNode {
  const colors = useColors();
  const { baseName, suffix } = splitNameSuffix(team.name);
  const badge = liveGame ? LIVE_BADGE : lastResult && describeResult(lastResult, team.id);
  return (
    <DiscCell
      caption={baseName}
      captionSuffix={suffix}
      summary={liveGame ? `${team.name}, playing now` : team.name}
      onPress={onPress}
      // A long press starts the drag, and suppresses the press that would follow the drop.
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => playHaptic('light')}
    >
      <Crest owner={team} size={DISC_SIZE} />
      {badge && (
        <View style={[styles.badge, { borderColor: colors.page, backgroundColor: colors[badge.color] }]}>
          <Text variant="label" color="page" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.badgeText}>
            {badge.label}
          </Text>
        </View>
      )}
    </DiscCell>
  );
}

/** The followed teams' crests, each with its last result. A tap previews a team; a hold drags it. `leading` shares the row. */
export function FollowedTeamsRow({ leading }: { leading?: ReactNode }): ReactNode {
  const follows = useFollows((state) => state.follows);
  const { teams, games } = useFollowingFeed();
  const nowMs = useNowMs();
  const scrollRef = useAnimatedRef<ScrollView>();
  const cellHeight = useDiscCellHeight();
  const [rowWidth, setRowWidth] = useState(0);
  const canScroll = rowWidth > useContentWidth();
  const isActive = useScreenActivity() === 'active';
  const previews = follows.map(({ team }) => ({
    team: teams.find(({ id }) => id === team.id) ?? team,
    keyGames: findKeyGames(games, team.id, nowMs),
  }));
  // The copy keeps the sheet filled after an unfollow, so a second tap on the star undoes it.
  const [selectedPreview, setSelectedPreview] = useState<TeamPreview>();
  const [isOpen, setIsOpen] = useState(false);

  function openPreview(preview: TeamPreview): void {
    setSelectedPreview(preview);
    setIsOpen(true);
  }

  return (
    <>
      <DiscRow ref={scrollRef} onContentSizeChange={setRowWidth}>
        {leading}
        <DiscGroup label="Followed teams">
          {previews.length > 0 && (
            <Sortable.Grid
              rows={1}
              rowHeight={cellHeight}
              data={previews}
              keyExtractor={({ team }) => team.id}
              renderItem={({ item }) => <TeamCell {...item} onPress={() => openPreview(item)} />}
              dragActivationDelay={DRAG_DELAY_MS}
              activeItemScale={1.08}
              overDrag="horizontal"
              itemEntering={null}
              itemExiting={null}
              scrollableRef={scrollRef}
              // While enabled, it runs a callback on every frame, even without a drag.
              autoScrollEnabled={canScroll && isActive}
              autoScrollDirection="horizontal"
              onDragEnd={({ data, fromIndex, toIndex }) => {
                if (fromIndex !== toIndex) reorderFollows(data.map(({ team }) => team.id));
              }}
            />
          )}
          {follows.length > 0 ? (
            <DiscCell caption="Edit" aria-label="Edit followed teams" onPress={() => router.push('/followed-teams')}>
              <IconDisc icon="pencil" />
            </DiscCell>
          ) : (
            <DiscCell caption="Follow" onPress={() => router.push('/find-teams')}>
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
  badge: { position: 'absolute', bottom: -7, paddingHorizontal: 5, borderWidth: 1.5, borderRadius: RADII.full },
  badgeText: { letterSpacing: 0 },
});
