import type { ImageSize } from '@homestand/domain/images/image';
import { resolveApiUrl } from './apiClient';

/** A stored image is a path on the server. A picked one has a local URI. */
export function isStoredImage(url: string): boolean {
  return url.startsWith('/');
}

export function resolveImageUrl(url: string, size: ImageSize): string {
  return isStoredImage(url) ? resolveApiUrl(`${url}?size=${size}`) : url;
}
