import type { ComponentType, ReactElement } from 'react';
import type { ScaledSize, TextInputProps, View } from 'react-native';
import type { ThemePreference } from '@homestand/domain/users/user';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { Notifier } from './Notifier';
import type { Sharing } from './Sharing';
import type { VideoEmbedProps } from './VideoEmbed';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  moveFocus(view: View): void;
}

export interface PagerProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Called when a swipe begins to reveal an adjacent page. */
  onDragStart?: () => void;
  children: ReactElement[];
}

export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export interface PixelSize {
  width: number;
  height: number;
}

export type Orientation = 'portrait' | 'landscape';

/** Everything that exists only on a phone. Each entry point hands in its own implementations. */
export interface PlatformAdapters {
  tokenStorage: TokenStorage;
  notifier: Notifier;
  sharing: Sharing;
  screenReader: ScreenReader;
  /** The system's text size setting, as a multiplier. */
  getFontScale: (windowSize: ScaledSize) => number;
  /** Returns the value to pass as an upload endpoint's `file`. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  /** Replaces an earlier temporary file of the same name. A string is written as UTF-8. */
  createTemporaryFile: (content: string | Uint8Array<ArrayBuffer>, metadata: Omit<LocalFile, 'uri'>) => LocalFile;
  /** Deletes every file that createTemporaryFile wrote. */
  deleteTemporaryFiles: () => void;
  /** Draws a mounted view into a temporary PNG file and returns its URI. */
  captureView: (view: View, size: PixelSize) => Promise<string>;
  /** Returns the function that removes the listener. */
  addScreenshotListener: (listener: () => void) => () => void;
  lockOrientation: (orientation: Orientation) => void;
  /** Sets the theme of what the system draws: pickers, share sheets, menus and refresh indicators. */
  setNativeTheme: (theme: ThemePreference) => void;
  Pager: ComponentType<PagerProps>;
  VideoEmbed: ComponentType<VideoEmbedProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
