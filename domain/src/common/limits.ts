const MEGABYTE = 1024 * 1024;

/** Input limits. The server enforces them and docs/architecture.md lists them. */
export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  jsonValues: 50_000,
  imageBytes: 20 * MEGABYTE,
  imagePixels: 110_000_000,
  importBytes: 5 * MEGABYTE,
  importUnpackedBytes: 50 * MEGABYTE,
  importRows: 20_000,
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
