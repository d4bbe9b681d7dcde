import { z } from 'zod';
import type { EndpointParams } from '@homestand/domain/api/endpoint';
import type { ImageFieldApi } from '@homestand/domain/api/images';
import { usePlatform } from '@/contexts/platform';
import { getImageFile } from '@/services/imagePicker';
import { isStoredImage } from '@/services/images';
import { sendMutation } from '@/services/mutations';

/**
 * Extends a form's schema with an ImageField's value: a stored path, a local URI or null. It is named after the
 * upload's part, so the server's errors show beside the field.
 */
export const IMAGE_FIELD_SHAPE = { file: z.string().nullable() };

/** Returns the function that uploads or deletes an image when an ImageField's value differs from storedUrl. */
export function useSaveImage<Path extends string>(
  api: ImageFieldApi<Path>,
  storedUrl: string | null,
): (params: EndpointParams<ImageFieldApi<Path>['deleteImage']>, value: string | null) => Promise<void> {
  const { createUploadPart } = usePlatform();
  const { kind, uploadImage, deleteImage }: ImageFieldApi<string> = api;
  return async (params, value) => {
    if (value === null && storedUrl !== null) await sendMutation(deleteImage, { params });
    if (value === null || isStoredImage(value)) return;
    const input = { params, file: await createUploadPart(getImageFile(value, kind)) };
    await sendMutation(uploadImage, input);
  };
}
