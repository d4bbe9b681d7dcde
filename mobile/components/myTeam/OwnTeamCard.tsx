import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TeamSummary } from '@homestand/domain/teams/team';
import { Crest } from '@/components/teams/Crest';
import { Icon } from '@/components/ui/Icon';
import { TouchableCard } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { openTeam } from '@/services/navigation';

export function OwnTeamCard({ team }: { team: TeamSummary }): ReactNode {
  return (
    <TouchableCard onPress={() => openTeam(team.id)} style={[layout.row, layout.stack]}>
      <Crest owner={team} size={50} />
      <View style={layout.fill}>
        <Text variant="title" numberOfLines={2}>
          {team.name}
        </Text>
        <Text color="secondary">Games, roster and statistics</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="tertiary" />
    </TouchableCard>
  );
}
