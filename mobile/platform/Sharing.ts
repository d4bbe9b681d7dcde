export interface Sharing {
  /** Opens the system's share sheet. Resolves to "copied" where the link went to the clipboard instead. */
  shareLink(message: string, url: string): Promise<'presented' | 'copied'>;
}
