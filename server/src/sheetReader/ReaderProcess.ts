import { fork, type ChildProcess } from 'node:child_process';
import type {
  ReaderRequest,
  ReadFailure,
  ReadScore,
  ScoreRequest,
  SheetReader,
  StraightenedPage,
} from './SheetReader.ts';

const DEFAULT_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 300_000;

/** The reader handles users' files, so it inherits no secret. */
const CHILD_ENVIRONMENT = {
  NODE_ENV: 'production',
  // Without these, glibc keeps about 200 MB that compiling the WebAssembly modules has freed.
  MALLOC_ARENA_MAX: '1',
  MALLOC_MMAP_THRESHOLD_: '65536',
} as const;

interface ReaderProcessOptions {
  /** sheetReaderMain, in the form that the entry point runs. */
  modulePath: string;
  execArgv?: string[];
  timeoutMs?: number;
}

/** Runs the reader in a child process, one request at a time. The process starts on demand and ends when idle. */
export class ReaderProcess implements SheetReader {
  private readonly options: ReaderProcessOptions;
  private child: ChildProcess | null = null;
  private lastRequest: Promise<unknown> = Promise.resolve();
  private killTimer?: NodeJS.Timeout;

  constructor(options: ReaderProcessOptions) {
    this.options = options;
  }

  get processId(): number | undefined {
    return this.child?.pid;
  }

  straightenPhoto(input: Buffer): Promise<StraightenedPage> {
    return this.enqueueRequest({ method: 'straightenPhoto', input });
  }

  readScore(input: ScoreRequest): Promise<ReadScore | ReadFailure> {
    return this.enqueueRequest({ method: 'readScore', input });
  }

  /** Rejects the running request. A later request starts a new process. */
  killProcess(): void {
    clearTimeout(this.killTimer);
    this.child?.kill('SIGKILL');
    this.child = null;
  }

  private scheduleKill(delayMs: number): void {
    clearTimeout(this.killTimer);
    this.killTimer = setTimeout(() => this.killProcess(), delayMs).unref();
  }

  private startProcess(): ChildProcess {
    const { modulePath, execArgv = [] } = this.options;
    const child = fork(modulePath, { execArgv, env: CHILD_ENVIRONMENT, serialization: 'advanced' });
    const releaseChild = (): void => {
      if (this.child === child) this.killProcess();
    };
    return child.on('error', releaseChild).on('exit', releaseChild);
  }

  private enqueueRequest<Output>(request: ReaderRequest): Promise<Output> {
    const output = this.lastRequest.then(() => this.sendRequest<Output>(request));
    this.lastRequest = output.catch(() => undefined);
    return output;
  }

  private sendRequest<Output>(request: ReaderRequest): Promise<Output> {
    const child = (this.child ??= this.startProcess());
    this.scheduleKill(this.options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    return new Promise((resolve, reject) => {
      const rejectOnExit = (exitCode: number | null, signal: string | null): void =>
        reject(new Error(`Sheet reader exited with ${signal ?? exitCode} during ${request.method}`));
      child.once('error', reject).once('exit', rejectOnExit);
      child.once('message', (output) => {
        child.off('error', reject).off('exit', rejectOnExit);
        this.scheduleKill(IDLE_TIMEOUT_MS);
        resolve(output as Output);
      });
      child.send(request);
    });
  }
}
