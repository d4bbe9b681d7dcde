import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import { createStyleHook } from '@/contexts/theme';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** Secondary text at the right. */
  detail?: string | null;
  /** A control at the right. */
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[layout.row, styles.heading, isLargeText && styles.wrapping]}>
      <Text role="heading" variant="heading" style={isLargeText ? layout.grow : layout.fill}>
        {title}
      </Text>
      {Boolean(detail) && <Text color="secondary">{detail}</Text>}
      {action}
    </View>
  );
}

export function Section({ children, ...heading }: SectionHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <View style={layout.stack}>
      <SectionHeading {...heading} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  heading: { paddingBottom: SPACING.tight, borderBottomWidth: 1, borderColor: colors.separator },
}));
