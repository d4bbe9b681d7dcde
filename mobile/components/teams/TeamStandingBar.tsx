import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatOrdinal } from '@homestand/domain/common/text';
import type { TeamStanding } from '@homestand/domain/standings/standings';
import { FormBadges } from '@/components/standings/FormBadges';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

function Figure({ value, label }: { value: string | number; label: string }): ReactNode {
  return (
    <View accessible style={useStyles().figure}>
      <Text variant="rowStrong" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

/** Position, points, record and form on one line. Before the first result a position means nothing, so it is hidden. */
export function TeamStandingBar({ standing }: { standing: TeamStanding | null }): ReactNode {
  const styles = useStyles();
  if (!standing || standing.gamesPlayed === 0) return null;
  const { rank, teamCount, points, record, form } = standing;
  return (
    <View style={[layout.row, styles.bar]}>
      <Figure value={formatOrdinal(rank)} label={`of ${teamCount}`} />
      {points !== undefined && <Figure value={points} label={points === 1 ? 'pt' : 'pts'} />}
      <Figure value={record} label="record" />
      <FormBadges form={form} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.inner,
    backgroundColor: colors.card,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.tight },
}));
