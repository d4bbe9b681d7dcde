import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '../web/exportWebBuild.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
// Metro lists sources as /dev/..., and esbuild as ../../dev/...
const DEV_SOURCE_PATTERN = /^(\/|(\.\.\/)+)(dev|e2e|bench)\/|@homestand\/(dev|expo-go)\//;
/** `expectedSource` proves that a map lists its sources in the form that DEV_SOURCE_PATTERN reads. */
const BUNDLES = [
  { name: 'iOS', directory: 'mobile/dist/_expo/static/js/ios', expectedSource: '/mobile/index.tsx' },
  { name: 'Android', directory: 'mobile/dist/_expo/static/js/android', expectedSource: '/mobile/index.tsx' },
  { name: 'Server', directory: 'server/dist', expectedSource: '../../domain/src/api/games.ts' },
];

function runCommand(directory: string, command: string, args: string[]): void {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, PUBLIC_URL: 'https://homestand.example' };
  execFileSync(command, args, {
    cwd: path.join(ROOT_DIRECTORY, directory),
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listSources(directory: string): string[] {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(absoluteDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

// The Hermes compiler is not published for Linux on Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runCommand('mobile', 'npx', ['expo', 'export', '--source-maps', ...bytecodeArgs]);
runCommand('.', 'npm', ['run', 'build']);

for (const { name, directory, expectedSource } of BUNDLES) {
  const sources = listSources(directory);
  if (!sources.includes(expectedSource))
    throw new Error(`The source maps in ${directory} do not list ${expectedSource}`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`The ${name} bundle contains ${devSources.join(', ')}`);
  console.log(`${name}: ${sources.length} sources, none from dev/`);
}
