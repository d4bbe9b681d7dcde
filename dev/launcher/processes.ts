import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import net from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { LaunchError } from './launchSettings.ts';

const POLL_INTERVAL_MS = 200;
const SHUTDOWN_GRACE_MS = 2_000;

interface ProcessDefinition {
  /** A command-line tool's entry module. Node runs it directly, so that no shell comes between it and a signal. */
  moduleName: string;
  args: string[];
  /** Relative to dev/. */
  directory: string;
  environment: Record<string, string | undefined>;
  stdin: 'inherit' | 'ignore';
}

export async function assertPortIsFree({ hostname, port, host }: URL): Promise<void> {
  const server = net.createServer().listen(Number(port), hostname);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new LaunchError(`Cannot listen on ${host} (${code}). Free the port, or set PORT, MAILBOX_PORT or APP_PORT.`);
  });
  await once(server.close(), 'close');
}

export async function waitUntilListening(url: URL): Promise<void> {
  const socket = net.connect(Number(url.port), url.hostname);
  try {
    await once(socket, 'connect');
    socket.destroy();
  } catch {
    await delay(POLL_INTERVAL_MS);
    await waitUntilListening(url);
  }
}

function spawnProcess({ moduleName, args, directory, environment, stdin }: ProcessDefinition): ChildProcess {
  return spawn(process.execPath, [createRequire(import.meta.url).resolve(moduleName), ...args], {
    cwd: path.resolve(import.meta.dirname, '..', directory),
    env: { ...process.env, ...environment },
    stdio: [stdin, 'inherit', 'inherit'],
  });
}

/** Runs until a signal arrives or one process exits, then stops them all. Resolves to the exit code. */
export async function runProcesses(definitions: ProcessDefinition[]): Promise<number> {
  const children = definitions.map(spawnProcess);
  const exits = children.map((child) => once(child, 'exit').then(() => child.exitCode ?? 1));
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'].map(
    (signal) => new Promise<number>((resolve) => process.on(signal, () => resolve(0))),
  );
  const exitCode = await Promise.race([...signals, ...exits]);
  // Ctrl-C reaches the children too, and a second signal would cut their shutdown short.
  await Promise.race([Promise.all(exits), delay(SHUTDOWN_GRACE_MS)]);
  for (const child of children) child.kill();
  await Promise.all(exits);
  return exitCode;
}
