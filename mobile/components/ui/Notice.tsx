import type { ReactNode } from 'react';
import { layout } from '@/constants/theme';
import { useIsLargeText } from '@/contexts/fontScale';
import { useColors } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Card } from './Surfaces';
import { Text } from './Text';

export const NOTICE_TONES = {
  info: { icon: 'information-circle-outline', color: 'secondary', fill: 'card' },
  warning: { icon: 'warning-outline', color: 'orange', fill: 'card' },
  error: { icon: 'alert-circle-outline', color: 'red', fill: 'errorFill' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof NOTICE_TONES;
  action?: ReactNode;
}

export function Notice({ message, tone = 'info', action }: NoticeProps): ReactNode {
  const { icon, color, fill } = NOTICE_TONES[tone];
  useAnnouncement(tone === 'error' && message);
  const isStacked = useIsLargeText() && Boolean(action);
  return (
    <Card
      role={tone === 'error' ? 'alert' : undefined}
      style={[isStacked ? layout.tightStack : layout.row, { backgroundColor: useColors()[fill] }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text color={color} style={!isStacked && layout.fill}>
        {message}
      </Text>
      {action}
    </Card>
  );
}
