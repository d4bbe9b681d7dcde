import { useState, type ReactNode } from 'react';
import { normalizeSearchText } from '@homestand/domain/common/text';
import { SearchField } from '@/components/forms/SearchField';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option, SelectionProps } from './options';
import { SeparatedRows } from './SeparatedRows';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 20;
const MAX_VISIBLE_OPTIONS = 60;

export type RowOption<Value> = Option<Value> & Pick<ListRowProps, 'subtitle' | 'leading'>;

type OptionSheetProps<Value> = SelectionProps<Value, RowOption<Value>> & Pick<SheetProps, 'isOpen' | 'onClose'>;

/** Picks one option from a list in a sheet, with a search field when the list is long. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  isOpen,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const normalizedSearch = normalizeSearchText(searchText);
  const matches = options.filter(
    (option) =>
      !normalizedSearch || normalizeSearchText(`${option.label} ${option.subtitle ?? ''}`).includes(normalizedSearch),
  );
  // A long list is shown around its selection.
  const selectedIndex = matches.findIndex((option) => option.value === value);
  const startIndex = selectedIndex < MAX_VISIBLE_OPTIONS ? 0 : selectedIndex - 3;

  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
    setSearchText('');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      <SeparatedRows role="radiogroup" aria-label={label}>
        {matches.slice(startIndex, startIndex + MAX_VISIBLE_OPTIONS).map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            color={option.value === value ? 'blue' : 'primary'}
            trailing={option.value === value && <Icon name="checkmark" color="blue" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </SeparatedRows>
      {matches.length === 0 && <Text color="secondary">Nothing matches.</Text>}
      {matches.length > MAX_VISIBLE_OPTIONS && <Text color="secondary">Search to see the others.</Text>}
    </Sheet>
  );
}
