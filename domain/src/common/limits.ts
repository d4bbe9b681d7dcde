const MEGABYTE = 1024 * 1024;

/** Input limits. The server enforces them and docs/architecture.md lists them. */
export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  jsonValues: 50_000,
  imageBytes: 20 * MEGABYTE,
  imagePixels: 110_000_000,
  /** Progressive JPEG, interlaced PNG, GIF and any WebP but a lossy, opaque one are decoded whole, at up to 10 bytes a pixel. */
  bufferedImagePixels: 25_000_000,
  /** The same at 18 bytes a pixel. */
  avifPixels: 13_000_000,
  /** Resizing holds about 1,000 rows. */
  imageWidth: 20_000,
  concurrentUploadsPerAccount: 20,
  concurrentUploadsPerProcess: 200,
  importBytes: 5 * MEGABYTE,
  importUnpackedBytes: 50 * MEGABYTE,
  importRows: 20_000,
  importCells: 2_000_000,
  importNewNames: 1000,
  eventsPerRequest: 500,
  addedMinutes: 30,
  socketMessageBytes: 16 * 1024,
  messageLength: 2000,
  nameLength: 80,
  noteLength: 300,
} as const;

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / MEGABYTE} MB`;
}
