import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import type { ColorRole } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or row around it carries the label. */
export const Icon = memo(function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
