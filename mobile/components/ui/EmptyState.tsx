import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, RADII, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/contexts/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[layout.center, styles.ring]}>
        <Icon name={icon} size={30} color="secondary" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { alignItems: 'center', gap: SPACING.inner, paddingVertical: 32, paddingHorizontal: SPACING.section },
  ring: { width: 64, height: 64, borderRadius: RADII.full, borderWidth: 2, borderColor: colors.outline },
  message: { maxWidth: 280 },
  action: { marginTop: SPACING.inner, minWidth: 160 },
}));
