import type { LocalFile } from './PlatformAdapters';

export interface Sharing {
  /** Opens the system's share sheet. Resolves to "copied" where the link went to the clipboard instead. */
  shareLink(message: string, url: string): Promise<'presented' | 'copied'>;
  /** Opens the system's share sheet, which can also save the file. Android rejects a second concurrent call. */
  shareFile(file: LocalFile): Promise<void>;
}
