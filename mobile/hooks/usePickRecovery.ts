import { router } from 'expo-router';
import { useEffect } from 'react';
import { recoverPickedImage } from '@/services/imagePicker';
import { showErrorToast } from '@/services/toasts';
import { usePendingPick, useRecoveredPick } from '@/store/pendingPick';

/** At start, reopens the screen that was waiting for the picker when the app ended, and hands it the image. */
export function usePickRecovery(): void {
  useEffect(() => {
    const { origin } = usePendingPick.getState();
    if (!origin) return;
    usePendingPick.setState({ origin: null });
    recoverPickedImage(origin.kind).then((uri) => {
      if (uri === null) return;
      useRecoveredPick.setState({ pick: { ...origin, uri } });
      router.navigate({ pathname: origin.pathname, params: origin.params });
    }, showErrorToast);
  }, []);
}
