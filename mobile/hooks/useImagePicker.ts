import { useMutation } from '@tanstack/react-query';
import type { ImageKind } from '@homestand/domain/images/image';
import { pickImage, type ImageSource } from '@/services/imagePicker';

const FAILURE_MESSAGES: Record<ImageSource, string> = {
  camera: "The camera didn't take a picture. Choose one from your library instead.",
  library: "That file can't be read as a picture. Choose another, such as a JPEG or PNG.",
};

interface ImagePicker {
  openPicker: (source: ImageSource) => void;
  /** True while the picker is open or its image is being resized. */
  isPending: boolean;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
}

/** onPick receives the local URI of the resized image. */
export function useImagePicker(kind: ImageKind, onPick: (uri: string) => void): ImagePicker {
  const picking = useMutation({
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
