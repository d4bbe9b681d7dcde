import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useColors } from '@/contexts/theme';

interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'color'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { green, outline, white } = useColors();
  // react-native-web ignores thumbColor while the switch is on.
  const thumbColors = { thumbColor: white, activeThumbColor: white };
  return (
    <ListRow
      {...row}
      control={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: green, false: outline }}
          {...thumbColors}
        />
      }
    />
  );
}
