import path from 'node:path';

// src/paths.ts and dist/main.js are both one level below the package root.
const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');
/** The sources of the page assets, and the brand images. */
export const BROWSER_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'browser');
export const PAGE_ASSETS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'dist/assets');
