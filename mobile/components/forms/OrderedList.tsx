import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';

interface OrderedListProps<Value> {
  values: Value[];
  getLabel: (value: Value) => string;
  getDetail?: (value: Value) => string | undefined;
  onChange: (values: Value[]) => void;
  /** The number shown beside the first item. */
  firstNumber?: number;
  isRemovable?: boolean;
}

/** A numbered list whose items move up and down by buttons. */
export function OrderedList<Value extends string>({
  values,
  getLabel,
  getDetail,
  onChange,
  firstNumber = 1,
  isRemovable,
}: OrderedListProps<Value>): ReactNode {
  return (
    <SeparatedRows>
      {values.map((value, index) => {
        const label = getLabel(value);
        const otherValues = values.filter((other) => other !== value);
        const moveToIndex = (targetIndex: number): void =>
          onChange([...otherValues.slice(0, targetIndex), value, ...otherValues.slice(targetIndex)]);
        return (
          <ListRow
            key={value}
            title={label}
            subtitle={getDetail?.(value)}
            leading={<Text variant="rowStrong">{firstNumber + index}</Text>}
            isControlWide
            control={
              <>
                <IconButton
                  icon="arrow-up"
                  size={20}
                  label={`Move ${label} up`}
                  disabled={index === 0}
                  onPress={() => moveToIndex(index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  size={20}
                  label={`Move ${label} down`}
                  disabled={index === values.length - 1}
                  onPress={() => moveToIndex(index + 1)}
                />
                {isRemovable && (
                  <IconButton
                    icon="close"
                    size={20}
                    color="red"
                    label={`Remove ${label}`}
                    onPress={() => onChange(otherValues)}
                  />
                )}
              </>
            }
          />
        );
      })}
    </SeparatedRows>
  );
}
