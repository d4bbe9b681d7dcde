import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { buildPageAssets } from './buildPageAssets.ts';
import manifest from './package.json' with { type: 'json' };
import { PAGE_ASSETS_DIRECTORY } from './src/paths.ts';

await rm(PAGE_ASSETS_DIRECTORY, { recursive: true, force: true });
await mkdir(PAGE_ASSETS_DIRECTORY, { recursive: true });
for (const [fileName, contents] of await buildPageAssets()) {
  await writeFile(path.join(PAGE_ASSETS_DIRECTORY, fileName), contents);
}

await build({
  entryPoints: ['src/main.ts', 'src/sheetReaderMain.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are inlined.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@homestand/')),
});
