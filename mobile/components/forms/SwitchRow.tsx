import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useColors } from '@/contexts/theme';

interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'color'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { green, outline, white } = useColors();
  // react-native-web ignores thumbColor while the switch is on, and keeps it focusable without `inert`.
  const browserProps = { activeThumbColor: white, inert: true };
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden>
          <Switch
            value={value}
            onValueChange={onChange}
            trackColor={{ true: green, false: outline }}
            thumbColor={white}
            {...browserProps}
          />
        </View>
      }
    />
  );
}
