import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { HorizontalRow } from './HorizontalRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const DISC_SIZE = 56;

interface DiscCellProps extends Omit<TouchableProps, 'children'> {
  caption: string;
  /** Stays visible when the caption is truncated. */
  captionSuffix?: string | null;
  children: ReactNode;
}

/** One cell of a row of discs: a crest, photo or icon above a one-line caption. */
export function DiscCell({ caption, captionSuffix, children, ...props }: DiscCellProps): ReactNode {
  const textProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <Touchable style={styles.cell} {...props}>
      <View style={layout.center}>{children}</View>
      <View style={styles.caption}>
        <Text {...textProps} style={layout.shrink}>
          {caption}
        </Text>
        {Boolean(captionSuffix) && (
          <Text {...textProps} style={styles.suffix}>
            {captionSuffix}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The inverted disc of a cell that is an action. */
export function IconDisc({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={[layout.center, styles.disc, { backgroundColor: useColors().primary }]}>
      <Icon name={icon} color="page" />
    </View>
  );
}

export function DiscGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={layout.tightRow}>
      {children}
    </View>
  );
}

/** Scrolls one or more DiscGroups sideways. */
export function DiscRow({ children }: { children: ReactNode }): ReactNode {
  return <HorizontalRow contentContainerStyle={styles.row}>{children}</HorizontalRow>;
}

const styles = StyleSheet.create({
  row: { gap: SPACING.tight, paddingHorizontal: SPACING.inner },
  cell: { width: 72, gap: 6 },
  caption: { flexDirection: 'row', justifyContent: 'center', gap: 3 },
  suffix: { flexShrink: 0 },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: RADII.full },
});
