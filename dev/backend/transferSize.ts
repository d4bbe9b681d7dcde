import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { sumBy } from '@homestand/domain/common/collections';
import type { Backend } from './startBackend.ts';

const FIRST_VISIT_ASSET_PATTERN = /^page-|^oswald-latin-\d.*\.woff2$/;

/** The body's size as a browser downloads it. fetch would decompress it. */
export async function measureTransferKilobytes(url: string): Promise<number> {
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    http.get(url, { headers: { 'Accept-Encoding': 'gzip, br' } }, resolve).on('error', reject);
  });
  return (await buffer(response)).length / 1024;
}

/** The stylesheet, the script and the fonts of a public page with Latin text. */
export async function measureAssetKilobytes({ url, context }: Backend): Promise<number> {
  const fileNames = [...context.pageAssets.keys()].filter((fileName) => FIRST_VISIT_ASSET_PATTERN.test(fileName));
  const sizes = await Promise.all(fileNames.map((fileName) => measureTransferKilobytes(`${url}/assets/${fileName}`)));
  return sumBy(sizes, (size) => size);
}
