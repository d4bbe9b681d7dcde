import type { ComponentType, ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { Notifier } from './Notifier';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface PagerProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
  children: ReactElement[];
}

/** Everything that exists only on a phone. Each entry point hands in its own implementations. */
export interface PlatformAdapters {
  tokenStorage: TokenStorage;
  notifier: Notifier;
  Pager: ComponentType<PagerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
