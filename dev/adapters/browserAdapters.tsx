import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { PagerProps, PlatformAdapters } from '@/platform/PlatformAdapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserNotifier } from './browserNotifier';
import { addBrowserScreenshotListener, captureBrowserView } from './browserScreenCapture';
import { browserSharing } from './browserSharing';
import { BrowserVideoEmbed } from './BrowserVideoEmbed';

const TOKEN_KEY = 'token';
const temporaryUris: string[] = [];

function BrowserPager({ selectedIndex, children }: PagerProps): ReactNode {
  return children.map((page, index) => (
    <View key={page.key} style={{ flex: 1, display: index === selectedIndex ? 'flex' : 'none' }}>
      {page}
    </View>
  ));
}

export const browserAdapters: PlatformAdapters = {
  tokenStorage: {
    readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  },
  notifier: browserNotifier,
  sharing: browserSharing,
  // A page cannot detect a screen reader.
  screenReader: { isEnabled: () => Promise.resolve(false), moveFocus: () => undefined },
  // Set by e2e/support/accessibility/fontScale.ts, which also enlarges the text.
  getFontScale: () => Number(document.documentElement.dataset.fontScale ?? 1),
  createUploadPart: async ({ uri, name, type }) => new File([await (await fetch(uri)).blob()], name, { type }),
  createTemporaryFile(content, { name, type }) {
    const uri = URL.createObjectURL(new Blob([content], { type }));
    temporaryUris.push(uri);
    return { name, type, uri };
  },
  deleteTemporaryFiles: () => temporaryUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
  captureView: captureBrowserView,
  addScreenshotListener: addBrowserScreenshotListener,
  // A browser window cannot be rotated, so the request is only recorded.
  lockOrientation: (orientation) => document.documentElement.setAttribute('data-orientation', orientation),
  setNativeTheme: (theme) =>
    document.documentElement.style.setProperty('color-scheme', theme === 'system' ? 'light dark' : theme),
  Pager: BrowserPager,
  VideoEmbed: BrowserVideoEmbed,
  DateTimePicker: BrowserDateTimePicker,
  SheetTextInput: TextInput,
};
