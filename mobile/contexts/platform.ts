import { createContext, use } from 'react';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const adapters = use(PlatformContext);
  if (!adapters) throw new Error('usePlatform was called outside PlatformContext');
  return adapters;
}
