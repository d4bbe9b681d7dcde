import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { sumBy } from '@homestand/domain/common/collections';
import { getAssetPath } from '@homestand/server/pages/assets';
import type { Backend } from './startBackend.ts';

const FONT_FACE_PATTERN = /src:url\((.+?)\);unicode-range:(.+?)}/g;

/** The body's size as a browser downloads it. fetch would decompress it. */
export async function measureTransferKilobytes(url: string): Promise<number> {
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    http.get(url, { headers: { 'Accept-Encoding': 'gzip, br' } }, resolve).on('error', reject);
  });
  return (await buffer(response)).length / 1024;
}

function isRangeUsed(unicodeRange: string, text: string): boolean {
  const characterClass = unicodeRange.replaceAll(/[0-9A-F]+/g, '\\u{$&}').replaceAll(/U\+|,/g, '');
  return new RegExp(`[${characterClass}]`, 'u').test(text);
}

/** The stylesheet and the script of a public page, and the fonts that `text` needs in both weights. */
export async function measureAssetKilobytes({ url, context }: Backend, text = 'Homestand'): Promise<number> {
  const [stylesheetUrl = '', scriptUrl = ''] = ['.css', '.js'].map(
    (extension) => url + getAssetPath(context.pageAssets, 'page', extension),
  );
  const fontUrls = [...(await (await fetch(stylesheetUrl)).text()).matchAll(FONT_FACE_PATTERN)]
    .filter(([, , unicodeRange = '']) => isRangeUsed(unicodeRange, text))
    .map(([, fileName]) => `${url}/assets/${fileName}`);
  if (fontUrls.length === 0) throw new Error(`${stylesheetUrl} has no @font-face rule for text`);
  const sizes = await Promise.all([stylesheetUrl, scriptUrl, ...fontUrls].map(measureTransferKilobytes));
  return sumBy(sizes, (size) => size);
}
