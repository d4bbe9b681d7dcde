import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '@homestand/domain/api/errors';
import { LIMITS } from '@homestand/domain/common/limits';
import {
  getSourceEdge,
  IMAGE_PROFILES,
  type ImageKind,
  type ImageProfile,
  type ImageSize,
} from '@homestand/domain/images/image';
import { createTooLargeError } from '../http/errors.ts';
import { processUpload, type UploadedFile } from '../http/uploads.ts';

export type EncodedImage = Record<ImageSize, Buffer>;

// Matched against a file's first bytes, so that no other decoder (SVG, TIFF) ever parses an upload.
const SUPPORTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cmsx]|hev[cmsx]|m[is]f1)/s;
const SIGNATURE_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;

// No upload is decoded twice, so libvips's cache would only keep whole decoded images in memory.
sharp.cache(false);

function createImageError(code: string, message: string): ApiError {
  return new ApiError(415, { code, message, fieldErrors: { file: message } });
}

function throwDamagedError(): never {
  throw createImageError('image_damaged', 'That picture is damaged or incomplete. Choose it again, or use another.');
}

/** sharp's metadata does not tell a lossy WebP from a lossless one. */
function isOpaqueLossyWebp(file: Buffer): boolean {
  let offset = SIGNATURE_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= file.length) {
    const chunkType = file.toString('latin1', offset, offset + 4);
    // Only these may precede the first chunk of pixels, which is otherwise lossless, alpha or animation.
    if (chunkType !== 'VP8X' && chunkType !== 'ICCP') return chunkType === 'VP8 ';
    const payloadLength = file.readUInt32LE(offset + 4);
    offset += CHUNK_HEADER_LENGTH + payloadLength + (payloadLength % 2);
  }
  return false;
}

function checkDimensions(file: Buffer, { width, height, format, isProgressive }: Metadata): void {
  const pixelCount = width * height;
  if (pixelCount > LIMITS.imagePixels) {
    throw createTooLargeError(`A picture can be at most ${LIMITS.imagePixels / 1e6} megapixels.`);
  }
  if (width > LIMITS.imageWidth) {
    throw createTooLargeError(`A picture can be at most ${LIMITS.imageWidth.toLocaleString('en')} pixels wide.`);
  }
  const isStreamed =
    format === 'webp' ? isOpaqueLossyWebp(file) : (format === 'jpeg' || format === 'png') && !isProgressive;
  const maxPixelCount = format === 'heif' ? LIMITS.avifPixels : LIMITS.bufferedImagePixels;
  if (!isStreamed && pixelCount > maxPixelCount) {
    throw createTooLargeError(
      `This kind of picture can be at most ${maxPixelCount / 1e6} megapixels. Make it smaller and try again.`,
    );
  }
}

/** Decodes an upload: upright, in sRGB and without metadata. Throws a 413 or 415 that tells the user what is wrong. */
export async function decodeImage(file: Buffer, maxEdge: number): Promise<Sharp> {
  const signature = file.toString('latin1', 0, SIGNATURE_LENGTH);
  if (HEIC_SIGNATURE.test(signature)) {
    throw createImageError('image_heic', "HEIC pictures can't be read. Save it as a JPEG or PNG and try again.");
  }
  if (!SUPPORTED_SIGNATURE.test(signature)) {
    throw createImageError('image_unsupported', "That file isn't a JPEG, PNG, WebP, GIF or AVIF picture.");
  }

  checkDimensions(file, await sharp(file, { limitInputPixels: false }).metadata().catch(throwDamagedError));
  // The default, "warning", refuses harmless faults that some phone cameras write.
  const { data, info } = await sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.imagePixels })
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedError);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

export async function encodeImage(file: Buffer, kind: ImageKind): Promise<EncodedImage> {
  const { maxEdges, isCroppedSquare, keepsTransparency, isDocument }: ImageProfile = IMAGE_PROFILES[kind];
  // It sharpens edges between colours, and triples the encoding time.
  const smartSubsample = !isDocument;
  const image = await decodeImage(file, getSourceEdge(kind));

  function encodeSize(size: ImageSize): Promise<Buffer> {
    return image
      .clone()
      .resize(maxEdges[size], maxEdges[size], {
        fit: isCroppedSquare ? 'cover' : 'inside',
        withoutEnlargement: !isCroppedSquare,
      })
      .flatten(keepsTransparency ? false : { background: '#ffffff' })
      .webp({ quality: 85, smartSubsample, effort: 2 })
      .toBuffer();
  }

  const [small, large] = await Promise.all([encodeSize('small'), encodeSize('large')]);
  return { small, large };
}

export function encodeUploadedImage(file: UploadedFile, kind: ImageKind): Promise<EncodedImage> {
  return processUpload(file, (content) => encodeImage(content, kind));
}
