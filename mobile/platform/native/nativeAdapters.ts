import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { AccessibilityInfo, Appearance } from 'react-native';
import type { PlatformAdapters } from '../PlatformAdapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePager } from './NativePager';
import { NativeVideoEmbed } from './NativeVideoEmbed';
import { lockNativeOrientation } from './orientation';
import { addNativeScreenshotListener, captureNativeView } from './screenCapture';
import { nativeSharing } from './sharing';
import { nativeTemporaryFiles } from './temporaryFiles';
import { secureTokenStorage } from './tokenStorage';

/** The entry point adds the notifier, whose native module exists only in the app's own binary. */
export const nativeAdapters: Omit<PlatformAdapters, 'notifier'> = {
  tokenStorage: secureTokenStorage,
  sharing: nativeSharing,
  screenReader: {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  },
  getFontScale: ({ fontScale }) => fontScale,
  // React Native's FormData takes { uri, name, type } in place of a Blob and streams the file from disk.
  createUploadPart: (file) => Promise.resolve(file as unknown as Blob),
  ...nativeTemporaryFiles,
  captureView: captureNativeView,
  addScreenshotListener: addNativeScreenshotListener,
  lockOrientation: lockNativeOrientation,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  Pager: NativePager,
  VideoEmbed: NativeVideoEmbed,
  DateTimePicker: NativeDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
