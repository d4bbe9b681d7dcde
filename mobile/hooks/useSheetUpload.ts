import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { usePlatform } from '@/contexts/platform';
import { callApi } from '@/services/apiClient';
import { getErrorMessage } from '@/services/errorMessages';
import { getImageFile, reencodeImage } from '@/services/imagePicker';
import { sendMutation } from '@/services/mutations';
import { setCachedSheet } from './useScoreSheet';

interface PickedPhoto {
  originalUri: string;
  quarterTurnCount: number;
  usesOriginal: boolean;
}

export interface SheetUpload {
  /** Null until a photo is picked. `uri` is what is shown, and uploaded. */
  photo: (PickedPhoto & { uri: string }) | null;
  straighteningStatus: 'idle' | 'pending' | 'success' | 'error';
  isUploading: boolean;
  /** Set once the server has accepted the photo. */
  uploadId: string | null | undefined;
  /** From 0 to 1. */
  uploadProgress: number;
  errorMessage: string | null;
  pickPhoto: (uri: string) => void;
  changePhoto: (changes: Partial<PickedPhoto>) => void;
  discardPhoto: () => void;
  submitPhoto: () => void;
  /** Aborts the pending straightening or upload, and keeps the photo. */
  cancelRequest: () => void;
}

/** A score sheet's photo, from the picker until the server has it. */
export function useSheetUpload(gameId: string, onUploaded: () => void): SheetUpload {
  const { createUploadPart, createTemporaryFile } = usePlatform();
  const [pickedPhoto, setPickedPhoto] = useState<PickedPhoto | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);
  const createInput = async (uri: string): Promise<{ params: { gameId: string }; file: Blob }> => ({
    params: { gameId },
    file: await createUploadPart(getImageFile(uri, 'photo')),
  });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  /** Aborts the previous request, so that two photos never share a slow connection. */
  function renewAbortSignal(): AbortSignal {
    abortController.current?.abort();
    abortController.current = new AbortController();
    return abortController.current.signal;
  }

  const straightening = useMutation({
    async mutationFn(uri: string) {
      const signal = renewAbortSignal();
      const image = await callApi(sheetsApi.previewSheet, await createInput(uri), { signal });
      return createTemporaryFile(image, {
        name: `sheet-preview-${Date.now()}.jpeg`,
        ...sheetsApi.previewSheet.download,
      }).uri;
    },
  });
  const upload = useMutation({
    async mutationFn({ uri, quarterTurnCount }: NonNullable<SheetUpload['photo']>) {
      const signal = renewAbortSignal();
      setUploadProgress(0);
      const rotatedUri = quarterTurnCount === 0 ? uri : await reencodeImage(uri, 'photo', quarterTurnCount * 90);
      return sendMutation(sheetsApi.uploadSheet, await createInput(rotatedUri), {
        signal,
        onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
      });
    },
    onSuccess(sheet) {
      setCachedSheet(gameId, sheet);
      setPickedPhoto(null);
      onUploaded();
    },
  });

  const photo = pickedPhoto && {
    ...pickedPhoto,
    uri: (!pickedPhoto.usesOriginal && straightening.data) || pickedPhoto.originalUri,
  };
  return {
    photo,
    straighteningStatus: straightening.status,
    isUploading: upload.isPending,
    uploadId: upload.data?.uploadId,
    uploadProgress,
    errorMessage: upload.error && getErrorMessage(upload.error),
    pickPhoto(originalUri) {
      setPickedPhoto({ originalUri, quarterTurnCount: 0, usesOriginal: false });
      upload.reset();
      straightening.mutate(originalUri);
    },
    changePhoto: (changes) => setPickedPhoto((current) => current && { ...current, ...changes }),
    discardPhoto: () => setPickedPhoto(null),
    submitPhoto: () => photo && upload.mutate(photo),
    cancelRequest() {
      (upload.isPending ? upload : straightening).reset();
      abortController.current?.abort();
    },
  };
}
