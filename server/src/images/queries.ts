import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { buildRequest } from '@homestand/domain/api/endpoint';
import { imagesApi } from '@homestand/domain/api/images';
import type { ImageSize } from '@homestand/domain/images/image';
import type { Database } from '../database/database.ts';
import type { EncodedImage } from './encodeImage.ts';

export interface StoredImage {
  data: Buffer;
  /** The public route refuses it. Its owner serves it from a route with its own policy. */
  isPrivate: boolean;
  expiresAt: string | null;
}

export function getImageUrl(imageId: string): string {
  return buildRequest(imagesApi.getImage, { params: { imageId } }).url;
}

/** Returns the URL. Store it, in the same transaction, in a column that has a delete_replaced_image trigger. */
export async function insertImage(
  transaction: Database,
  image: EncodedImage,
  { isPrivate = false, expiresAt = null }: Partial<Omit<StoredImage, 'data'>> = {},
): Promise<string> {
  const url = getImageUrl(randomUUID());
  await transaction.execute(sql`
    INSERT INTO images (url, size, data, is_private, expires_at)
    VALUES (${url}, 'small', ${image.small}, ${isPrivate}, ${expiresAt}),
      (${url}, 'large', ${image.large}, ${isPrivate}, ${expiresAt})`);
  return url;
}

export function findImage(
  database: Database,
  url: string,
  size: ImageSize,
  now: Date,
): Promise<StoredImage | undefined> {
  return database.queryOptionalRow(sql`
    SELECT data, is_private AS "isPrivate", expires_at AS "expiresAt" FROM images
    WHERE url = ${url} AND size = ${size} AND coalesce(expires_at, 'infinity') > ${now}`);
}

export async function deleteExpiredImages(database: Database, now: Date): Promise<void> {
  await database.execute(sql`DELETE FROM images WHERE expires_at <= ${now}`);
}
