import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listStandingFigures } from '@homestand/domain/standings/labels';
import type { TeamStanding } from '@homestand/domain/standings/standings';
import { FormBadges } from '@/components/standings/FormBadges';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

function Figure({ value, label }: { value: string; label: string }): ReactNode {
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
  return (
    <View style={[layout.row, styles.bar]}>
      {listStandingFigures(standing).map(({ text, label }) => (
        <Figure key={label} value={text} label={label} />
      ))}
      <FormBadges form={standing.form} />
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
