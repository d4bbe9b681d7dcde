import { createURL, parse } from 'expo-linking';
import appLinks from '@homestand/domain/links/appLinks.json';
import { resolveApiUrl } from './apiClient';

/** The route of a shared link, from its https or its app-scheme form. Any other URL is returned unchanged. */
export function parseSharedLink(url: string): string {
  const { hostname, path, queryParams } = parse(url);
  // In homestand://game/1, the first path segment parses as the host.
  const routePath = [`/${path}`, `/${hostname}/${path}`].find((candidate) =>
    appLinks.pathPrefixes.some((prefix) => candidate.startsWith(prefix)),
  );
  if (routePath === undefined) return url;
  const queryString = new URLSearchParams(queryParams as Record<string, string>).toString();
  return queryString ? `${routePath}?${queryString}` : routePath;
}

/** On a phone createURL uses the app's scheme, which WhatsApp does not make tappable, so the public origin replaces it. */
export function createShareUrl(path: string): string {
  return resolveApiUrl(parseSharedLink(createURL(path)));
}
