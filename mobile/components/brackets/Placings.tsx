import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEntrantName, type Entrant } from '@homestand/domain/brackets/bracket';
import { PLACING_LABELS, type Placing } from '@homestand/domain/brackets/placings';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { openEntrant } from '@/services/navigation';
import { EntrantMark } from './EntrantMark';

export function ChampionCard({ champion }: { champion: Entrant | undefined }): ReactNode {
  const styles = useStyles();
  const name = champion ? getEntrantName(champion) : 'To be decided';
  const color = champion ? 'page' : 'tertiary';
  return (
    <View
      accessible
      role="group"
      aria-label={`Champion: ${name}`}
      style={[layout.center, styles.card, champion && styles.decided]}
    >
      {champion ? (
        <EntrantMark entrant={champion} size={64} />
      ) : (
        <Icon name="trophy-outline" size={40} color="tertiary" />
      )}
      <View style={layout.tightRow}>
        {champion && <Icon name="trophy" size={14} color={color} />}
        <Text variant="label" color={color}>
          {PLACING_LABELS[1]}
        </Text>
      </View>
      <Text variant={champion ? 'rowStrong' : 'body'} color={color} align="center" numberOfLines={3}>
        {name}
      </Text>
    </View>
  );
}

export function Placings({ placings }: { placings: Placing[] }): ReactNode {
  const styles = useStyles();
  if (placings.length === 0) return null;
  return (
    <View style={styles.placings}>
      <Section title="Podium">
        <SeparatedRows>
          {placings.map(({ rank, entrant }) => (
            <ListRow
              key={entrant.id}
              leading={<EntrantMark entrant={entrant} size={40} />}
              title={getEntrantName(entrant)}
              subtitle={entrant.player && entrant.team.name}
              trailing={
                <Text variant="label" color={rank === 1 ? 'gold' : 'secondary'}>
                  {PLACING_LABELS[rank]}
                </Text>
              }
              onPress={() => openEntrant(entrant)}
            />
          ))}
        </SeparatedRows>
      </Section>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: 6,
    padding: SPACING.gutter,
    paddingVertical: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  decided: { borderColor: colors.gold, backgroundColor: colors.gold },
  placings: { padding: SPACING.gutter },
}));
