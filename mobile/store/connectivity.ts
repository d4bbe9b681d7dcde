import { create } from 'zustand';

interface Connectivity {
  isDeviceOffline: boolean;
  /** True from a request that got no response until the server next answers. */
  isServerUnreachable: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({ isDeviceOffline: false, isServerUnreachable: false }));

export function selectIsOffline(state: Connectivity): boolean {
  return state.isDeviceOffline || state.isServerUnreachable;
}

export function useIsOffline(): boolean {
  return useConnectivity(selectIsOffline);
}

export function markServerReachable(): void {
  if (selectIsOffline(useConnectivity.getState()))
    useConnectivity.setState({ isDeviceOffline: false, isServerUnreachable: false });
}
