import sharp from 'sharp';
import { runWithOpenCv } from './sheetReader/opencv.ts';
import { readScore } from './sheetReader/readScore.ts';
import type { ReaderRequest } from './sheetReader/SheetReader.ts';
import { straightenPhoto } from './sheetReader/straightenPhoto.ts';

// The entry point of the child process that ReaderProcess starts.

sharp.cache(false);
sharp.concurrency(1);

function handleRequest({ method, input }: ReaderRequest): Promise<object> {
  return method === 'straightenPhoto' ? straightenPhoto(input) : readScore(input);
}

function exitWithError(error: unknown): never {
  console.error(error);
  process.exit(1);
}

process.on('message', (request: ReaderRequest) => {
  runWithOpenCv(() => handleRequest(request)).then(
    (output) => process.send?.(output),
    // WebAssembly memory is unreliable after an error, so the parent starts another process.
    exitWithError,
  );
});
process.on('error', exitWithError);
process.on('disconnect', () => process.exit());
// A stop signal reaches the whole process group. The parent ends this process once its jobs have finished.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
