import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { NOTICE_TONES } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

interface ConsoleNoticeProps {
  message: string;
  tone: keyof typeof NOTICE_TONES;
  action?: { label: string; onPress: () => void };
}

/** A notice as one full-width row, because the log has little height on a small phone. */
export function ConsoleNotice({ message, tone, action }: ConsoleNoticeProps): ReactNode {
  const { icon, color, fill } = NOTICE_TONES[tone];
  const Container = action ? Touchable : View;
  return (
    <Container
      {...(action && { onPress: action.onPress })}
      style={[layout.row, layout.gutter, styles.row, { backgroundColor: useColors()[fill] }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text color={color} style={layout.fill}>
        {message}
      </Text>
      {action && <Text variant="bodyStrong">{action.label}</Text>}
      {action && <Icon name="chevron-forward" size={16} />}
    </Container>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.tight } });
