import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { playerPhotoApi, rostersApi } from '@homestand/domain/api/rosters';
import { teamLogoApi, teamsApi } from '@homestand/domain/api/teams';
import { LIMITS } from '@homestand/domain/common/limits';
import { IMAGE_PROFILES } from '@homestand/domain/images/image';
import { decodeImage, encodeImage } from '../src/images/encodeImage.ts';
import { deleteExpiredImagesJob } from '../src/images/jobs.ts';
import { findImage, insertImage } from '../src/images/queries.ts';
import { createImageResponse, UPLOADS_PER_ACCOUNT } from '../src/images/service.ts';
import { startTestBackend } from './support/backend.ts';
import { createTestLeague } from './support/leagues.ts';

const backend = await startTestBackend();
const { database } = backend.context;
const { staff, teams, addPlayer, addTeamMember } = await createTestLeague(backend);
const params = { teamId: teams.Alpha.id };

const createNoise = (width, height) => sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const fetchImage = (url) => fetch(backend.url + url);
const readMetadata = async (url) => sharp(await (await fetchImage(url)).arrayBuffer()).metadata();
const getLogoUrl = async () => (await backend.guest.call(teamsApi.getTeam, { params })).logoUrl;
const uploadLogo = (bytes, client = staff) => client.call(teamLogoApi.uploadImage, { params, file: new Blob([bytes]) });

const JPEG = await createNoise(300, 200).jpeg().toBuffer();
const PNG = await createNoise(300, 200).png().toBuffer();

/** A JPEG whose frame header declares 12,000 by 10,000 pixels. */
function createOversizedJpeg() {
  const bytes = Buffer.from(JPEG);
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(10_000, frameOffset + 5);
  bytes.writeUInt16BE(12_000, frameOffset + 7);
  return bytes;
}

test('a logo is stored upright, in two sizes and without metadata, at an immutable URL', async () => {
  const photo = await createNoise(1200, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Private Name' } })
    .jpeg()
    .toBuffer();
  const { url } = await uploadLogo(photo);
  expect(await getLogoUrl()).toBe(url);
  const metadata = await readMetadata(url);
  expect(metadata).toMatchObject({ format: 'webp', width: 256, height: 512 });
  expect(metadata.exif).toBeUndefined();
  expect(await readMetadata(`${url}?size=small`)).toMatchObject({ width: 96, height: 192 });
  expect((await fetchImage(url)).headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test('a document keeps the size and the grey levels of a photo', async () => {
  const page = await createNoise(2400, 300).greyscale().png().toBuffer();
  const expectedImage = await decodeImage(page, IMAGE_PROFILES.photo.maxEdges.large);
  const expectedLevels = await expectedImage.greyscale().raw().toBuffer();
  async function measureError(kind) {
    const levels = await sharp((await encodeImage(page, kind)).large)
      .greyscale()
      .raw()
      .toBuffer();
    expect(levels).toHaveLength(expectedLevels.length);
    return levels.reduce((sum, level, index) => sum + Math.abs(level - expectedLevels[index]), 0);
  }
  expect(await measureError('document')).toBeLessThan((await measureError('photo')) * 1.02);
});

test.each([
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['WebP', (image) => image.webp()],
  ['GIF', (image) => image.gif()],
  ['AVIF', (image) => image.avif()],
])('a %s keeps its colour', async (_name, encode) => {
  const { url } = await uploadLogo(
    await encode(sharp({ create: { width: 32, height: 32, channels: 3, background: '#c03030' } })).toBuffer(),
  );
  const [red, green] = await sharp(await (await fetchImage(url)).arrayBuffer())
    .raw()
    .toBuffer();
  expect(Math.abs(red - 0xc0) + Math.abs(green - 0x30)).toBeLessThan(30);
});

test('a lossy, opaque WebP is exempt from the limit of the formats that are decoded whole', async () => {
  const image = sharp({ create: { width: 5_001, height: 5_000, channels: 3, background: 'teal' } });
  const { url } = await uploadLogo(await image.webp({ effort: 0 }).toBuffer());
  expect(await readMetadata(url)).toMatchObject({ width: 512 });
});

test('a logo keeps its transparency, and a player photo is an opaque square', async () => {
  const file = new Blob([await createNoise(300, 200).ensureAlpha(0.5).png().toBuffer()]);
  expect(await readMetadata((await uploadLogo(file)).url)).toMatchObject({ hasAlpha: true, width: 300 });
  const playerParams = { playerId: (await addPlayer('Alpha', 'Ana')).id };
  const { url } = await staff.call(playerPhotoApi.uploadImage, { params: playerParams, file });
  expect(await readMetadata(url)).toMatchObject({ hasAlpha: false, width: 512, height: 512 });
  await staff.call(rostersApi.removePlayer, { params: playerParams });
  expect((await fetchImage(url)).status).toBe(404);
});

test.each(
  [
    ['text', Buffer.from('not a picture'), 415, /isn't a JPEG/],
    ['an empty file', Buffer.alloc(0), 415, /isn't a JPEG/],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, /isn't a JPEG/],
    ['a HEIC header', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 415, /HEIC/],
    ['a JPEG cut in its header', JPEG.subarray(0, 40), 415, /damaged or incomplete/],
    ['half a JPEG', JPEG.subarray(0, JPEG.length / 2), 415, /damaged or incomplete/],
    ['half a PNG', PNG.subarray(0, PNG.length / 2), 415, /damaged or incomplete/],
    ['120 megapixels', createOversizedJpeg(), 413, /110 megapixels/],
    ['a file over the limit', Buffer.alloc(LIMITS.imageBytes + 1), 413, /20 MB/],
  ].map(([name, bytes, status, message]) => ({ name, file: new Blob([bytes]), status, message })),
)('$name is refused with a clear error and keeps the old logo', async ({ file, status, message }) => {
  const { url } = await uploadLogo(JPEG);
  await expect(uploadLogo(file)).rejects.toMatchObject({ status, message: expect.stringMatching(message) });
  expect(await getLogoUrl()).toBe(url);
});

test('an image is deleted when it is replaced or cleared, or when its owner is deleted', async () => {
  const [first, second] = [await uploadLogo(JPEG), await uploadLogo(PNG)];
  await staff.call(teamsApi.updateTeam, { params, body: { name: 'Renamed' } });
  expect([(await fetchImage(first.url)).status, (await fetchImage(second.url)).status]).toEqual([404, 200]);
  await staff.call(teamLogoApi.deleteImage, { params });
  expect([await getLogoUrl(), (await fetchImage(second.url)).status]).toEqual([null, 404]);

  const { url } = await staff.call(teamLogoApi.uploadImage, {
    params: { teamId: teams.Delta.id },
    file: new Blob([PNG]),
  });
  await database.execute(sql`DELETE FROM teams WHERE id = ${teams.Delta.id}`);
  expect((await fetchImage(url)).status).toBe(404);
});

test('a private image is neither served publicly nor cacheable', async () => {
  const url = await insertImage(database, await encodeImage(JPEG, 'photo'), { isPrivate: true });
  expect((await fetchImage(url)).status).toBe(404);
  const image = await findImage(database, url, 'large', new Date());
  expect(createImageResponse(image, new Date()).headers['Cache-Control']).toBe('private, no-store');
});

test('an expiring image is cached until its expiry, then hidden and deleted', async () => {
  const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
  const url = await insertImage(database, await encodeImage(JPEG, 'photo'), { expiresAt });
  expect((await fetchImage(url)).headers.get('Cache-Control')).toMatch(/^public, max-age=3[0-5]\d\d,/);
  backend.clock.offsetMs = 3_600_000;
  expect((await fetchImage(url)).status).toBe(404);
  await deleteExpiredImagesJob.run(null, backend.context);
  expect(await database.queryRows(sql`SELECT size FROM images WHERE url = ${url}`)).toEqual([]);
});

test('uploads are rate limited per account', async () => {
  const captain = await addTeamMember('Alpha');
  for (let count = 1; count < UPLOADS_PER_ACCOUNT.maxCount; count++) {
    await backend.context.rateLimiter.consume(UPLOADS_PER_ACCOUNT, captain.userId);
  }
  await uploadLogo(JPEG, captain);
  await expect(uploadLogo(JPEG, captain)).rejects.toMatchObject({
    status: 429,
    message: expect.stringContaining('300 uploads'),
  });
  await expect(uploadLogo(JPEG)).resolves.toHaveProperty('url');
});
