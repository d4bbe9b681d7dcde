import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';
import type { ImageKind } from '@homestand/domain/images/image';
import { pickImage, type ImageSource } from '@/services/imagePicker';
import { usePendingPick, useRecoveredPick } from '@/store/pendingPick';

export const CAMERA_DENIED_MESSAGE =
  "Homestand isn't allowed to use the camera. Tap Library to choose a picture, or allow the camera in Settings.";

const FAILURE_MESSAGES: Record<ImageSource, string> = {
  camera: "The camera didn't take a picture. Choose one from your library instead.",
  library: "That file can't be read as a picture. Choose another, such as a JPEG or PNG.",
};

export interface ImagePicker {
  openPicker: (source: ImageSource) => void;
  /** True while the picker is open or its image is being resized. */
  isPending: boolean;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
}

/** onPick receives the local URI of the resized image. */
export function useImagePicker(kind: ImageKind, onPick: (uri: string) => void): ImagePicker {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const params = Object.fromEntries(
    Object.entries(useLocalSearchParams()).filter(([name]) => !segments.includes(`[${name}]`)),
  );
  const recoveredPick = useRecoveredPick((state) => state.pick);
  useEffect(() => {
    if (recoveredPick?.pathname !== pathname || recoveredPick.kind !== kind) return;
    useRecoveredPick.setState({ pick: null });
    onPick(recoveredPick.uri);
  }, [recoveredPick, pathname, kind, onPick]);

  const picking = useMutation({
    onMutate: () => usePendingPick.setState({ origin: { pathname, params, kind } }),
    onSettled: () => usePendingPick.setState({ origin: null }),
    mutationFn: (source: ImageSource) => pickImage(source, kind),
    onSuccess: (result) => result.status === 'picked' && onPick(result.uri),
  });
  return {
    openPicker: picking.mutate,
    isPending: picking.isPending,
    isCameraDenied: picking.data?.status === 'cameraDenied',
    errorMessage: picking.isError ? FAILURE_MESSAGES[picking.variables] : undefined,
  };
}
