import { create } from 'zustand';
import type { ImageKind } from '@homestand/domain/images/image';
import { createPersistedStore } from './createPersistedStore';

/** The screen that opened the picker. */
interface PickOrigin {
  pathname: string;
  /** The query parameters. */
  params: Record<string, string | string[]>;
  kind: ImageKind;
}

/** Persisted, because Android may destroy the app's activity while the camera is open. */
export const usePendingPick = createPersistedStore<{ origin: PickOrigin | null }>(
  { origin: null },
  { name: 'pendingPick', version: 1 },
);

/** An image that was picked before a restart, until its screen takes it. */
export const useRecoveredPick = create<{ pick: (PickOrigin & { uri: string }) | null }>(() => ({ pick: null }));
