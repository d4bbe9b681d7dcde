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

// A rejection ends the process, because WebAssembly memory is unreliable after an abort. The parent starts another.
process.on('message', (request: ReaderRequest) => {
  void runWithOpenCv(() => handleRequest(request)).then((output) => process.send?.(output));
});
