import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const WEB_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

/** Expo CLI needs no account or network for bundling. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Builds the browser entry point for production. REUSE_WEB_BUILD=1 keeps the previous build. */
export async function exportWebBuild(): Promise<void> {
  if (process.env.REUSE_WEB_BUILD) return;
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], { cwd: PROJECT_DIRECTORY, env });
}
