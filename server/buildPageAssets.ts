import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { COLORS_BY_THEME, type ThemeName } from '@homestand/domain/theme/colors';
import { BUNDLE_NAMES, type PageAssets } from './src/pages/assets.ts';
import { BROWSER_DIRECTORY } from './src/paths.ts';

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_value, index) => firstCodePoint + index));
}

/** ASCII, the Latin-1 letters and common punctuation. A browser draws other symbols in its own font. */
const LATIN_CHARACTERS = `${listCharacters(0x20, 0x7e)}${listCharacters(0xbf, 0xff)}ıŒœ\u00a0¡ªº·–—‘’“”•…‹›−`;

/** The two Latin fonts are most of a first visit's bytes. */
const subsetLatinFonts: Plugin = {
  name: 'subset-latin-fonts',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /-latin-\d+-normal\.woff2$/ }, async ({ path: filePath }) => ({
      loader: 'file',
      contents: await subsetFont(await readFile(filePath), LATIN_CHARACTERS, { noLayoutClosure: true }),
    }));
  },
};

function declareColors(themeName: ThemeName): string {
  const declarations = Object.entries(COLORS_BY_THEME[themeName]).map(([role, color]) => `--${role}:${color}`);
  return `:root{color-scheme:${themeName};${declarations.join(';')}}`;
}

function renderIcon(): Promise<Buffer> {
  const background = COLORS_BY_THEME.dark.page;
  return sharp(path.join(BROWSER_DIRECTORY, 'brand/mark.svg'))
    .resize(48, 48, { fit: 'contain', background })
    .extend({ top: 8, right: 8, bottom: 8, left: 8, background })
    .flatten({ background })
    .png()
    .toBuffer();
}

/** Bundles server/browser/ in memory. */
export async function buildPageAssets(): Promise<PageAssets> {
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
    plugins: [subsetLatinFonts],
    banner: { css: `${declareColors('light')}@media(prefers-color-scheme:dark){${declareColors('dark')}}` },
  });
  const icon = await renderIcon();
  return new Map<string, Buffer>([
    ...outputFiles.map((file) => [path.basename(file.path), Buffer.from(file.contents)] as const),
    [`icon-${hash('sha1', icon).slice(0, 8)}.png`, icon],
  ]);
}
