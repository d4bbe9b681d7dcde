import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACING, type ColorRole } from '@/constants/theme';
import { useIsLargeText, useNameLineCount } from '@/contexts/fontScale';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string | ReactElement;
  subtitle?: string | null;
  color?: ColorRole;
  icon?: IconName;
  /** A crest or photo in place of the icon. */
  leading?: ReactNode;
  /** Part of the row's tap target. Default: a chevron when the row has onPress and no control. */
  trailing?: ReactNode;
  /** A button or switch beside the row's tap target. */
  control?: ReactNode;
  /** Moves `control` below the row under large text. */
  isControlWide?: boolean;
}

export function ListRow({
  title,
  subtitle,
  color,
  icon,
  leading,
  trailing,
  control,
  isControlWide,
  ...touchProps
}: ListRowProps): ReactNode {
  const titleLineCount = useNameLineCount();
  const isStacked = useIsLargeText() && isControlWide;
  const Container = touchProps.onPress ? Touchable : View;
  const hasChevron = trailing === undefined && !control && touchProps.onPress;
  return (
    <View style={[layout.tightRow, isStacked && styles.stackedRow]}>
      <Container style={[layout.row, styles.content, isStacked && styles.fullWidth]} {...touchProps}>
        {icon ? <Icon name={icon} color={color} /> : leading}
        <View style={layout.fill}>
          {typeof title === 'string' ? (
            <Text variant="row" color={color} numberOfLines={titleLineCount}>
              {title}
            </Text>
          ) : (
            title
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {hasChevron ? (
          <Icon name="chevron-forward" size={18} color="tertiary" />
        ) : (
          <FontScaleLimit>{trailing}</FontScaleLimit>
        )}
      </Container>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: 52, gap: SPACING.gutter, paddingVertical: SPACING.inner },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: SPACING.inner },
  fullWidth: { flexBasis: '100%' },
});
