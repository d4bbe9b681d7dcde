import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Figure } from '@homestand/domain/statistics/statTable';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Card } from '@/components/ui/Surfaces';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';

export const FIGURES_PER_ROW = 3;

export function FigureCard({ figures }: { figures: readonly Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {figures.map(({ key, label, text }, index) => (
        <View key={key} accessible role="group" aria-label={`${label} ${text}`} style={styles.figure}>
          {index % FIGURES_PER_ROW > 0 && <View style={styles.rule} />}
          <Text variant="title" align="center">
            {text}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function FigureRows({ figures }: { figures: readonly Figure[] }): ReactNode {
  const styles = useStyles();
  if (figures.length === 0) return null;
  return (
    <SeparatedRows>
      {figures.map(({ key, label, text }) => (
        <View key={key} accessible role="group" aria-label={`${label} ${text}`} style={[layout.row, styles.row]}>
          <Text color="secondary" style={layout.fill}>
            {label}
          </Text>
          <Text variant="rowStrong">{text}</Text>
        </View>
      ))}
    </SeparatedRows>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingVertical: SPACING.inner },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.gutter,
    paddingHorizontal: 0,
  },
  figure: { width: '33.3%', paddingHorizontal: SPACING.tight },
  rule: { position: 'absolute', left: 0, top: 6, width: 1, height: 32, backgroundColor: colors.separator },
}));
