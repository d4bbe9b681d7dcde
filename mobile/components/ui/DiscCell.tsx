import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { HorizontalRow } from './HorizontalRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const DISC_SIZE = 48;
export const DISC_CELL_WIDTH = 72;
const CAPTION_GAP = 6;
const CAPTION_HEIGHT = 16;
const MAX_CAPTION_SCALE = 1.3;

export function useDiscCellHeight(): number {
  const { fontScale } = useWindowDimensions();
  return DISC_SIZE + CAPTION_GAP + Math.ceil(CAPTION_HEIGHT * Math.min(fontScale, MAX_CAPTION_SCALE));
}

interface DiscCellProps extends Omit<TouchableProps, 'children'> {
  caption: string;
  /** Stays visible when the caption is truncated. */
  captionSuffix?: string | null;
  children: ReactNode;
}

/** One cell of a row of discs: a crest, photo or icon above a one-line caption. */
export function DiscCell({ caption, captionSuffix, children, ...props }: DiscCellProps): ReactNode {
  const textProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: MAX_CAPTION_SCALE } as const;
  return (
    <Touchable style={styles.cell} {...props}>
      <View style={layout.center}>{children}</View>
      <View style={[styles.caption, Boolean(captionSuffix) && styles.suffixedCaption]}>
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

/** The disc of a cell that is an action. */
export function IconDisc({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={[layout.center, styles.disc, { backgroundColor: useColors().card }]}>
      <Icon name={icon} size={22} />
    </View>
  );
}

export function DiscGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

/** Scrolls one or more DiscGroups sideways. */
export function DiscRow(props: ComponentProps<typeof HorizontalRow>): ReactNode {
  return <HorizontalRow contentContainerStyle={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { gap: 0, alignItems: 'flex-start', paddingHorizontal: 0 },
  group: { flexDirection: 'row', paddingTop: 2 },
  cell: { width: DISC_CELL_WIDTH, gap: CAPTION_GAP, paddingHorizontal: SPACING.tight },
  caption: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  // Keeps the suffix closer to its own caption than to the next cell's.
  suffixedCaption: { marginHorizontal: SPACING.tight },
  suffix: { flexShrink: 0 },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: RADII.full },
});
