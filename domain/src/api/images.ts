import { z } from 'zod';
import { LIMITS } from '../common/limits.ts';
import { imageSizeSchema, type ImageKind } from '../images/image.ts';
import { defineEndpoint } from './endpoint.ts';

export const imagesApi = {
  getImage: defineEndpoint({
    method: 'GET',
    path: '/images/:imageId',
    summary: 'Get a public image as WebP. Its content never changes.',
    query: z.object({ size: imageSizeSchema.default('large') }),
  }),
};

const storedImageSchema = z.object({ url: z.string().describe('Path on the API origin') });

/** The two calls that set and clear one image of a resource. */
export interface ImageFieldApi<Path extends string> {
  kind: ImageKind;
  uploadImage: {
    method: 'PUT';
    path: Path;
    summary: string;
    upload: { maxBytes: number };
    response: typeof storedImageSchema;
  };
  deleteImage: { method: 'DELETE'; path: Path; summary: string };
}

export function defineImageFieldApi<const Path extends string>(
  path: Path,
  kind: ImageKind,
  description: string,
): ImageFieldApi<Path> {
  return {
    kind,
    uploadImage: {
      method: 'PUT',
      path,
      summary: `Set ${description}. The previous image is deleted.`,
      upload: { maxBytes: LIMITS.imageBytes },
      response: storedImageSchema,
    },
    deleteImage: { method: 'DELETE', path, summary: `Delete ${description}.` },
  };
}
