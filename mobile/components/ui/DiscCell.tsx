import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const DISC_SIZE = 56;

/** One cell of a row of discs: a crest, photo or icon above a one-line caption. */
export function DiscCell({
  caption,
  children,
  ...props
}: Omit<TouchableProps, 'children'> & { caption: string; children: ReactNode }): ReactNode {
  return (
    <Touchable style={styles.cell} {...props}>
      <View>{children}</View>
      <Text variant="caption" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.caption}>
        {caption}
      </Text>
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

const styles = StyleSheet.create({
  cell: { width: 72, alignItems: 'center', gap: SPACING.tight },
  caption: { alignSelf: 'stretch' },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: RADII.full },
});
