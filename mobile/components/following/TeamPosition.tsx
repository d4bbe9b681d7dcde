import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatOrdinal, joinDetails } from '@homestand/domain/common/text';
import { listMedalFigures } from '@homestand/domain/standings/labels';
import type { TeamStanding } from '@homestand/domain/standings/standings';
import { FormBadges } from '@/components/standings/FormBadges';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';

export function TeamPosition({ standing }: { standing: TeamStanding }): ReactNode {
  const { rank, teamCount, divisionName, record, points, form } = standing;
  const medalTexts = listMedalFigures(standing).map(({ text, label }) => `${text} ${label}`);
  return (
    <AdaptiveRow>
      <View style={[layout.row, layout.grow]}>
        {teamCount > 1 && <Text variant="title">{formatOrdinal(rank)}</Text>}
        <View style={layout.shrink}>
          <Text variant="caption" numberOfLines={1}>
            {teamCount > 1 ? `of ${teamCount} in ${divisionName}` : divisionName}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(standing.medals ? medalTexts : [record, points !== undefined && formatCount(points, 'pt')])}
          </Text>
        </View>
      </View>{' '}
      <FormBadges form={form} />
    </AdaptiveRow>
  );
}
