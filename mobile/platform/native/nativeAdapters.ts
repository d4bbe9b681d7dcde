import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { PlatformAdapters } from '../PlatformAdapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePager } from './NativePager';
import { secureTokenStorage } from './tokenStorage';

/** The entry point adds the notifier, whose native module exists only in the app's own binary. */
export const nativeAdapters: Omit<PlatformAdapters, 'notifier'> = {
  tokenStorage: secureTokenStorage,
  Pager: NativePager,
  DateTimePicker: NativeDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
