import { getLinkingURL } from 'expo-linking';
import { parseSharedLink } from '@/services/links';

/** On Android the router drops a launch URL that takes over 150 ms to read, so it is read synchronously here. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const url = initial ? (getLinkingURL() ?? path) : path;
  return url && parseSharedLink(url);
}
