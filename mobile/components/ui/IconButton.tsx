import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, TOUCH_TARGET, type ColorRole } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  size?: number;
}

export function IconButton({ icon, label, color, size, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, layout.center, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
