import path from 'node:path';

// src/paths.ts and the bundles in dist/ are all one level below the package root.
const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');
export const MODELS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'models');
/** The sources of the page assets, and the brand images. */
export const BROWSER_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'browser');
export const PAGE_ASSETS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'dist/assets');
