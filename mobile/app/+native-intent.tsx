import { getLinkingURL } from 'expo-linking';

/** On Android the router drops a launch URL that takes over 150 ms to read, so it is read synchronously here. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  return initial ? (getLinkingURL() ?? path) : path;
}
