import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Player, TeamSummary } from '@homestand/domain/teams/team';
import { Crest } from '@/components/teams/Crest';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useContentWidth } from '@/contexts/contentWidth';
import { createStyleHook } from '@/contexts/theme';
import { openTeam } from '@/services/navigation';

const PHOTO_SIZE = 128;

export function PlayerHeaderSkeleton(): ReactNode {
  const cardWidth = useContentWidth() - 2 * SPACING.gutter;
  return (
    <SkeletonGroup count={1}>
      <View style={[layout.center, layout.sections, useStyles().skeleton]}>
        <SkeletonBlock width={PHOTO_SIZE} height={PHOTO_SIZE} radius={RADII.full} />
        <SkeletonBlock width={200} height={24} />
        <SkeletonBlock width={130} />
        <SkeletonBlock width={cardWidth} height={68} radius={RADII.card} />
      </View>
    </SkeletonGroup>
  );
}

interface PlayerHeaderProps {
  player: Player;
  team: TeamSummary | null;
  isPickup?: boolean;
}

export function PlayerHeader({ player, team, isPickup }: PlayerHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={layout.center}>
      <View style={[styles.ring, team && { borderColor: team.color }]}>
        <Avatar person={player} size={PHOTO_SIZE} />
      </View>
      {player.number !== null && (
        <View style={styles.numberBadge}>
          <Text variant="bodyStrong" color="page">
            #{player.number}
          </Text>
        </View>
      )}
      <Text role="heading" variant="largeTitle" align="center" style={styles.name}>
        {player.name}
      </Text>
      {team ? (
        <Touchable summary={team.name} onPress={() => openTeam(team.id)} style={[layout.row, styles.team]}>
          <Crest owner={team} size={24} />
          <Text variant="row" color="secondary" style={layout.shrink}>
            {team.name}
          </Text>
          <Icon name="chevron-forward" size={16} color="tertiary" />
        </Touchable>
      ) : (
        <Text color="secondary">{isPickup ? 'Pickup player' : 'Not on a roster'}</Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  skeleton: { paddingTop: SPACING.section },
  ring: { padding: SPACING.tight, borderWidth: 2, borderColor: colors.primary, borderRadius: RADII.full },
  numberBadge: {
    marginTop: -SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    backgroundColor: colors.primary,
  },
  name: { maxWidth: '100%', marginTop: SPACING.inner, letterSpacing: 4 },
  team: { minHeight: TOUCH_TARGET, maxWidth: '100%' },
}));
