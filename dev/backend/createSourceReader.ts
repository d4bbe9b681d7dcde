import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { ReaderProcess } from '@homestand/server/sheetReader/ReaderProcess';

const { resolve } = createRequire(import.meta.url);

/** The real score-sheet reader, run from its TypeScript source. */
export function createSourceReader(timeoutMs?: number): ReaderProcess {
  return new ReaderProcess({
    modulePath: resolve('@homestand/server/sheetReaderMain'),
    execArgv: ['--import', pathToFileURL(resolve('tsx/esm')).href],
    timeoutMs,
  });
}
