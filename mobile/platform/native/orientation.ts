import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import type { Orientation } from '../PlatformAdapters';

export function lockNativeOrientation(orientation: Orientation): void {
  // A device can refuse the lock. Every screen fits both orientations, so that is not an error.
  lockAsync(orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP).catch(
    () => undefined,
  );
}
