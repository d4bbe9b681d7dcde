import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { PlatformAdapters } from '../PlatformAdapters';
import { NativePager } from './NativePager';
import { secureTokenStorage } from './tokenStorage';

export const nativeAdapters: PlatformAdapters = {
  tokenStorage: secureTokenStorage,
  Pager: NativePager,
  SheetTextInput: BottomSheetTextInput,
};
