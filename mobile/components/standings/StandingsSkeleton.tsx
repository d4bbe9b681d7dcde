import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { Panel } from '@/components/ui/Surfaces';
import { layout, RADII, SPACING } from '@/constants/theme';

export function StandingsSkeleton(): ReactNode {
  return (
    <Panel style={styles.panel}>
      <SkeletonGroup count={8}>
        <View style={[layout.row, styles.row]}>
          <SkeletonBlock width={12} />
          <SkeletonBlock width={28} height={28} radius={RADII.full} />
          <View style={layout.fill}>
            <SkeletonBlock width={90} />
          </View>
          <SkeletonBlock width={100} />
        </View>
      </SkeletonGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.gutter }, row: { height: 46 } });
