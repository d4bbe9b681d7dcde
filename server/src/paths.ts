import path from 'node:path';

// src/paths.ts and dist/main.js are both one level below the package root.
const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');
/** The stylesheet, script and brand images of the public pages. */
export const BROWSER_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'browser');
