import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

/** One choice inside a view with role="radiogroup". */
export function RadioRow({ isSelected, ...row }: ListRowProps & { isSelected: boolean }): ReactNode {
  const icon = isSelected ? (
    <Icon name="radio-button-on" color="blue" />
  ) : (
    <Icon name="radio-button-off" color="outline" />
  );
  return <ListRow {...row} role="radio" aria-checked={isSelected} trailing={icon} />;
}
