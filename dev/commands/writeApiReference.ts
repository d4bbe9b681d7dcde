import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { renderApiReference } from '../apiReference/renderApiReference.ts';

const OUTPUT_FILE = path.resolve(import.meta.dirname, '../../docs/api.md');

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const reference = renderApiReference();

if (!values.check) {
  await writeFile(OUTPUT_FILE, reference);
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== reference) {
  console.error('docs/api.md is out of date. Run "npm run docs:api".');
  process.exitCode = 1;
}
