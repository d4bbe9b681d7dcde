import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Player, TeamSummary } from '@homestand/domain/teams/team';
import { Crest } from '@/components/teams/Crest';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { openTeam } from '@/services/navigation';

export function PlayerHeader({ player, team }: { player: Player; team: TeamSummary | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={layout.center}>
      <View style={[styles.ring, team && { borderColor: team.color }]}>
        <Avatar person={player} size={128} />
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
        <Touchable aria-label={team.name} onPress={() => openTeam(team.id)} style={[layout.row, styles.team]}>
          <Crest owner={team} size={24} />
          <Text variant="row" color="secondary" style={layout.shrink}>
            {team.name}
          </Text>
          <Icon name="chevron-forward" size={16} color="tertiary" />
        </Touchable>
      ) : (
        <Text color="secondary">Not on a team</Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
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
