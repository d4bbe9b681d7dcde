import { execFileSync } from 'node:child_process';

/** The global set-up of the Vitest projects that run server/dist. */
export default function buildServer() {
  execFileSync('npm', ['run', 'build']);
}
