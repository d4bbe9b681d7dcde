import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Venue } from '@homestand/domain/leagues/league';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout, SPACING } from '@/constants/theme';
import { useNameLineCount } from '@/contexts/fontScale';

/** The venue's name with its note beneath, as cards show it. */
export function VenueLine({ venue }: { venue: Venue }): ReactNode {
  const lineCount = useNameLineCount();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="location-outline" size={14} color="secondary" />
      </View>
      <View style={layout.shrink}>
        <Text variant="caption" color="secondary" numberOfLines={lineCount / 2}>
          {venue.name}
        </Text>
        {venue.note !== '' && (
          <Text variant="caption" color="tertiary" numberOfLines={lineCount}>
            {venue.note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: SPACING.inner },
  icon: { width: 24, alignItems: 'center', paddingTop: 1 },
});
