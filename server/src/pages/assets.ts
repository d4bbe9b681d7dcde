import path from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';
import { defineEndpoint } from '@homestand/domain/api/endpoint';
import { COLORS_BY_THEME, type ThemeName } from '@homestand/domain/theme/colors';
import { allowAnyone } from '../access/policies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { RawResponse } from '../http/RawResponse.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { BROWSER_DIRECTORY } from '../paths.ts';

/** Each is a stylesheet and a script in the browser directory. */
const BUNDLE_NAMES = ['page', 'board'] as const;
export type BundleName = (typeof BUNDLE_NAMES)[number];

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.woff': 'font/woff',
  '.woff2': 'font/woff2',
};

function declareColors(themeName: ThemeName): string {
  const declarations = Object.entries(COLORS_BY_THEME[themeName]).map(([role, color]) => `--${role}:${color}`);
  return `:root{color-scheme:${themeName};${declarations.join(';')}}`;
}

// Bundled in memory at start-up. Each file name holds a hash of its content.
const { outputFiles } = await build({
  absWorkingDir: BROWSER_DIRECTORY,
  entryPoints: BUNDLE_NAMES.flatMap((name) => [`${name}.css`, `${name}.ts`]),
  entryNames: '[name]-[hash]',
  outdir: 'assets',
  write: false,
  bundle: true,
  minify: true,
  target: ['chrome103', 'safari16'],
  loader: { '.svg': 'file', '.woff': 'file', '.woff2': 'file' },
  banner: { css: `${declareColors('light')}@media(prefers-color-scheme:dark){${declareColors('dark')}}` },
});
const contentsByFileName = new Map(outputFiles.map((file) => [path.basename(file.path), Buffer.from(file.contents)]));

export function getBundlePath(name: BundleName, extension: '.css' | '.js'): string {
  const isEntry = (fileName: string): boolean => fileName.startsWith(`${name}-`) && fileName.endsWith(extension);
  return `/assets/${[...contentsByFileName.keys()].find(isEntry)}`;
}

const background = COLORS_BY_THEME.dark.page;
const favicon = await sharp(path.join(BROWSER_DIRECTORY, 'brand/mark.svg'))
  .resize(48, 48, { fit: 'contain', background })
  .extend({ top: 8, right: 8, bottom: 8, left: 8, background })
  .flatten({ background })
  .png()
  .toBuffer();

export const assetRoutes: Route[] = [
  defineRoute(
    defineEndpoint({
      method: 'GET',
      path: '/assets/:fileName',
      summary: 'A stylesheet, script, font or image of the pages.',
    }),
    allowAnyone,
    ({ params: { fileName } }) => {
      const contents = contentsByFileName.get(fileName);
      const contentType = CONTENT_TYPES[path.extname(fileName)];
      if (!contents || !contentType) throw createNotFoundError('Asset');
      const headers = { 'Content-Type': contentType, 'Cache-Control': 'public, max-age=31536000, immutable' };
      return Promise.resolve(new RawResponse(contents, headers));
    },
  ),
  defineRoute(
    defineEndpoint({ method: 'GET', path: '/favicon.ico', summary: 'The icon of the pages.' }),
    allowAnyone,
    () =>
      Promise.resolve(
        new RawResponse(favicon, { 'Content-Type': 'image/png', 'Cache-Control': 'public, max-age=86400' }),
      ),
  ),
];
