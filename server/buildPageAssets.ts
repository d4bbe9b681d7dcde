import { hash } from 'node:crypto';
import path from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';
import { COLORS_BY_THEME, type ThemeName } from '@homestand/domain/theme/colors';
import { buildPageFonts, type PageFont } from './buildPageFonts.ts';
import { BUNDLE_NAMES, type PageAssets } from './src/pages/assets.ts';
import { BROWSER_DIRECTORY } from './src/paths.ts';

function createFileName(name: string, contents: Buffer, extension: string): string {
  return `${name}-${hash('sha1', contents).slice(0, 8)}${extension}`;
}

function getFontFileName({ name, contents }: PageFont): string {
  return createFileName(name, contents, '.woff2');
}

function declareFont(font: PageFont): string {
  return `@font-face{font-family:Oswald;font-display:swap;font-weight:${font.weight};src:url(${getFontFileName(font)});unicode-range:${font.unicodeRange}}`;
}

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
  const fonts = await buildPageFonts();
  const colorRules = `${declareColors('light')}@media(prefers-color-scheme:dark){${declareColors('dark')}}`;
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
    banner: { css: colorRules + fonts.map(declareFont).join('') },
  });
  const icon = await renderIcon();
  return new Map<string, Buffer>([
    ...outputFiles.map((file) => [path.basename(file.path), Buffer.from(file.contents)] as const),
    ...fonts.map((font) => [getFontFileName(font), font.contents] as const),
    [createFileName('icon', icon, '.png'), icon],
  ]);
}
