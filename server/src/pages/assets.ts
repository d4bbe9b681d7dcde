import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Each is a stylesheet and a script in the browser directory. */
export const BUNDLE_NAMES = ['page', 'board'] as const;
export type BundleName = (typeof BUNDLE_NAMES)[number];

/** The built files of the public pages, by file name. Each name is `<name>-<content hash><extension>`. */
export type PageAssets = ReadonlyMap<string, Buffer>;

export function readPageAssets(directory: string): PageAssets {
  return new Map(readdirSync(directory).map((fileName) => [fileName, readFileSync(path.join(directory, fileName))]));
}

export function getAssetPath(pageAssets: PageAssets, name: BundleName | 'icon', extension: string): string {
  const fileName = [...pageAssets.keys()].find((key) => key.startsWith(`${name}-`) && key.endsWith(extension));
  if (!fileName) throw new Error(`pageAssets has no file named ${name}-*${extension}`);
  return `/assets/${fileName}`;
}
