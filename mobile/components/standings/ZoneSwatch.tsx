import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ZONE_COLORS } from '@homestand/domain/standings/zoneColors';
import type { Zone } from '@homestand/domain/standings/zones';
import { useColors } from '@/contexts/theme';

export function ZoneSwatch({ kind, style }: Pick<Zone, 'kind'> & Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: useColors()[ZONE_COLORS[kind]] }, style]} />;
}

const styles = StyleSheet.create({ swatch: { width: 3, minHeight: 18 } });
